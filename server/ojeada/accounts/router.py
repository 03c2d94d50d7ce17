from fastapi import APIRouter, BackgroundTasks, Request

from ojeada.accounts.dependencies import AuthSessionId
from ojeada.accounts.limits import RESET_MAIL_LIMIT, build_sign_up_limit
from ojeada.accounts.mails import build_reset_code_mail
from ojeada.accounts.models import User
from ojeada.accounts.password_reset import apply_password_reset, issue_reset_code
from ojeada.accounts.schemas import (
    PasswordResetRequest,
    ResetCodeRequest,
    SessionToken,
    SignInRequest,
    SignUpRequest,
)
from ojeada.accounts.service import authenticate_user, create_user, find_user_by_email
from ojeada.accounts.tokens import issue_token, revoke_token
from ojeada.context import Context, DatabaseSession
from ojeada.mail import deliver_mail
from ojeada.rate_limits.service import count_attempts

router = APIRouter(prefix="/auth", tags=["auth"])


async def commit_new_session(
    context: Context, session: DatabaseSession, user: User
) -> SessionToken:
    token = issue_token(session, context.settings, user)
    await session.commit()
    return SessionToken(token=token, user_id=user.id)


@router.post("/account", status_code=201)
async def sign_up(
    credentials: SignUpRequest, request: Request, context: Context, session: DatabaseSession
) -> SessionToken:
    client_address = request.client.host if request.client else "unknown"
    await count_attempts(session, build_sign_up_limit(context.settings), client_address)
    # A refused sign-up counts too, since it reveals that the email has an account.
    await session.commit()
    user = await create_user(session, credentials.email, credentials.password)
    return await commit_new_session(context, session, user)


@router.post("/session")
async def sign_in(
    credentials: SignInRequest, context: Context, session: DatabaseSession
) -> SessionToken:
    user = await authenticate_user(session, credentials.email, credentials.password)
    return await commit_new_session(context, session, user)


@router.delete("/session", status_code=204)
async def sign_out(auth_session_id: AuthSessionId, session: DatabaseSession) -> None:
    await revoke_token(session, auth_session_id)
    await session.commit()


@router.post("/password-reset-code", status_code=204)
async def send_password_reset_code(
    request: ResetCodeRequest,
    context: Context,
    session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> None:
    """The response is the same whether or not the email has an account."""
    await count_attempts(session, RESET_MAIL_LIMIT, request.email)
    if user := await find_user_by_email(session, request.email):
        code = await issue_reset_code(session, context.settings, user)
        mail = build_reset_code_mail(user.auth_subject, code)
        background_tasks.add_task(deliver_mail, context.services.mail_sender, mail)
    await session.commit()


@router.post("/password-reset")
async def reset_password(
    reset: PasswordResetRequest, context: Context, session: DatabaseSession
) -> SessionToken:
    user = await apply_password_reset(session, context.settings, reset)
    return await commit_new_session(context, session, user)
