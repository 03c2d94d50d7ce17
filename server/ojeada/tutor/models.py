from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ojeada.clock import get_current_time


class Correction(SQLModel, table=True):
    __table_args__ = (
        CheckConstraint("(lesson_id IS NULL) <> (daily_id IS NULL)", "correction_subject"),
        CheckConstraint("score BETWEEN 0 AND 100", "correction_score"),
        Index("ix_correction_user_daily", "user_id", "daily_id"),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    lesson_id: UUID | None = Field(
        default=None, foreign_key="lesson.id", ondelete="CASCADE", index=True
    )
    daily_id: UUID | None = Field(
        default=None, foreign_key="daily_photo.id", ondelete="CASCADE", index=True
    )
    original: str
    corrected: str
    improved: str
    feedback: str
    notes: list[dict[str, Any]] = Field(sa_type=JSONB)
    score: int
    created_at: datetime = Field(default_factory=get_current_time)


class ChatRole(StrEnum):
    TUTOR = "tutor"
    LEARNER = "learner"


class ChatThread(SQLModel, table=True):
    __tablename__ = "chat_thread"
    __table_args__ = (Index("ix_chat_thread_user_updated", "user_id", "updated_at"),)

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    lesson_id: UUID | None = Field(
        default=None, foreign_key="lesson.id", ondelete="CASCADE", index=True
    )
    title: str
    message_count: int = 0
    updated_at: datetime = Field(default_factory=get_current_time)


class ChatMessage(SQLModel, table=True):
    """A learner's message is stored together with its reply, which has the next `sequence`."""

    __tablename__ = "chat_message"
    __table_args__ = (UniqueConstraint("thread_id", "sequence", name="chat_message_sequence"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    thread_id: UUID = Field(foreign_key="chat_thread.id", ondelete="CASCADE")
    sequence: int
    role: ChatRole
    text: str
    better_version: str | None = None
    translation: str | None = None
    starters: list[str] = Field(default_factory=list, sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_current_time)
