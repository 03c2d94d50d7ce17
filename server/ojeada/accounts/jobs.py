from datetime import timedelta

from sqlmodel import col, delete

from ojeada.accounts.models import AuthSession, PasswordResetCode
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.rate_limits.service import delete_expired_counters
from ojeada.scheduler import IntervalJob


async def delete_expired_rows(context: AppContext) -> None:
    """Delete sessions, reset codes and rate-limit counters that have expired."""
    now = get_current_time()
    async with context.session_factory() as session:
        await session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= now))
        await session.exec(
            delete(PasswordResetCode).where(col(PasswordResetCode.expires_at) <= now)
        )
        await delete_expired_counters(session)
        await session.commit()


JOBS = [IntervalJob(delete_expired_rows, timedelta(hours=1))]
