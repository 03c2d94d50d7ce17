from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class WorkClaim(SQLModel, table=True):
    """A lease on one slow call. `key` is a hash; `token` identifies the holder."""

    __tablename__ = "work_claim"

    key: str = Field(primary_key=True)
    token: UUID
    expires_at: datetime
