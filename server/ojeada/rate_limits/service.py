"""Fixed-window rate limits. They live in PostgreSQL, so they hold across worker processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, text
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.clock import get_current_time
from ojeada.errors import ApiError
from ojeada.rate_limits.models import RateLimitCounter

# Plain SQL, because SQLAlchemy compiles its own upsert construct again on every execution.
INCREMENT_COUNTER = text("""
    INSERT INTO rate_limit_counter AS stored (key, user_id, attempt_count, expires_at)
    VALUES (:key, :user_id, :attempt_count, :expires_at)
    ON CONFLICT (key) DO UPDATE SET
        attempt_count = :attempt_count
            + CASE WHEN stored.expires_at > :now THEN stored.attempt_count ELSE 0 END,
        expires_at = CASE WHEN stored.expires_at > :now THEN stored.expires_at ELSE :expires_at END
    RETURNING attempt_count, expires_at
""")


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
    parameters = {
        "key": build_counter_key(limit, subject),
        "user_id": subject if isinstance(subject, UUID) else None,
        "attempt_count": attempt_count,
        "expires_at": now + limit.window,
        "now": now,
    }
    connection = await session.connection()
    total_count, expires_at = (await connection.execute(INCREMENT_COUNTER, parameters)).one()
    if total_count > limit.attempt_limit:
        raise RateLimitError(limit.message, retry_after=expires_at - now)


async def clear_attempts(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    key = build_counter_key(limit, subject)
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key) == key))


async def delete_expired_counters(session: AsyncSession) -> None:
    is_expired = col(RateLimitCounter.expires_at) <= get_current_time()
    await session.exec(delete(RateLimitCounter).where(is_expired))
