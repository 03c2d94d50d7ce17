from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, CheckConstraint, Column, Enum, Index, text
from sqlmodel import Field, Relationship, SQLModel

from ojeada.clock import get_current_time
from ojeada.enums import Goal, Interest, Level, NativeLanguage, VoiceId
from ojeada.voices import DEFAULT_VOICE_ID


class Profile(SQLModel, table=True):
    __table_args__ = (CheckConstraint("speech_rate BETWEEN 0.6 AND 1", "profile_speech_rate"),)

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    native_language: NativeLanguage = NativeLanguage.ENGLISH
    level: Level = Level.A1
    goals: list[Goal] = Field(
        default_factory=list, sa_column=Column(ARRAY(Enum(Goal)), nullable=False)
    )
    interests: list[Interest] = Field(
        default_factory=list, sa_column=Column(ARRAY(Enum(Interest)), nullable=False)
    )
    voice_id: VoiceId = DEFAULT_VOICE_ID
    speech_rate: float = 1.0
    reminder_on: bool = False
    reminder_time: str = "19:00"
    timezone: str = "UTC"
    push_token: str | None = None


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


class User(SQLModel, table=True):
    __table_args__ = (
        # Partial, so that a deleted account's email can register again before the sweep.
        Index(
            "ix_user_auth_subject",
            "auth_subject",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index("ix_user_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_subject: str
    password_hash: str = Field(repr=False)
    created_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None

    profile: Profile | None = Relationship(sa_relationship_kwargs={"lazy": "joined"})
    entitlement: Entitlement | None = Relationship(sa_relationship_kwargs={"lazy": "joined"})

    @property
    def tier(self) -> Tier:
        if self.entitlement and self.entitlement.expires_at > get_current_time():
            return self.entitlement.tier
        return Tier.FREE

    @property
    def is_premium(self) -> bool:
        return self.tier is Tier.PREMIUM

    @property
    def effective_profile(self) -> Profile:
        """The stored profile, or an unsaved one with the default values before onboarding."""
        return self.profile or Profile(user_id=self.id)

    @property
    def local_date(self) -> date:
        """The current date in the learner's time zone."""
        return get_current_time().astimezone(ZoneInfo(self.effective_profile.timezone)).date()


class AuthSession(SQLModel, table=True):
    """One issued token. Deleting the row revokes it."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class PasswordResetCode(SQLModel, table=True):
    __tablename__ = "password_reset_code"

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    code_digest: str
    expires_at: datetime
