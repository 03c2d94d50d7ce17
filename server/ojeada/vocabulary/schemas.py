from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from ojeada.dictionary.schemas import WordSense
from ojeada.enums import Article, Gender, NativeLanguage, PartOfSpeech
from ojeada.photos.schemas import PhotoReference, Position
from ojeada.schemas import ApiModel, DeviceTime, RequestModel
from ojeada.text import normalize_characters, normalize_line
from ojeada.vocabulary.models import PracticeMode


def normalize_required_line(text: str) -> str:
    if line := normalize_line(text):
        return line
    raise ValueError("must not be blank")


Box = Literal[1, 2, 3, 4, 5]
Lemma = Annotated[str, StringConstraints(max_length=100), AfterValidator(normalize_required_line)]
Translation = Annotated[
    str, StringConstraints(max_length=300), AfterValidator(normalize_required_line)
]
Example = Annotated[str, StringConstraints(max_length=1000), AfterValidator(normalize_characters)]


class Word(WordSense):
    """A saved word. `exampleForm` is the word as it is inflected in `example`."""

    id: UUID
    translation_language: NativeLanguage
    example: str
    example_form: str | None
    source_lesson_id: UUID | None
    photo: PhotoReference | None
    position: Position | None
    box: Box
    due_at: datetime
    lapse_count: int
    created_at: datetime


class WordPage(ApiModel):
    items: list[Word]
    next_cursor: UUID | None


class NewWord(RequestModel):
    """`translationLanguage` defaults to the learner's native language, and `createdAt` to now."""

    lemma: Lemma
    part_of_speech: PartOfSpeech
    translation: Translation
    example: Example = ""
    article: Article | None = None
    gender: Gender | None = None
    translation_language: NativeLanguage | None = None
    example_form: Lemma | None = None
    source_lesson_id: UUID | None = None
    photo_id: UUID | None = None
    position: Position | None = None
    created_at: DeviceTime | None = None


class TranslationUpdate(RequestModel):
    translation: Translation


class ScheduleUpdate(RequestModel):
    box: Box
    due_at: DeviceTime
    lapse_count: Annotated[int, Field(ge=0, le=1_000_000)] = 0
    updated_at: DeviceTime


class FinishedPractice(RequestModel):
    """`finishedAt` carries the learner's UTC offset, which gives the date that becomes active."""

    mode: PracticeMode
    correct: Annotated[int, Field(ge=0)]
    total: Annotated[int, Field(ge=1, le=1000)]
    finished_at: DeviceTime

    @model_validator(mode="after")
    def validate_score(self) -> Self:
        if self.correct > self.total:
            raise ValueError("correct must not exceed total")
        return self
