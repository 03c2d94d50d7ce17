"""A lock across workers for a slow call, which holds no database connection while it runs."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, text
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.llm.errors import ModelTimeoutError
from ojeada.llm.models import WorkClaim

POLL_INTERVAL_SECONDS = 0.2
# Covers the holder's work before and after the call itself.
EXPIRY_MARGIN = timedelta(seconds=5)

# Plain SQL, because SQLAlchemy compiles its own upsert construct again on every execution.
_TAKE_FREE_CLAIM = text("""
    INSERT INTO work_claim (key, token, expires_at) VALUES (:key, :token, :expires_at)
    ON CONFLICT (key) DO UPDATE SET token = :token, expires_at = :expires_at
    WHERE work_claim.expires_at < :now
""")


@asynccontextmanager
async def hold_claim(
    session: AsyncSession, key: str, timeout_seconds: float
) -> AsyncIterator[None]:
    """Wait until no other request holds `key`, then hold it for a call of `timeout_seconds`.

    The body looks for the previous holder's result first, and commits before its slow call.
    Its last writes are committed together with the release.
    """
    token = uuid4()
    deadline = time.monotonic() + timeout_seconds
    while not await _try_claim(session, key, token, timedelta(seconds=timeout_seconds)):
        await session.commit()
        if time.monotonic() > deadline:
            raise ModelTimeoutError
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    try:
        yield
    except BaseException:
        await session.rollback()
        raise
    finally:
        await session.exec(
            delete(WorkClaim).where(col(WorkClaim.key) == key, col(WorkClaim.token) == token)
        )
        await session.commit()


async def _try_claim(session: AsyncSession, key: str, token: UUID, duration: timedelta) -> bool:
    now = get_current_time()
    parameters = {
        "key": key,
        "token": token,
        "expires_at": now + duration + EXPIRY_MARGIN,
        "now": now,
    }
    connection = await session.connection()
    return (await connection.execute(_TAKE_FREE_CLAIM, parameters)).rowcount == 1


async def delete_expired_claims(context: AppContext) -> None:
    """Delete the claims of workers that were killed while holding them."""
    async with context.session_factory() as session:
        await session.exec(delete(WorkClaim).where(col(WorkClaim.expires_at) < get_current_time()))
        await session.commit()
