import asyncio
import hashlib
import json
from datetime import timedelta
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.enums import VoiceId
from ojeada.errors import NotFoundError
from ojeada.llm.claims import hold_claim
from ojeada.media import write_file_atomically
from ojeada.quotas.budgets import spend_model_calls
from ojeada.speech.client import SPEECH_TIMEOUT_SECONDS, synthesize_speech
from ojeada.speech.models import CachedAudio
from ojeada.text import normalize_line

# Replays within this period do not write to the database.
LAST_USE_RESOLUTION = timedelta(days=1)


def get_audio_path(media_directory: Path, key: str) -> Path:
    return media_directory / "audio" / key[:2] / key


async def get_or_synthesize_audio(
    context: AppContext, session: AsyncSession, user: User, text: str, voice_id: VoiceId
) -> CachedAudio:
    """Return the cached audio of `text`, synthesizing it once however many requests ask."""
    settings = context.settings
    if settings.speech_base_url is None:
        raise NotFoundError("This server has no teacher audio.", code="speech_unavailable")
    text = normalize_line(text)
    voice = settings.speech_voices[voice_id]
    key = hashlib.sha256(json.dumps([settings.speech_model, voice, text]).encode()).hexdigest()
    path = get_audio_path(settings.media_directory, key)

    if cached := await _find_audio(session, key, path):
        return cached
    async with hold_claim(session, key, SPEECH_TIMEOUT_SECONDS):
        if cached := await _find_audio(session, key, path):
            return cached
        await spend_model_calls(session, user)
        audio = await synthesize_speech(context, settings.speech_base_url, text, voice)
        await asyncio.to_thread(write_file_atomically, path, audio.data)
        return await session.merge(CachedAudio(key=key, content_type=audio.content_type))


async def _find_audio(session: AsyncSession, key: str, path: Path) -> CachedAudio | None:
    cached = await session.get(CachedAudio, key)
    if cached is None or not await asyncio.to_thread(path.exists):
        return None
    now = get_current_time()
    if now - cached.last_used_at > LAST_USE_RESOLUTION:
        cached.last_used_at = now
        await session.commit()
    return cached
