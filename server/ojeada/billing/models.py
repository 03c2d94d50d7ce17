from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from ojeada.clock import get_current_time


class Tier(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class Entitlement(SQLModel, table=True):
    """A user without a row is free."""

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    tier: Tier
    expires_at: datetime
    source: str
    updated_at: datetime = Field(default_factory=get_current_time)

    @property
    def effective_tier(self) -> Tier:
        return self.tier if self.expires_at > get_current_time() else Tier.FREE


class Purchase(SQLModel, table=True):
    """Binds a store subscription to the first account that redeemed its receipt."""

    source: str = Field(primary_key=True)
    purchase_id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
