"""The declaration of a model call: its prompt template, input document and output type."""

from dataclasses import dataclass
from functools import cached_property
from typing import Annotated, Generic, TypeVar

from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from ojeada.text import normalize_characters

_templates = Environment(
    loader=PackageLoader("ojeada", ""),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    keep_trailing_newline=True,
    autoescape=False,  # Prompts are plain text, never HTML.
)


ItemT = TypeVar("ItemT")


def trim_items(items: list[ItemT], minimum: int, maximum: int) -> list[ItemT]:
    """For validators: drop the items beyond `maximum`, and reject fewer than `minimum`."""
    if len(items) < minimum:
        raise ValueError(f"expected at least {minimum} items, got {len(items)}")
    return items[:maximum]


def keep_valid_items(minimum: int, maximum: int) -> WrapValidator:
    """For list fields: like `trim_items`, after dropping invalid items if `minimum` remain."""

    def validate_items(items: list[object], validate: ValidatorFunctionWrapHandler) -> object:
        try:
            valid_items = validate(items)
        except ValidationError as error:
            invalid_indexes = {detail["loc"][0] for detail in error.errors() if detail["loc"]}
            if not invalid_indexes or len(items) - len(invalid_indexes) < minimum:
                raise
            valid_items = validate(
                [item for index, item in enumerate(items) if index not in invalid_indexes]
            )
        return trim_items(valid_items, minimum, maximum)

    return WrapValidator(validate_items)


def _clean_text(text: str) -> str:
    # PostgreSQL cannot store NUL in text or jsonb.
    return normalize_characters(text.replace("\x00", ""))


def _require_text(text: str) -> str:
    if not text:
        raise ValueError("text must not be blank")
    return text


# Validators rather than Field constraints: strict JSON schemas reject most constraint keywords.
OptionalText = Annotated[str, AfterValidator(_clean_text)]
Text = Annotated[OptionalText, AfterValidator(_require_text)]


class ModelInput(BaseModel):
    """The JSON document sent as the user message. All untrusted text belongs here."""

    def get_prompt_variables(self) -> dict[str, str]:
        """Return the template's variables, which must be enum values and never user text."""
        return {}


class ModelOutput(BaseModel):
    """Base of model answers: the schema forbids extra keys, and validation ignores them."""

    model_config = ConfigDict(json_schema_extra={"additionalProperties": False})

    @model_validator(mode="before")
    @classmethod
    def read_omitted_keys_as_null(cls, answer: object) -> object:
        """Strict schemas allow no defaults, yet a server that ignores them may omit nulls."""
        return dict.fromkeys(cls.model_fields) | answer if isinstance(answer, dict) else answer


InputT = TypeVar("InputT", bound=ModelInput)
OutputT = TypeVar("OutputT", bound=ModelOutput)


@dataclass(frozen=True)
class ModelTask(Generic[InputT, OutputT]):
    """One kind of model call.

    `prompt_path` is a Jinja template, relative to the `ojeada` package. The validators of
    `output_type` receive the input document as `ValidationInfo.context`.
    """

    prompt_path: str
    input_type: type[InputT]
    output_type: type[OutputT]

    @property
    def name(self) -> str:
        return self.output_type.__name__

    @cached_property
    def json_schema(self) -> dict[str, object]:
        return self.output_type.model_json_schema()

    def render_prompt(self, document: InputT) -> str:
        return _templates.get_template(self.prompt_path).render(document.get_prompt_variables())
