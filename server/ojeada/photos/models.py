from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Column, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ojeada.clock import get_current_time


class PhotoKind(StrEnum):
    SNAP = "snap"
    DAILY = "daily"
    TOPIC = "topic"


class Photo(SQLModel, table=True):
    __table_args__ = (
        CheckConstraint("(kind = 'SNAP') = (owner_id IS NOT NULL)", "photo_owner"),
        UniqueConstraint("owner_id", "upload_hash", name="photo_upload"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID | None = Field(default=None, foreign_key="user.id", ondelete="CASCADE")
    kind: PhotoKind
    storage_key: str
    width: int
    height: int
    # A PhotoAnalysis: in the owner's language for a snap, and in English for a topic photo.
    analysis: dict[str, Any] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    upload_hash: str | None = None
    # The first local date on which a learner may read a daily photo.
    available_on: date | None = None
    created_at: datetime = Field(default_factory=get_current_time)
