"""The parts of the Chat Completions and speech protocols that the fake model speaks."""

import base64
import wave
from io import BytesIO

from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field

PLAIN_TEXT_TASK_NAME = "PlainText"
CHARACTERS_PER_TOKEN = 4
SAMPLE_RATE_HZ = 8000


class ImageUrl(BaseModel):
    url: str


class ContentPart(BaseModel):
    text: str = ""
    image_url: ImageUrl | None = None


class Message(BaseModel):
    content: str | list[ContentPart]

    @property
    def parts(self) -> list[ContentPart]:
        return [ContentPart(text=self.content)] if isinstance(self.content, str) else self.content


class JsonSchema(BaseModel):
    name: str


class ResponseFormat(BaseModel):
    json_schema: JsonSchema


class CompletionRequest(BaseModel):
    messages: list[Message] = Field(min_length=1)
    response_format: ResponseFormat | None = None
    max_completion_tokens: int = Field(default=16, ge=1, le=100_000)

    @property
    def task_name(self) -> str:
        response_format = self.response_format
        return response_format.json_schema.name if response_format else PLAIN_TEXT_TASK_NAME

    @property
    def text(self) -> str:
        """The text of the last message, which is the task's JSON input document."""
        return "".join(part.text for part in self.messages[-1].parts)

    def decode_image(self) -> bytes:
        urls = [part.image_url.url for part in self.messages[-1].parts if part.image_url]
        return base64.b64decode(urls[0].partition(",")[2])


class SpeechRequest(BaseModel):
    input: str = Field(min_length=1)
    voice: str


def estimate_token_count(text: str) -> int:
    return len(text) // CHARACTERS_PER_TOKEN + 1


def build_completion(
    request: CompletionRequest, content: str, completion_token_count: int
) -> JSONResponse:
    prompt = "".join(part.text for message in request.messages for part in message.parts)
    prompt_token_count = estimate_token_count(prompt)
    message = {"role": "assistant", "content": content, "refusal": None}
    return JSONResponse(
        {
            "object": "chat.completion",
            "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
            "usage": {
                "prompt_tokens": prompt_token_count,
                "completion_tokens": completion_token_count,
                "total_tokens": prompt_token_count + completion_token_count,
            },
        }
    )


def build_error(status_code: int, message: str) -> JSONResponse:
    return JSONResponse({"error": {"message": message}}, status_code)


def create_silent_wav() -> bytes:
    """Return a quarter of a second of 16-bit mono silence."""
    buffer = BytesIO()
    with wave.open(buffer, "wb") as wav:
        wav.setnchannels(1)
        wav.setsampwidth(2)
        wav.setframerate(SAMPLE_RATE_HZ)
        wav.writeframes(b"\0\0" * (SAMPLE_RATE_HZ // 4))
    return buffer.getvalue()
