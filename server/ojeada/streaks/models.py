from datetime import date
from uuid import UUID

from sqlmodel import Field, SQLModel


class ActiveDate(SQLModel, table=True):
    __tablename__ = "active_date"

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    local_date: date = Field(primary_key=True)


class Streak(SQLModel, table=True):
    """Derived from ActiveDate. `current` is the length of the run ending on `last_active_date`."""

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    current: int
    longest: int
    last_active_date: date
