"""Readers for the data files under `content/`."""

import csv
import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel

CONTENT_DIRECTORY = Path(__file__).parent / "content"

ContentT = TypeVar("ContentT", bound=BaseModel)


def read_toml(relative_path: str, content_type: type[ContentT]) -> ContentT:
    """Parse the TOML file at `relative_path` and validate it as `content_type`."""
    with (CONTENT_DIRECTORY / relative_path).open("rb") as file:
        return content_type.model_validate(tomllib.load(file))


def read_table(relative_path: str) -> list[dict[str, str]]:
    """Parse a pipe-separated file with a header row. Omitted trailing cells are empty strings."""
    with (CONTENT_DIRECTORY / relative_path).open(encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="|", restval="", quoting=csv.QUOTE_NONE))
