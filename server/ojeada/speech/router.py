from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse

from ojeada.accounts.dependencies import CurrentUser, get_current_user
from ojeada.context import Context, DatabaseSession
from ojeada.enums import VoiceId
from ojeada.media import IMMUTABLE_FILE_HEADERS
from ojeada.schemas import StorableText
from ojeada.speech.schemas import MAX_AUDIO_TEXT_LENGTH, VoiceCatalog
from ojeada.speech.service import get_audio_path, get_or_synthesize_audio
from ojeada.voices import VOICES

router = APIRouter(tags=["speech"])


@router.get("/voices", dependencies=[Depends(get_current_user, scope="function")])
async def list_voices(context: Context) -> VoiceCatalog:
    return VoiceCatalog(
        is_server_audio_available=context.settings.speech_base_url is not None,
        voices=list(VOICES.values()),
    )


@router.get("/audio", response_class=FileResponse)
async def get_audio(
    text: Annotated[StorableText, Query(max_length=MAX_AUDIO_TEXT_LENGTH, pattern=r"\S")],
    voice_id: Annotated[VoiceId, Query(alias="voiceId")],
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
) -> FileResponse:
    audio = await get_or_synthesize_audio(context, session, user, text, voice_id)
    return FileResponse(
        get_audio_path(context.settings.media_directory, audio.key),
        media_type=audio.content_type,
        headers=IMMUTABLE_FILE_HEADERS,
    )
