"""Files under MEDIA_DIRECTORY."""

from pathlib import Path
from uuid import uuid4

IMMUTABLE_FILE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


def write_file_atomically(path: Path, data: bytes) -> None:
    """Write `data` so that a concurrent reader of `path` never sees a partial file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{path.name}.{uuid4().hex}.tmp")
    try:
        temporary_path.write_bytes(data)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
