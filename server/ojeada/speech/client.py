"""The client of the optional speech service."""

import asyncio
import logging
from dataclasses import dataclass

import httpx

from ojeada.context import AppContext
from ojeada.errors import ApiError

logger = logging.getLogger(__name__)

SPEECH_TIMEOUT_SECONDS = 30


class SpeechError(ApiError):
    status_code = 502
    code = "speech_failed"
    message = "The teacher's voice isn't available just now."


@dataclass(frozen=True)
class Audio:
    data: bytes
    content_type: str


async def synthesize_speech(context: AppContext, base_url: str, text: str, voice: str) -> Audio:
    api_key = context.settings.speech_api_key
    try:
        async with asyncio.timeout(SPEECH_TIMEOUT_SECONDS):
            response = await context.services.http_client.post(
                f"{base_url.rstrip('/')}/audio/speech",
                json={"model": context.settings.speech_model, "input": text, "voice": voice},
                headers={"Authorization": f"Bearer {api_key.get_secret_value()}"}
                if api_key
                else {},
            )
    except (httpx.RequestError, TimeoutError) as error:
        logger.warning("Speech synthesis failed: %s", type(error).__name__)
        raise SpeechError from None
    content_type = response.headers.get("Content-Type", "")
    is_audio = content_type.startswith(("audio/", "application/octet-stream"))
    if not (response.is_success and is_audio and response.content):
        logger.warning(
            "Speech synthesis failed: HTTP status %d, Content-Type %r",
            response.status_code,
            content_type,
        )
        raise SpeechError
    return Audio(response.content, content_type)
