from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.limits import SIGN_IN_LIMIT
from ojeada.accounts.models import User
from ojeada.accounts.passwords import hash_password, verify_password
from ojeada.accounts.tokens import revoke_all_tokens
from ojeada.clock import get_current_time
from ojeada.errors import ConflictError, UnauthorizedError
from ojeada.rate_limits.service import RateLimit, clear_attempts, count_attempts


class PasswordAccount(Protocol):
    password_hash: str


Account = TypeVar("Account", bound=PasswordAccount)


class EmailTakenError(ConflictError):
    code = "email_taken"
    message = "There's already an account with this email. Try signing in."


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"
    message = "That email and password don't match."


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    statement = select(User).where(User.auth_subject == email, col(User.deleted_at).is_(None))
    return (await session.exec(statement)).first()


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize check-then-write sequences of one user until the transaction ends."""
    # FOR NO KEY UPDATE does not block inserts of rows that reference the user.
    await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def create_user(session: AsyncSession, email: str, password: str) -> User:
    user = User(auth_subject=email, password_hash=await hash_password(password))
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return user


async def verify_credentials(
    session: AsyncSession, limit: RateLimit, email: str, password: str, account: Account | None
) -> Account:
    """Return `account` if `password` matches, or raise InvalidCredentialsError or RateLimitError.

    The attempt is committed before the check, so concurrent guesses cannot exceed `limit`.
    """
    await count_attempts(session, limit, email)
    await session.commit()
    is_match = await verify_password(password, account.password_hash if account else None)
    if account is None or not is_match:
        raise InvalidCredentialsError
    await clear_attempts(session, limit, email)
    return account


async def authenticate_user(session: AsyncSession, email: str, password: str) -> User:
    user = await find_user_by_email(session, email)
    return await verify_credentials(session, SIGN_IN_LIMIT, email, password, user)


async def mark_user_deleted(session: AsyncSession, user: User) -> None:
    """End access and free the email address. The deletion sweep removes the data."""
    user.deleted_at = get_current_time()
    await revoke_all_tokens(session, user)
