from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from ojeada.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from ojeada.schemas import ApiModel

# EmailStr trims surrounding whitespace, and lower-cases the domain only.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword


class SignInRequest(ApiModel):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class ResetCodeRequest(ApiModel):
    email: Email


class PasswordResetRequest(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]
    password: NewPassword


class SessionToken(ApiModel):
    token: str
    user_id: UUID
