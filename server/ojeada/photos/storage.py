"""Photo files. These functions block, so call them in a thread."""

from pathlib import Path
from uuid import UUID

from ojeada.media import write_file_atomically
from ojeada.photos.images import THUMBNAIL_EDGE_PIXELS, normalize_image


def build_storage_key(photo_id: UUID) -> str:
    return f"photos/{photo_id.hex[:2]}/{photo_id.hex}.jpg"


def get_thumbnail_path(media_directory: Path, storage_key: str) -> Path:
    return (media_directory / storage_key).with_suffix(".thumbnail.jpg")


def find_photo_file(media_directory: Path, storage_key: str, is_thumbnail: bool) -> Path | None:
    """Return the file to serve. A thumbnail is made on first use, to keep uploads fast."""
    path = media_directory / storage_key
    if not path.exists():
        return None
    if not is_thumbnail:
        return path
    thumbnail_path = get_thumbnail_path(media_directory, storage_key)
    if not thumbnail_path.exists():
        thumbnail = normalize_image(path.read_bytes(), THUMBNAIL_EDGE_PIXELS)
        write_file_atomically(thumbnail_path, thumbnail.jpeg)
    return thumbnail_path


def delete_photo_files(media_directory: Path, storage_key: str) -> None:
    (media_directory / storage_key).unlink(missing_ok=True)
    get_thumbnail_path(media_directory, storage_key).unlink(missing_ok=True)
