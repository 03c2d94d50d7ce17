"""Session tokens: JWTs that name an AuthSession row, so that the server can revoke them."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import bindparam, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import AuthSession, User
from ojeada.clock import get_current_time
from ojeada.errors import UnauthorizedError
from ojeada.settings import Settings

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=365)
# Built once, since every authenticated request runs it.
USER_OF_SESSION = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("id"), col(User.deleted_at).is_(None))
)


def issue_token(session: AsyncSession, settings: Settings, user: User) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user.id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_auth_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["jti"])


async def get_authenticated_user(session: AsyncSession, auth_session_id: UUID) -> User:
    user = (await session.exec(USER_OF_SESSION, params={"id": auth_session_id})).first()
    if user is None:
        raise UnauthorizedError
    return user


async def revoke_token(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))


async def revoke_all_tokens(session: AsyncSession, user: User) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.user_id) == user.id))
