from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """The attempts of one subject in one window, which starts at the first attempt."""

    __tablename__ = "rate_limit_counter"

    key: str = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    attempt_count: int
    expires_at: datetime
