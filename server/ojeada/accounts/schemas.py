from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from ojeada.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from ojeada.schemas import ApiModel, RequestModel


def normalize_email(email: str) -> str:
    """Return `email` trimmed and lower-cased. The library's own errors would echo the input."""
    try:
        return validate_email(email.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise ValueError("it should look like name@example.com") from None


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword


class SignInRequest(RequestModel):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class ResetCodeRequest(RequestModel):
    email: Email


class PasswordResetRequest(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]
    password: NewPassword


class SessionToken(ApiModel):
    token: str
    user_id: UUID
