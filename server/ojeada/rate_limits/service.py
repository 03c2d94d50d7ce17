"""Fixed-window rate limits. They live in PostgreSQL, so they hold across worker processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.clock import get_current_time
from ojeada.errors import ApiError
from ojeada.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    attempt_limit: int
    window: timedelta
    message: str


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after: timedelta) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(math.ceil(retry_after.total_seconds()))}


def build_counter_key(limit: RateLimit, subject: UUID | str) -> str:
    return f"{limit.name}:{hashlib.sha256(str(subject).encode()).hexdigest()}"


async def count_attempts(
    session: AsyncSession, limit: RateLimit, subject: UUID | str, attempt_count: int = 1
) -> None:
    """Count attempts by `subject`, and raise RateLimitError if they exceed `limit`.

    `subject` is a user id, an email address or a client address. The count is part of the
    session's transaction, and concurrent attempts by `subject` wait until it ends.
    """
    now = get_current_time()
    stored_count, stored_expiry = (
        col(RateLimitCounter.attempt_count),
        col(RateLimitCounter.expires_at),
    )
    statement = (
        insert(RateLimitCounter)
        .values(
            key=build_counter_key(limit, subject),
            user_id=subject if isinstance(subject, UUID) else None,
            attempt_count=attempt_count,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "attempt_count": case((stored_expiry > now, stored_count), else_=0) + attempt_count,
                "expires_at": case((stored_expiry > now, stored_expiry), else_=now + limit.window),
            },
        )
        .returning(stored_count, stored_expiry)
    )
    total_count, expires_at = (await session.exec(statement)).one()
    if total_count > limit.attempt_limit:
        raise RateLimitError(limit.message, retry_after=expires_at - now)


async def clear_attempts(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    key = build_counter_key(limit, subject)
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key) == key))


async def delete_expired_counters(session: AsyncSession) -> None:
    is_expired = col(RateLimitCounter.expires_at) <= get_current_time()
    await session.exec(delete(RateLimitCounter).where(is_expired))
