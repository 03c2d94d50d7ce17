from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class QuotaKind(StrEnum):
    LESSON = "lesson"
    CHAT_MESSAGE = "chat_message"


class QuotaReservation(SQLModel, table=True):
    """One use of a daily quota. It outlives its lesson or message, so deletion refunds nothing."""

    __tablename__ = "quota_reservation"
    __table_args__ = (Index("ix_quota_reservation_user_date", "user_id", "local_date"),)

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    kind: QuotaKind = Field(primary_key=True)
    resource_id: UUID = Field(primary_key=True)
    local_date: date
