"""The Chat Completions client: one call, one retry and one deadline."""

import asyncio
import base64
import json
import logging
from dataclasses import dataclass

import httpx
from pydantic import BaseModel
from pydantic_core import to_json

from ojeada.context import AppContext
from ojeada.llm.completion import AttemptError, parse_completion
from ojeada.llm.errors import ModelError, ModelTimeoutError
from ojeada.llm.retry_after import parse_retry_after
from ojeada.llm.task import InputT, ModelTask, OutputT
from ojeada.settings import ModelSettings

logger = logging.getLogger(__name__)

ATTEMPT_COUNT = 2
# A longer Retry-After would use up the deadline that the retry needs.
MAX_RETRY_DELAY_SECONDS = 10


@dataclass(frozen=True)
class ModelClient:
    settings: ModelSettings
    http_client: httpx.AsyncClient

    async def generate(
        self, task: ModelTask[InputT, OutputT], document: InputT, jpeg: bytes | None = None
    ) -> OutputT:
        """Return the validated answer to `task`, or raise a ModelError within the timeout."""
        try:
            # httpx's own timeout restarts with every chunk, so a trickle would never reach it.
            async with asyncio.timeout(self.settings.llm_timeout_seconds):
                return await self._generate_with_retry(task, document, jpeg)
        except TimeoutError:
            logger.warning("%s timed out after %s s", task.name, self.settings.llm_timeout_seconds)
            raise ModelTimeoutError from None

    async def _generate_with_retry(
        self, task: ModelTask[InputT, OutputT], document: InputT, jpeg: bytes | None
    ) -> OutputT:
        schema = json.dumps(task.json_schema, separators=(",", ":"))
        # Some servers ignore response_format, so the prompt repeats the schema.
        prompt = (
            f"{task.render_prompt(document)}\n\n## Format\n\n"
            f"Answer with one JSON object, with no indentation, that follows this schema: {schema}"
        )
        for attempt_number in range(1, ATTEMPT_COUNT + 1):
            try:
                response = await self._post_completion(task, prompt, document, jpeg)
                return parse_completion(response.content, task, document)
            except AttemptError as error:
                logger.warning("%s attempt %d failed: %s", task.name, attempt_number, error.reason)
                if not error.is_retryable or attempt_number == ATTEMPT_COUNT:
                    break
                if error.is_invalid_output:
                    prompt += f"\n\nYour previous answer was rejected. Avoid this: {error.reason}"
                await asyncio.sleep(error.retry_delay_seconds)
        raise ModelError

    async def _post_completion(
        self, task: ModelTask[InputT, OutputT], prompt: str, document: InputT, jpeg: bytes | None
    ) -> httpx.Response:
        body = {
            "model": self.settings.llm_model,
            "messages": [
                {"role": "system", "content": prompt},
                {"role": "user", "content": _build_user_content(document, jpeg)},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": task.name, "strict": True, "schema": task.json_schema},
            },
            "max_completion_tokens": self.settings.llm_max_tokens,
        }
        try:
            response = await self.http_client.post(
                f"{self.settings.llm_base_url.rstrip('/')}/chat/completions",
                # Several times faster than httpx's json= on a base64 photo.
                content=to_json(body),
                headers={
                    "Authorization": f"Bearer {self.settings.llm_api_key.get_secret_value()}",
                    "Content-Type": "application/json",
                },
                timeout=None,
            )
        except httpx.RequestError as error:
            raise AttemptError(type(error).__name__) from error
        if not response.is_success:
            delay_seconds = parse_retry_after(response.headers.get("Retry-After"))
            is_transient = response.is_server_error or response.status_code in (408, 429)
            raise AttemptError(
                f"HTTP status {response.status_code}",
                is_retryable=is_transient and delay_seconds <= MAX_RETRY_DELAY_SECONDS,
                retry_delay_seconds=delay_seconds,
            )
        return response


def get_model_client(context: AppContext) -> ModelClient:
    return ModelClient(context.settings, context.services.http_client)


def _build_user_content(document: BaseModel, jpeg: bytes | None) -> object:
    text = document.model_dump_json()
    if jpeg is None:
        return text
    url = f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"
    return [{"type": "text", "text": text}, {"type": "image_url", "image_url": {"url": url}}]
