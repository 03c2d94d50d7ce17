from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import Profile, User
from ojeada.accounts.service import lock_user
from ojeada.me.schemas import EntitlementSummary, LearnerProfile, Me, QuotaSummary
from ojeada.quotas.models import QuotaKind
from ojeada.quotas.service import (
    FREE_DAILY_LIMITS,
    FREE_SAVED_WORD_LIMIT,
    count_remaining_free_uses,
)
from ojeada.streaks.service import get_streak_summary


async def save_profile(session: AsyncSession, user: User, profile: LearnerProfile) -> None:
    await lock_user(session, user.id)
    user.profile = await session.merge(Profile(user_id=user.id, **profile.model_dump()))


async def get_quota_summary(session: AsyncSession, user: User) -> QuotaSummary:
    local_date = user.local_date
    if user.is_premium:
        return QuotaSummary(
            local_date=local_date,
            daily_lesson_limit=None,
            remaining_lesson_count=None,
            daily_chat_message_limit=None,
            remaining_chat_message_count=None,
            saved_word_limit=None,
        )
    remaining_counts = await count_remaining_free_uses(session, user, local_date)
    return QuotaSummary(
        local_date=local_date,
        daily_lesson_limit=FREE_DAILY_LIMITS[QuotaKind.LESSON],
        remaining_lesson_count=remaining_counts[QuotaKind.LESSON],
        daily_chat_message_limit=FREE_DAILY_LIMITS[QuotaKind.CHAT_MESSAGE],
        remaining_chat_message_count=remaining_counts[QuotaKind.CHAT_MESSAGE],
        saved_word_limit=FREE_SAVED_WORD_LIMIT,
    )


async def build_me(session: AsyncSession, user: User) -> Me:
    return Me(
        user_id=user.id,
        email=user.auth_subject,
        profile=LearnerProfile.model_validate(user.profile.model_dump()) if user.profile else None,
        entitlement=EntitlementSummary(
            tier=user.tier, expires_at=user.entitlement.expires_at if user.entitlement else None
        ),
        streak=await get_streak_summary(session, user),
        quota=await get_quota_summary(session, user),
    )
