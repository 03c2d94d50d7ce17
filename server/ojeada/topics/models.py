from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Column, Enum, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ojeada.clock import get_current_time
from ojeada.enums import Goal, Interest, NativeLanguage


class TopicStatus(StrEnum):
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class Topic(SQLModel, table=True):
    """A built-in topic has a photo and no owner. A custom topic's row is also its job record."""

    __table_args__ = (
        CheckConstraint("(owner_id IS NULL) = (photo_id IS NOT NULL)", "topic_owner_or_photo"),
        CheckConstraint("(status = 'READY') = (content IS NOT NULL)", "topic_content"),
        Index(
            "ix_topic_generation_started_at",
            "generation_started_at",
            postgresql_where=text("status = 'GENERATING'"),
        ),
    )

    id: UUID = Field(primary_key=True)
    owner_id: UUID | None = Field(
        default=None, foreign_key="user.id", ondelete="CASCADE", index=True
    )
    photo_id: UUID | None = Field(default=None, foreign_key="photo.id", index=True)
    title: str
    spanish_title: str | None = None
    description: str | None = None
    is_free: bool = False
    display_order: int = 0
    goals: list[Goal] = Field(
        default_factory=list, sa_column=Column(ARRAY(Enum(Goal)), nullable=False)
    )
    interests: list[Interest] = Field(
        default_factory=list, sa_column=Column(ARRAY(Enum(Interest)), nullable=False)
    )
    status: TopicStatus
    # A TopicContent, whose translations are in `language`.
    content: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    language: NativeLanguage = NativeLanguage.ENGLISH
    failure_message: str | None = None
    # Identifies the current job: a job whose start time differs must not write its result.
    generation_started_at: datetime | None = None
    was_resumed: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
