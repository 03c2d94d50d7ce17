"""Sign-in, sign-out, and the dependencies that guard every other admin page."""

import secrets
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response

from ojeada.accounts.passwords import MAX_PASSWORD_LENGTH
from ojeada.accounts.service import InvalidCredentialsError
from ojeada.admin.operators import (
    end_operator_session,
    find_session_operator,
    start_operator_session,
)
from ojeada.admin.pages import redirect_to, render_page
from ojeada.context import DatabaseSession
from ojeada.errors import ApiError, UnauthorizedError
from ojeada.rate_limits.service import RateLimitError
from ojeada.schemas import StorableText

router = APIRouter()


class CsrfError(ApiError):
    status_code = 403
    code = "invalid_csrf_token"
    message = "This form has expired. Reload the page and try again."


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    expected_token = request.session.get("csrf_token")
    submitted_token = str((await request.form()).get("csrf_token"))
    if not expected_token or not secrets.compare_digest(
        submitted_token.encode(), expected_token.encode()
    ):
        raise CsrfError


async def require_operator(request: Request, session: DatabaseSession) -> None:
    session_id = request.session.get("session_id")
    operator = await find_session_operator(session, UUID(session_id)) if session_id else None
    if operator is None:
        raise UnauthorizedError
    request.state.operator_email = operator.email


@router.get("/sign-in")
async def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in.html", email="", error=None)


@router.post("/sign-in")
async def sign_in(
    request: Request,
    session: DatabaseSession,
    email: Annotated[StorableText, Form()],
    password: Annotated[StorableText, Form(max_length=MAX_PASSWORD_LENGTH)],
) -> Response:
    try:
        session_id = await start_operator_session(session, email.strip().lower(), password)
    except (InvalidCredentialsError, RateLimitError) as error:
        return render_page(
            request, "sign_in.html", error.status_code, email=email, error=error.message
        )
    await session.commit()
    # Discards the CSRF token that was issued before sign-in.
    request.session.clear()
    request.session["session_id"] = str(session_id)
    return redirect_to("/")


@router.post("/sign-out")
async def sign_out(request: Request, session: DatabaseSession) -> Response:
    if session_id := request.session.get("session_id"):
        await end_operator_session(session, UUID(session_id))
        await session.commit()
    request.session.clear()
    return redirect_to("/sign-in")
