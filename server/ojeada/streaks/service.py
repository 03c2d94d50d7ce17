from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.clock import get_current_time
from ojeada.streaks.models import ActiveDate, Streak
from ojeada.streaks.rules import get_activity_date, is_streak_broken, measure_run_lengths
from ojeada.streaks.schemas import StreakSummary

RECENT_PERIOD = timedelta(days=14)


async def record_activity(session: AsyncSession, user: User, occurred_at: datetime) -> None:
    """Mark the local date of `occurred_at` as active. Idempotent; does not commit.

    `occurred_at` must carry the learner's UTC offset, which a value read from PostgreSQL has lost.
    """
    await lock_user(session, user.id)
    local_date = get_activity_date(occurred_at, get_current_time())
    result = await session.exec(
        insert(ActiveDate).values(user_id=user.id, local_date=local_date).on_conflict_do_nothing()
    )
    if result.rowcount:
        await recompute_streak(session, user)


async def recompute_streak(session: AsyncSession, user: User) -> None:
    statement = select(col(ActiveDate.local_date)).where(ActiveDate.user_id == user.id)
    active_dates = (await session.exec(statement)).all()
    run_lengths = measure_run_lengths(active_dates)
    await session.merge(
        Streak(
            user_id=user.id,
            current=run_lengths[-1],
            longest=max(run_lengths),
            last_active_date=max(active_dates),
        )
    )


async def get_streak_summary(session: AsyncSession, user: User) -> StreakSummary:
    streak = await session.get(Streak, user.id)
    if streak is None:
        return StreakSummary(current=0, longest=0, last_active_date=None, recent_active_dates=[])
    today = user.local_date
    recent_dates = await session.exec(
        select(col(ActiveDate.local_date))
        .where(ActiveDate.user_id == user.id, ActiveDate.local_date > today - RECENT_PERIOD)
        .order_by(col(ActiveDate.local_date))
    )
    return StreakSummary(
        current=0 if is_streak_broken(streak.last_active_date, today) else streak.current,
        longest=streak.longest,
        last_active_date=streak.last_active_date,
        recent_active_dates=list(recent_dates),
    )
