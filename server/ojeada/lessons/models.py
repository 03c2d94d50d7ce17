from datetime import date, datetime
from enum import IntEnum, StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Relationship, SQLModel

from ojeada.clock import get_current_time
from ojeada.enums import Level, NativeLanguage
from ojeada.photos.models import Photo


class LessonStatus(StrEnum):
    GENERATING = "generating"
    READY = "ready"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    FAILED = "failed"


class LessonFailure(StrEnum):
    ERROR = "error"
    TIMEOUT = "timeout"
    REFUSED = "refused"
    CANCELLED = "cancelled"


class Step(IntEnum):
    GAP_FILL = 1
    READING = 2
    SENTENCES = 3
    DESCRIBE = 4
    CONVERSATION = 5


class Lesson(SQLModel, table=True):
    """A lesson, and while its status is `generating` also the record of its job."""

    __table_args__ = (
        CheckConstraint("current_step BETWEEN 1 AND 5", "lesson_current_step"),
        CheckConstraint("(status = 'FAILED') = (failure IS NOT NULL)", "lesson_failure"),
        Index("ix_lesson_user_started", "user_id", "started_at", "id"),
        Index(
            "ix_lesson_job",
            "status",
            "attempt_started_at",
            postgresql_where=text("status IN ('GENERATING', 'FAILED')"),
        ),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    photo_id: UUID = Field(foreign_key="photo.id", index=True)
    topic_id: UUID | None = Field(
        default=None, foreign_key="topic.id", ondelete="SET NULL", index=True
    )
    title: str
    level: Level
    language: NativeLanguage
    status: LessonStatus = LessonStatus.GENERATING
    failure: LessonFailure | None = None
    # A LessonInput: everything that the job needs, so that a rerun writes the same lesson.
    model_input: dict[str, Any] = Field(sa_type=JSONB)
    # PhotoObject items in `language`. Empty until a topic photo's words have been translated.
    objects: list[dict[str, Any]] = Field(sa_type=JSONB)
    # A LessonContent.
    content: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    # ConversationTurn items, at most LessonContent.turn_count.
    turns: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    current_step: int = Step.GAP_FILL.value
    score: int | None = None
    counts_for_day: date
    attempt_count: int = 1
    attempt_started_at: datetime = Field(default_factory=get_current_time)
    started_at: datetime = Field(default_factory=get_current_time)
    completed_at: datetime | None = None

    photo: Photo = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})


class StepResult(SQLModel, table=True):
    __tablename__ = "step_result"
    __table_args__ = (
        CheckConstraint("step BETWEEN 1 AND 5", "step_result_step"),
        CheckConstraint("correct_count BETWEEN 0 AND total", "step_result_correct_count"),
        CheckConstraint("score BETWEEN 0 AND 100", "step_result_score"),
    )

    lesson_id: UUID = Field(primary_key=True, foreign_key="lesson.id", ondelete="CASCADE")
    step: int = Field(primary_key=True)
    answers: list[str] = Field(sa_type=JSONB)
    # In steps 4 and 5, the number of answers that scored and had no grammar match.
    correct_count: int
    total: int
    score: int
