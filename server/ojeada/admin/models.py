from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Operator(SQLModel, table=True):
    """Separate from User, so that no learner's credentials or token can open the admin."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str = Field(repr=False)


class OperatorSession(SQLModel, table=True):
    __tablename__ = "operator_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    operator_id: UUID = Field(foreign_key="operator.id", ondelete="CASCADE", index=True)
    expires_at: datetime
