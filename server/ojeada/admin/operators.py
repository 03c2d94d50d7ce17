from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.limits import build_account_limit
from ojeada.accounts.passwords import hash_password
from ojeada.accounts.service import verify_credentials
from ojeada.admin.models import Operator, OperatorSession
from ojeada.clock import get_current_time

OPERATOR_SESSION_LIFETIME = timedelta(days=14)
OPERATOR_SIGN_IN_LIMIT = build_account_limit("operator_sign_in")


async def find_operator(session: AsyncSession, email: str) -> Operator | None:
    return (await session.exec(select(Operator).where(Operator.email == email))).first()


async def delete_operator(session: AsyncSession, email: str) -> bool:
    """Delete the operator and their sessions, and return whether they existed."""
    result = await session.exec(delete(Operator).where(col(Operator.email) == email))
    return result.rowcount == 1


async def save_operator(session: AsyncSession, email: str, password: str) -> None:
    """Create the operator. An existing one is replaced, which ends their sessions."""
    await delete_operator(session, email)
    session.add(Operator(email=email, password_hash=await hash_password(password)))


async def start_operator_session(session: AsyncSession, email: str, password: str) -> UUID:
    """Return the new session's id, or raise InvalidCredentialsError or RateLimitError."""
    operator = await verify_credentials(
        session, OPERATOR_SIGN_IN_LIMIT, email, password, await find_operator(session, email)
    )
    operator_session = OperatorSession(
        operator_id=operator.id, expires_at=get_current_time() + OPERATOR_SESSION_LIFETIME
    )
    session.add(operator_session)
    return operator_session.id


async def find_session_operator(session: AsyncSession, session_id: UUID) -> Operator | None:
    statement = (
        select(Operator)
        .join(OperatorSession)
        .where(OperatorSession.id == session_id, OperatorSession.expires_at > get_current_time())
    )
    return (await session.exec(statement)).first()


async def end_operator_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(OperatorSession).where(col(OperatorSession.id) == session_id))
