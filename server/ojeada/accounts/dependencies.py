from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ojeada.accounts.models import User
from ojeada.accounts.tokens import decode_auth_session_id, get_authenticated_user
from ojeada.context import Context, DatabaseSession
from ojeada.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_auth_session_id(context: Context, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError
    return decode_auth_session_id(context.settings, credentials.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_current_user(session: DatabaseSession, auth_session_id: AuthSessionId) -> User:
    return await get_authenticated_user(session, auth_session_id)


CurrentUser = Annotated[User, Depends(get_current_user, scope="function")]
