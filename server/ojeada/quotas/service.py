"""Daily quotas of the free tier. No function here commits.

Reservations are counted by local date. Moving the time zone east spends tomorrow's quota early,
so no sequence of zone changes yields more than one quota per calendar date.
"""

from datetime import date
from uuid import UUID

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.errors import PremiumRequiredError
from ojeada.quotas.models import QuotaKind, QuotaReservation

FREE_SAVED_WORD_LIMIT = 50
FREE_DAILY_LIMITS = {QuotaKind.LESSON: 1, QuotaKind.CHAT_MESSAGE: 10}

QUOTA_EXCEEDED_MESSAGES = {
    QuotaKind.LESSON: "You've used today's free lesson.",
    QuotaKind.CHAT_MESSAGE: "You've used today's free messages.",
}


class QuotaExceededError(PremiumRequiredError):
    def __init__(self, kind: QuotaKind) -> None:
        super().__init__(QUOTA_EXCEEDED_MESSAGES[kind], code=f"{kind}_quota_exceeded")


async def count_remaining_free_uses(
    session: AsyncSession, user: User, local_date: date
) -> dict[QuotaKind, int]:
    statement = (
        select(QuotaReservation.kind, func.count())
        .where(QuotaReservation.user_id == user.id, QuotaReservation.local_date == local_date)
        .group_by(col(QuotaReservation.kind))
    )
    used_counts = dict((await session.exec(statement)).all())
    return {
        kind: max(0, limit - used_counts.get(kind, 0)) for kind, limit in FREE_DAILY_LIMITS.items()
    }


async def check_quota(session: AsyncSession, user: User, kind: QuotaKind, local_date: date) -> None:
    """Raise QuotaExceededError if `user` has no use of `kind` left on `local_date`."""
    if user.is_premium:
        return
    if (await count_remaining_free_uses(session, user, local_date))[kind] == 0:
        raise QuotaExceededError(kind)


async def reserve_quota(
    session: AsyncSession, user: User, kind: QuotaKind, resource_id: UUID
) -> date:
    """Use the quota once per `resource_id`, and return the local date that it counts for.

    Raises QuotaExceededError. Holds the user's lock until the transaction ends.
    """
    await lock_user(session, user.id)
    reservation = await session.get(QuotaReservation, (user.id, kind, resource_id))
    if reservation is None:
        reservation = QuotaReservation(
            user_id=user.id, kind=kind, resource_id=resource_id, local_date=user.local_date
        )
        await check_quota(session, user, kind, reservation.local_date)
        session.add(reservation)
    return reservation.local_date


async def refund_quota(
    session: AsyncSession, user_id: UUID, kind: QuotaKind, resource_id: UUID
) -> None:
    await session.exec(
        delete(QuotaReservation).where(
            col(QuotaReservation.user_id) == user_id,
            col(QuotaReservation.kind) == kind,
            col(QuotaReservation.resource_id) == resource_id,
        )
    )
