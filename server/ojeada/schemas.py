import re
from datetime import datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, field_validator
from pydantic.alias_generators import to_camel
from sqlmodel import SQLModel

Value = TypeVar("Value")

# PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 encoding.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
SUPPORTED_YEARS = range(1970, 3000)


def reject_unstorable_text(value: Value) -> Value:
    """Return `value`, or raise ValueError if a string in it holds NUL or a lone surrogate."""
    if isinstance(value, str):
        if UNSTORABLE_CHARACTER.search(value):
            raise ValueError("contains a character that cannot be stored")
    elif isinstance(value, dict):
        reject_unstorable_text(list(value.items()))
    elif isinstance(value, list | tuple):
        for item in value:
            reject_unstorable_text(item)
    return value


def validate_year(value: datetime) -> datetime:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"year {value.year} is out of range")
    return value


DeviceTime = Annotated[AwareDatetime, AfterValidator(validate_year)]
# For query, path and form parameters, which RequestModel does not validate.
StorableText = Annotated[str, AfterValidator(reject_unstorable_text)]


class ApiModel(SQLModel):
    """Base of request and response models: snake_case in Python, camelCase in JSON."""

    model_config = {"alias_generator": to_camel, "validate_by_name": True}


class RequestModel(ApiModel):
    """Base of request bodies. Responses skip this check, since their text is already stored."""

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: Value) -> Value:
        return reject_unstorable_text(value)
