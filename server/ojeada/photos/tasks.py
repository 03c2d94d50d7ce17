"""The vision call that turns a photo into words."""

from typing import Literal, Self

from pydantic import field_validator, model_validator

from ojeada.dictionary.tasks import ARTICLE_GENDERS, remove_article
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
    def normalize_noun(self) -> Self:
        self.lemma = remove_article(self.lemma).lower()
        self.gender = ARTICLE_GENDERS.get(self.article, self.gender)
        return self


class PhotoAnalysisOutput(ModelOutput):
    status: Literal["ok", "unsafe", "no_objects"]
    title: OptionalText
    description: OptionalText
    objects: list[ObjectOutput]

    @model_validator(mode="before")
    @classmethod
    def ignore_content_when_refused(cls, answer: object) -> object:
        if isinstance(answer, dict) and answer.get("status") != "ok":
            return answer | {"title": "", "description": "", "objects": []}
        return answer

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
