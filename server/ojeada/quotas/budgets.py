"""Abuse limits on work that calls the model. They apply to both tiers and are never refunded."""

from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import Tier, User
from ojeada.rate_limits.service import RateLimit, count_attempts

GENERATION_LIMIT = RateLimit(
    name="generation",
    attempt_limit=30,
    window=timedelta(hours=1),
    message="That's a lot of new lessons for one hour. Take a break and try again later.",
)

MODEL_CALL_BUDGETS = {
    tier: RateLimit(
        name="model_call",
        attempt_limit=call_limit,
        window=timedelta(days=1),
        message="Your tutor has reached today's limit. Please come back tomorrow.",
    )
    for tier, call_limit in ((Tier.FREE, 500), (Tier.PREMIUM, 5000))
}


async def count_generation(session: AsyncSession, user: User) -> None:
    """Count a lesson or topic generation, or raise RateLimitError. Does not commit."""
    await count_attempts(session, GENERATION_LIMIT, user.id)


async def spend_model_calls(session: AsyncSession, user: User, call_count: int = 1) -> None:
    """Count calls to the model or the speech service, or raise RateLimitError.

    Commits `session`, so that a failed call stays counted and no connection is held during it.
    """
    budget = MODEL_CALL_BUDGETS[user.tier]
    await count_attempts(session, budget, user.id, call_count)
    await session.commit()
