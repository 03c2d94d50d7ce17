from datetime import date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, field_validator

from ojeada.accounts.models import Tier
from ojeada.enums import Goal, Interest, Level, NativeLanguage, VoiceId
from ojeada.schemas import ApiModel, RequestModel
from ojeada.streaks.schemas import StreakSummary


@cache
def list_timezones() -> set[str]:
    # "localtime" is the server's own zone, and "Factory" is a placeholder.
    return available_timezones() - {"localtime", "Factory"}


def validate_timezone(timezone: str) -> str:
    if timezone not in list_timezones():
        raise ValueError("is not an IANA time zone name")
    return timezone


class LearnerProfile(RequestModel):
    native_language: NativeLanguage
    level: Level
    goals: list[Goal]
    interests: list[Interest] = Field(min_length=1)
    voice_id: VoiceId
    speech_rate: float = Field(ge=0.6, le=1.0)
    reminder_on: bool
    reminder_time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    timezone: Annotated[str, AfterValidator(validate_timezone)]
    push_token: str | None = Field(default=None, max_length=4096)

    @field_validator("goals", "interests")
    @classmethod
    def remove_duplicates(cls, values: list[str]) -> list[str]:
        return list(dict.fromkeys(values))


class EntitlementSummary(ApiModel):
    """A free tier with a past `expiresAt` is a lapsed subscription."""

    tier: Tier
    expires_at: datetime | None


class QuotaSummary(ApiModel):
    """Counts are those of `localDate`. A null limit or count means unlimited."""

    local_date: date
    daily_lesson_limit: int | None
    remaining_lesson_count: int | None
    daily_chat_message_limit: int | None
    remaining_chat_message_count: int | None
    saved_word_limit: int | None


class Me(ApiModel):
    user_id: UUID
    email: str
    profile: LearnerProfile | None
    entitlement: EntitlementSummary
    streak: StreakSummary
    quota: QuotaSummary


class ReceiptSubmission(RequestModel):
    receipt: str = Field(min_length=1)
