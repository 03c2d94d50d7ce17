from ojeada.schemas import ApiModel
from ojeada.voices import Voice

MAX_AUDIO_TEXT_LENGTH = 2000


class VoiceCatalog(ApiModel):
    """While `isServerAudioAvailable` is false, GET /audio refuses and the device speaks."""

    is_server_audio_available: bool
    voices: list[Voice]
