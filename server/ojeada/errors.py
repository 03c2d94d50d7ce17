"""Errors that become `{code, message}` responses. The app shows `message` to the learner."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from ojeada.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """Subclasses set the class attributes; a raise site may override `message` and `code`."""

    status_code: int = 500
    code: str = "internal_error"
    message: str = "Something went wrong on our side. Please try again."
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str | None = None, *, code: str | None = None) -> None:
        self.message = message or self.message
        self.code = code or self.code
        super().__init__(self.message)

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "Please sign in again."
    headers = {"WWW-Authenticate": "Bearer"}  # noqa: RUF012


class PremiumRequiredError(ApiError):
    status_code = 402
    code = "premium_required"
    message = "This needs Ojeada Premium."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = "That has changed in the meantime. Please try again."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "That is too large to send."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = "That doesn't look right. Please check it and try again."


# FastAPI reports a body that it cannot parse as 400; this API uses 422 for all invalid input.
ERROR_TYPES_BY_HTTP_STATUS = {400: InvalidInputError, 413: PayloadTooLargeError}


def describe_validation_error(error: RequestValidationError) -> str:
    """Name the first invalid field and the reason, without the submitted value."""
    detail = error.errors()[0]
    if detail["type"] == "json_invalid":
        return "The request body is not valid JSON."
    field_path = ".".join(str(part) for part in detail["loc"][1:]) or detail["loc"][0]
    description = f"{field_path}: {detail['msg'].removeprefix('Value error, ')}"
    return description.encode(errors="replace").decode()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return InvalidInputError(describe_validation_error(error)).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        if error_type := ERROR_TYPES_BY_HTTP_STATUS.get(error.status_code):
            return error_type(error.detail).to_response()
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
        """A concurrent request removed a referenced row, or inserted the same key."""
        # The lines after the first quote the row, which can hold a learner's text.
        logger.warning(
            "%s %s: %s", request.method, request.url.path, str(error.orig).splitlines()[0]
        )
        return ConflictError().to_response()

    # Starlette re-raises the exception after this handler, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return ApiError().to_response()
