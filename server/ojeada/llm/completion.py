"""Reading a model's JSON answer from the body of a Chat Completions response."""

import json
from dataclasses import dataclass

from pydantic import BaseModel, Field, ValidationError

from ojeada.llm.errors import ModelRefusalError
from ojeada.llm.task import InputT, ModelTask, OutputT

# Accepts the unescaped line breaks that models write inside strings.
_JSON_DECODER = json.JSONDecoder(strict=False)


@dataclass
class AttemptError(Exception):
    """A failed attempt. `reason` is logged, so it holds no learner or model text."""

    reason: str
    is_invalid_output: bool = False
    is_retryable: bool = True
    retry_delay_seconds: float = 0


class _ContentPart(BaseModel):
    text: str = ""


class _Message(BaseModel):
    content: str | list[_ContentPart] | None = None
    refusal: str | None = None

    @property
    def text(self) -> str:
        if isinstance(self.content, list):
            return "".join(part.text for part in self.content)
        return self.content or ""


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


def parse_completion(body: bytes, task: ModelTask[InputT, OutputT], document: InputT) -> OutputT:
    """Return the validated answer in `body`, or raise AttemptError or ModelRefusalError."""
    try:
        choice = _Completion.model_validate_json(body).choices[0]
    except ValidationError:
        raise AttemptError("the response body is not a chat completion") from None
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ModelRefusalError
    if choice.finish_reason == "length":
        raise AttemptError("the answer exceeded the token limit", is_invalid_output=True)
    answer = _extract_json_object(choice.message.text)
    try:
        return task.output_type.model_validate_json(answer, context=document)
    except ValidationError as error:
        raise AttemptError(_summarize_errors(error), is_invalid_output=True) from None


def _extract_json_object(text: str) -> str:
    """Return the first JSON object in `text`, without reasoning, prose or a code fence."""
    if not text.lstrip().startswith("{"):
        text = text.rpartition("</think>")[2]
    try:
        value, _ = _JSON_DECODER.raw_decode(text, text.index("{"))
    except ValueError:
        raise AttemptError("the answer is not a JSON object", is_invalid_output=True) from None
    return json.dumps(value)


def _summarize_errors(error: ValidationError) -> str:
    """Return the first errors' paths and messages, without the rejected values."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'answer'}: {detail['msg']}"
        for detail in error.errors()[:5]
    )
