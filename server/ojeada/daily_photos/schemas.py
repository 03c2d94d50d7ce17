import datetime
from uuid import UUID

from ojeada.enums import NativeLanguage
from ojeada.photos.schemas import PhotoObject, PhotoReference, Position
from ojeada.schemas import ApiModel
from ojeada.tutor.schemas import CorrectionResult


class DailyObject(PhotoObject):
    """`polygon` holds [x, y] pairs from 0 to 1. `position` is inside it."""

    position: Position
    polygon: list[tuple[float, float]]


class DailyPhotoDetail(ApiModel):
    """`language` is that of the translations: English while the model cannot translate them."""

    id: UUID
    date: datetime.date
    title: str
    photo: PhotoReference
    language: NativeLanguage
    objects: list[DailyObject]
    correction: CorrectionResult | None
