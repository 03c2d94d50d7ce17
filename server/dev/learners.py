"""Creates learners in a given state, for the seed, pytest and Playwright."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import Field

from ojeada.accounts.models import Profile, Tier, User
from ojeada.accounts.passwords import hash_password
from ojeada.accounts.tokens import issue_token
from ojeada.billing.service import grant_premium
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.enums import Goal, Interest, Level, NativeLanguage
from ojeada.schemas import ApiModel
from ojeada.streaks.models import ActiveDate
from ojeada.streaks.service import recompute_streak

DEFAULT_PASSWORD = "sample-password"
PREMIUM_DURATION = timedelta(days=365)


class StreakOptions(ApiModel):
    current: int = Field(gt=0, le=1000)
    last_active_days_ago: int = Field(ge=0, le=1000)


class LearnerOptions(ApiModel):
    tier: Tier = Tier.FREE
    level: Level = Level.A2
    native_language: NativeLanguage = NativeLanguage.ENGLISH
    timezone: str = "UTC"
    has_profile: bool = True
    streak: StreakOptions | None = None


@dataclass(frozen=True)
class Learner:
    user: User
    password: str
    token: str

    @property
    def id(self) -> UUID:
        return self.user.id

    @property
    def email(self) -> str:
        return self.user.auth_subject

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


def build_profile(user_id: UUID, options: LearnerOptions) -> Profile:
    return Profile(
        user_id=user_id,
        level=options.level,
        native_language=options.native_language,
        timezone=options.timezone,
        goals=[Goal.TRAVEL],
        interests=[Interest.FOOD, Interest.NATURE],
    )


def build_active_dates(user: User, streak: StreakOptions) -> list[ActiveDate]:
    last_active_date = user.local_date - timedelta(days=streak.last_active_days_ago)
    return [
        ActiveDate(user_id=user.id, local_date=last_active_date - timedelta(days=day_offset))
        for day_offset in range(streak.current)
    ]


async def create_learner(
    context: AppContext,
    options: LearnerOptions,
    email: str | None = None,
    password: str = DEFAULT_PASSWORD,
) -> Learner:
    user = User(
        auth_subject=email or f"learner-{uuid4().hex[:8]}@example.com",
        password_hash=await hash_password(password),
    )
    user.profile = build_profile(user.id, options) if options.has_profile else None
    user.entitlement = None
    async with context.session_factory() as session:
        session.add(user)
        await session.flush()
        if options.tier is Tier.PREMIUM:
            await grant_premium(session, user, "dev", get_current_time() + PREMIUM_DURATION)
        if options.streak:
            session.add_all(build_active_dates(user, options.streak))
            await recompute_streak(session, user)
        token = issue_token(session, context.settings, user)
        await session.commit()
    return Learner(user, password, token)
