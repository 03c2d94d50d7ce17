"""A Photo of the Day as an operator typed and drew it, and its validation."""

import datetime
from dataclasses import dataclass, field

from ojeada.daily_photos.geometry import Point, find_marker_positions, is_tappable
from ojeada.daily_photos.labels import (
    LabelError,
    normalize_field,
    parse_english_label,
    parse_spanish_label,
)
from ojeada.daily_photos.models import DailyPhoto, TaggedObject

MAX_TITLE_LENGTH = 60
MAX_OBJECT_COUNT = 12
MAX_POINT_COUNT = 200
EARLIEST_DATE = datetime.date(2000, 1, 1)
LATEST_DATE = datetime.date(2099, 12, 31)

# Messages for the operator, by field: "title", "date", "objects" or "<index>.<object field>".
FieldErrors = dict[str, str]


@dataclass(frozen=True)
class DraftObject:
    label_es: str
    label_en: str
    polygon: list[Point]


@dataclass(frozen=True)
class Draft:
    date: str
    title: str = ""
    objects: list[DraftObject] = field(default_factory=list)


@dataclass(frozen=True)
class ValidDraft:
    date: datetime.date
    title: str
    objects: list[TaggedObject]


class DraftError(Exception):
    def __init__(self, field_errors: FieldErrors) -> None:
        super().__init__(f"Invalid fields: {', '.join(field_errors)}")
        self.field_errors = field_errors


def build_draft(daily_photo: DailyPhoto) -> Draft:
    objects = [
        DraftObject(tagged["labelEs"], tagged["labelEn"], [(x, y) for x, y in tagged["polygon"]])
        for tagged in daily_photo.objects
    ]
    return Draft(daily_photo.date.isoformat(), daily_photo.title, objects)


def parse_date(text: str) -> datetime.date | None:
    try:
        parsed_date = datetime.date.fromisoformat(text)
    except ValueError:
        return None
    return parsed_date if EARLIEST_DATE <= parsed_date <= LATEST_DATE else None


def find_object_errors(objects: list[DraftObject]) -> FieldErrors:
    if not objects:
        return {"objects": "Outline at least one object on the photo."}
    if len(objects) > MAX_OBJECT_COUNT:
        return {"objects": f"Keep it short: at most {MAX_OBJECT_COUNT} objects."}
    errors = {}
    seen_lemmas = set()
    for index, draft_object in enumerate(objects):
        try:
            lemma = parse_spanish_label(draft_object.label_es).lemma
            if lemma in seen_lemmas:
                errors[f"{index}.label_es"] = "Another object already has this name."
            seen_lemmas.add(lemma)
        except LabelError as error:
            errors[f"{index}.label_es"] = str(error)
        try:
            parse_english_label(draft_object.label_en)
        except LabelError as error:
            errors[f"{index}.label_en"] = str(error)
        if len(draft_object.polygon) > MAX_POINT_COUNT:
            errors[f"{index}.polygon"] = (
                f"Redraw this outline with at most {MAX_POINT_COUNT} points."
            )
        elif not is_tappable(draft_object.polygon):
            errors[f"{index}.polygon"] = "This outline is too small to tap. Draw it larger."
    return errors


def build_tagged_objects(objects: list[DraftObject]) -> list[TaggedObject]:
    positions = find_marker_positions([draft_object.polygon for draft_object in objects])
    return [
        TaggedObject(
            labelEs=parse_spanish_label(draft_object.label_es).label,
            labelEn=parse_english_label(draft_object.label_en),
            polygon=[list(point) for point in draft_object.polygon],
            position=list(position),
        )
        for draft_object, position in zip(objects, positions, strict=True)
    ]


def validate_draft(draft: Draft) -> ValidDraft:
    """Return the normalized content, or raise DraftError with every invalid field. CPU-bound."""
    errors = find_object_errors(draft.objects)
    title = normalize_field(draft.title)
    if not 0 < len(title) <= MAX_TITLE_LENGTH:
        errors["title"] = f"Give the photo a Spanish title of up to {MAX_TITLE_LENGTH} characters."
    parsed_date = parse_date(draft.date)
    if parsed_date is None:
        raise DraftError(errors | {"date": "Choose the date for this photo."})
    if errors:
        raise DraftError(errors)
    return ValidDraft(parsed_date, title, build_tagged_objects(draft.objects))
