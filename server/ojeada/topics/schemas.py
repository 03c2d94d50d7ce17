from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from ojeada.dictionary.schemas import WordSense
from ojeada.enums import NativeLanguage
from ojeada.photos.schemas import PhotoObject, PhotoReference
from ojeada.schemas import ApiModel, RequestModel
from ojeada.text import normalize_line
from ojeada.topics.models import TopicStatus


def _normalize_text(value: object) -> object:
    """Runs before the length check, so that the limits count visible characters."""
    return normalize_line(value) if isinstance(value, str) else value


def _replace_empty_with_none(text: str) -> str | None:
    return text or None


Title = Annotated[str, Field(min_length=3, max_length=40), BeforeValidator(_normalize_text)]
Description = Annotated[
    str,
    Field(max_length=300),
    BeforeValidator(_normalize_text),
    AfterValidator(_replace_empty_with_none),
]


class TopicRequest(RequestModel):
    """`id` is made by the app, so that a repeated request creates one topic."""

    id: UUID
    title: Title
    description: Description | None = None


class TopicWord(WordSense):
    example: str


class TopicSentence(ApiModel):
    text: str
    translation: str


class TopicStory(ApiModel):
    """`beginner` is written for A1 and A2, and `intermediate` for B1 and up."""

    level: Literal["beginner", "intermediate"]
    title: TopicSentence
    sentences: list[TopicSentence]


class TopicContent(ApiModel):
    words: list[TopicWord]
    phrases: list[TopicSentence]
    stories: list[TopicStory]


class TopicSummary(ApiModel):
    """A custom topic has no `photo`, and no `spanishTitle` until it is ready."""

    id: UUID
    title: str
    spanish_title: str | None
    description: str | None
    is_free: bool
    is_custom: bool
    status: TopicStatus
    failure_message: str | None
    photo: PhotoReference | None


class TopicDetail(TopicSummary):
    """`content` is null unless the topic is ready. Every translation is in `language`."""

    language: NativeLanguage
    photo_objects: list[PhotoObject]
    content: TopicContent | None
