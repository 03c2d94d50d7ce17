from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojeada.enums import Level, NativeLanguage
from ojeada.lessons.models import LessonFailure, LessonStatus
from ojeada.photos.schemas import PhotoObject, PhotoReference
from ojeada.schemas import ApiModel, RequestModel
from ojeada.tutor.schemas import (
    MAX_LEARNER_TEXT_LENGTH,
    ActivityRequest,
    Assessment,
    CorrectionResult,
    LearnerText,
    TutorUtterance,
)

MAX_ANSWER_COUNT = 6


class GapItem(ApiModel):
    """The sentence is `before`, an answer and `after`. `options` holds the first answer only."""

    before: str
    after: str
    accepted_answers: list[str]
    options: list[str]
    hint: str
    translation: str


class ReadingQuestion(ApiModel):
    question: str
    options: list[str]
    answer: str


class Reading(ApiModel):
    title: str
    text: str
    questions: list[ReadingQuestion]


class GrammarTip(ApiModel):
    title: str
    text: str


class SentenceItem(ApiModel):
    """`tiles` and `acceptedOrders` are lower-case words; `sentence` is the form to display."""

    sentence: str
    translation: str
    tiles: list[str]
    accepted_orders: list[list[str]]
    tip: GrammarTip


class LessonContent(ApiModel):
    """`opener` is the conversation's first question, of `turnCount`."""

    gap_fill: list[GapItem]
    reading: Reading
    sentences: list[SentenceItem]
    describe: TutorUtterance
    opener: TutorUtterance
    turn_count: int


class ConversationTurn(Assessment):
    """A learner's answer and the tutor's reply, which after the last turn asks nothing."""

    id: UUID
    reply: TutorUtterance


class LessonStepResult(ApiModel):
    step: int
    answers: list[str]
    correct_count: int
    total: int
    score: int


class LessonOverview(ApiModel):
    id: UUID
    title: str
    status: LessonStatus
    level: Level
    topic_id: UUID | None
    photo: PhotoReference
    current_step: int
    score: int | None
    started_at: datetime
    completed_at: datetime | None


class LessonSummary(LessonOverview):
    lemmas: list[str]


class LessonDetail(LessonOverview):
    """`content` is null until the lesson is ready. `language` is that of its translations."""

    language: NativeLanguage
    failure: LessonFailure | None
    objects: list[PhotoObject]
    content: LessonContent | None
    step_results: list[LessonStepResult]
    correction: CorrectionResult | None
    turns: list[ConversationTurn]


class LessonPage(ApiModel):
    """Newest first, without failed lessons."""

    items: list[LessonSummary]
    next_cursor: str | None


class LessonRequest(RequestModel):
    """A built-in topic brings its own photo; anything else needs `photoId`."""

    id: UUID
    photo_id: UUID | None = None
    topic_id: UUID | None = None


class StepSubmission(ActivityRequest):
    answers: list[Annotated[str, Field(max_length=MAX_LEARNER_TEXT_LENGTH)]] = Field(
        max_length=MAX_ANSWER_COUNT
    )
    correct_count: int = Field(ge=0)


class TurnRequest(ActivityRequest):
    id: UUID
    text: LearnerText
