"""A lock across workers for a slow call, which holds no database connection while it runs."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.llm.errors import ModelTimeoutError
from ojeada.llm.models import WorkClaim

POLL_INTERVAL_SECONDS = 0.2
# Covers the holder's work before and after the call itself.
EXPIRY_MARGIN = timedelta(seconds=5)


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
    lease = {"token": token, "expires_at": now + duration + EXPIRY_MARGIN}
    statement = (
        insert(WorkClaim)
        .values(key=key, **lease)
        .on_conflict_do_update(
            index_elements=["key"], set_=lease, where=col(WorkClaim.expires_at) < now
        )
    )
    return (await session.exec(statement)).rowcount == 1


async def delete_expired_claims(context: AppContext) -> None:
    """Delete the claims of workers that were killed while holding them."""
    async with context.session_factory() as session:
        await session.exec(delete(WorkClaim).where(col(WorkClaim.expires_at) < get_current_time()))
        await session.commit()
