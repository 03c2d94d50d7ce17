"""The vision call that turns a photo into words."""

from typing import Literal, Self

from pydantic import field_validator, model_validator

from ojeada.enums import Article, Gender
from ojeada.llm.task import ModelOutput, ModelTask, OptionalText, Text
from ojeada.teaching.learner import LearnerInput

MAX_OBJECT_COUNT = 8


class PositionOutput(ModelOutput):
    x: float
    y: float


class ObjectOutput(ModelOutput):
    lemma: Text
    article: Article
    gender: Gender
    translation: Text
    example: Text
    position: PositionOutput | None

    @field_validator("position")
    @classmethod
    def drop_position_outside_photo(cls, position: PositionOutput | None) -> PositionOutput | None:
        is_inside = position is not None and 0 <= position.x <= 1 and 0 <= position.y <= 1
        return position if is_inside else None

    @model_validator(mode="after")
    def remove_article_from_lemma(self) -> Self:
        self.lemma = self.lemma.removeprefix(f"{self.article} ")
        return self


class PhotoAnalysisOutput(ModelOutput):
    status: Literal["ok", "unsafe", "no_objects"]
    title: OptionalText
    description: OptionalText
    objects: list[ObjectOutput]

    @field_validator("objects")
    @classmethod
    def trim_objects(cls, objects: list[ObjectOutput]) -> list[ObjectOutput]:
        objects_by_lemma: dict[str, ObjectOutput] = {}
        for item in objects:
            objects_by_lemma.setdefault(item.lemma.casefold(), item)
        return list(objects_by_lemma.values())[:MAX_OBJECT_COUNT]

    @model_validator(mode="after")
    def require_content_when_ok(self) -> Self:
        if self.status == "ok" and not self.objects:
            self.status = "no_objects"
        if self.status == "ok" and not (self.title and self.description):
            raise ValueError("title and description must not be blank when status is ok")
        return self


PHOTO_ANALYSIS_TASK = ModelTask("photos/prompts/analysis.md", LearnerInput, PhotoAnalysisOutput)
