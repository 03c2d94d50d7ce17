import hmac
import secrets
from datetime import timedelta

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.limits import RESET_CODE_LIMIT, SIGN_IN_LIMIT
from ojeada.accounts.models import PasswordResetCode, User
from ojeada.accounts.passwords import hash_password
from ojeada.accounts.schemas import PasswordResetRequest
from ojeada.accounts.service import find_user_by_email, lock_user
from ojeada.accounts.tokens import revoke_all_tokens
from ojeada.clock import get_current_time
from ojeada.errors import InvalidInputError
from ojeada.rate_limits.service import clear_attempts, count_attempts
from ojeada.settings import Settings

RESET_CODE_DIGIT_COUNT = 6
RESET_CODE_LIFETIME_MINUTES = 15


class InvalidResetCodeError(InvalidInputError):
    code = "invalid_reset_code"
    message = "That code is wrong or has expired. Check it, or ask for a new one."


def compute_code_digest(settings: Settings, user: User, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"password-reset:{user.id}:{code}".encode(), "sha256").hex()


async def issue_reset_code(session: AsyncSession, settings: Settings, user: User) -> str:
    """Return a new code, which replaces the user's previous one."""
    code = str(secrets.randbelow(10**RESET_CODE_DIGIT_COUNT)).zfill(RESET_CODE_DIGIT_COUNT)
    await lock_user(session, user.id)
    await session.merge(
        PasswordResetCode(
            user_id=user.id,
            code_digest=compute_code_digest(settings, user, code),
            expires_at=get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
        )
    )
    return code


async def consume_reset_code(
    session: AsyncSession, settings: Settings, user: User, code: str
) -> bool:
    """Delete the user's code if it equals `code` and is unexpired, and return whether it was."""
    result = await session.exec(
        delete(PasswordResetCode).where(
            col(PasswordResetCode.user_id) == user.id,
            col(PasswordResetCode.code_digest) == compute_code_digest(settings, user, code),
            col(PasswordResetCode.expires_at) > get_current_time(),
        )
    )
    return result.rowcount == 1


async def apply_password_reset(
    session: AsyncSession, settings: Settings, reset: PasswordResetRequest
) -> User:
    """Set the new password and revoke every token. The attempt is committed even if it fails."""
    await count_attempts(session, RESET_CODE_LIMIT, reset.email)
    await session.commit()
    user = await find_user_by_email(session, reset.email)
    if user is None or not await consume_reset_code(session, settings, user, reset.code):
        raise InvalidResetCodeError
    user.password_hash = await hash_password(reset.password)
    await revoke_all_tokens(session, user)
    await clear_attempts(session, SIGN_IN_LIMIT, reset.email)
    return user
