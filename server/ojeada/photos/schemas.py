from typing import Literal
from uuid import UUID

from pydantic import Field

from ojeada.dictionary.schemas import WordSense
from ojeada.schemas import ApiModel


class Position(ApiModel):
    """A point on a photo, as fractions of its width and height from the top left."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)


class PhotoReference(ApiModel):
    id: UUID
    width: int
    height: int


class PhotoObject(WordSense):
    example: str
    position: Position | None


class PhotoAnalysis(ApiModel):
    """`title` and `description` are Spanish. A refused photo has no analysis, only an error."""

    status: Literal["ok"]
    title: str
    description: str
    objects: list[PhotoObject]


class UploadedPhoto(PhotoReference):
    storage_key: str
    analysis: PhotoAnalysis
