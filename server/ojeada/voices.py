from typing import Literal

from ojeada.enums import VoiceId
from ojeada.schemas import ApiModel


class Voice(ApiModel):
    """A teacher voice. Its locale selects the device voice and the variety that is taught."""

    id: VoiceId
    name: str
    locale: Literal["es-ES", "es-MX"]
    region: Literal["Spain", "Latin America"]


DEFAULT_VOICE_ID = VoiceId.LUCIA

VOICES = {
    voice.id: voice
    for voice in (
        Voice(id=VoiceId.LUCIA, name="Lucía", locale="es-ES", region="Spain"),
        Voice(id=VoiceId.MATEO, name="Mateo", locale="es-ES", region="Spain"),
        Voice(id=VoiceId.VALENTINA, name="Valentina", locale="es-MX", region="Latin America"),
        Voice(id=VoiceId.DIEGO, name="Diego", locale="es-MX", region="Latin America"),
    )
}
