from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, StringConstraints

from ojeada.accounts.models import User
from ojeada.clock import get_current_time
from ojeada.schemas import ApiModel, DeviceTime, RequestModel
from ojeada.text import normalize_characters
from ojeada.tutor.models import ChatRole

MAX_LEARNER_TEXT_LENGTH = 1000


def normalize_learner_text(text: str) -> str:
    if normalized_text := normalize_characters(text):
        return normalized_text
    raise ValueError("must not be blank")


LearnerText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LEARNER_TEXT_LENGTH),
    AfterValidator(normalize_learner_text),
]


class TutorUtterance(ApiModel):
    """`starters` are the first words of possible answers, such as "Lo preparo…"."""

    text: str
    translation: str
    starters: list[str]


class CorrectionNote(ApiModel):
    """A grammar match. `offset` and `length` are UTF-16 units of the text in the response."""

    offset: int
    length: int
    replacement: str
    message: str


class Assessment(ApiModel):
    """`corrected` has the fewest changes; `improved` is the "Better way to say it"."""

    original: str
    corrected: str
    improved: str
    notes: list[CorrectionNote]
    score: int


class ActivityRequest(RequestModel):
    """A request that can mark a day active. `finishedAt` carries the phone's UTC offset."""

    finished_at: DeviceTime | None = None

    def get_finish_time(self, user: User) -> datetime:
        timezone = ZoneInfo(user.effective_profile.timezone)
        return self.finished_at or get_current_time().astimezone(timezone)


class CorrectionRequest(ActivityRequest):
    id: UUID
    text: LearnerText
    lesson_id: UUID | None = None
    daily_id: UUID | None = None


class CorrectionResult(Assessment):
    id: UUID
    feedback: str


class ChatRequest(RequestModel):
    """An unused `threadId` starts a new conversation. Without one, the latest continues."""

    id: UUID
    text: LearnerText
    thread_id: UUID | None = None
    lesson_id: UUID | None = None


class ChatMessageDetail(ApiModel):
    """A learner message may have `betterVersion`; a tutor's has `translation` and `starters`."""

    id: UUID
    role: ChatRole
    text: str
    better_version: str | None
    translation: str | None
    starters: list[str]
    created_at: datetime


class ChatExchange(ApiModel):
    thread_id: UUID
    message: ChatMessageDetail
    reply: ChatMessageDetail


class ChatPage(ApiModel):
    """Messages are newest first. `threadId` is null before the first conversation."""

    thread_id: UUID | None
    messages: list[ChatMessageDetail]
    next_cursor: int | None


class ChatThreadSummary(ApiModel):
    id: UUID
    lesson_id: UUID | None
    title: str
    updated_at: datetime


class ChatStarter(ApiModel):
    """`label` is interface text in English; `text` is the Spanish message to send."""

    label: str
    text: str
