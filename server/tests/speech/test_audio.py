import asyncio
import shutil
from datetime import timedelta

import httpx
import pytest
import time_machine
from sqlmodel import select

from ojeada.clock import get_current_time
from ojeada.speech.jobs import delete_unused_audio
from ojeada.speech.models import CachedAudio
from tests.pipeline.api import get_json
from tests.pipeline.scripted_model import SPEECH, build_server_error


@pytest.fixture(autouse=True)
def configure_speech_service(settings):
    settings.speech_base_url = "http://speech.test/v1"


async def get_audio(client, learner, text="la taza", voice_id="lucia"):
    params = {"text": text, "voiceId": voice_id}
    return await client.get("/audio", params=params, headers=learner.headers)


def travel_days(days):
    return time_machine.travel(get_current_time() + timedelta(days=days))


async def test_catalog_lists_two_voices_of_each_variety(client, learner):
    catalog = await get_json(client, learner, "/voices")

    assert catalog["isServerAudioAvailable"] is True
    assert sorted(voice["locale"] for voice in catalog["voices"]) == ["es-ES"] * 2 + ["es-MX"] * 2


async def test_server_without_a_speech_service_says_so(client, learner, settings):
    settings.speech_base_url = None

    assert (await get_json(client, learner, "/voices"))["isServerAudioAvailable"] is False
    assert (await get_audio(client, learner)).json()["code"] == "speech_unavailable"


async def test_each_voice_has_its_own_audio(client, learner):
    lucia, mateo = [await get_audio(client, learner, voice_id=name) for name in ("lucia", "mateo")]

    assert (lucia.text, mateo.text) == ("nova:la taza", "onyx:la taza")
    assert lucia.headers["Content-Type"] == "audio/mpeg"


async def test_text_is_synthesized_once_for_concurrent_learners(
    client, learner, premium_learner, model
):
    responses = await asyncio.gather(
        get_audio(client, learner), get_audio(client, premium_learner, " la  taza ")
    )

    assert {response.text for response in responses} == {"nova:la taza"}
    assert model.count_requests(SPEECH) == 1


async def test_lost_file_is_synthesized_again(client, learner, settings):
    await get_audio(client, learner)
    shutil.rmtree(settings.media_directory)

    assert (await get_audio(client, learner)).text == "nova:la taza"


@pytest.mark.parametrize(
    "answer",
    [build_server_error(), httpx.Response(200, json={"error": "x"}), httpx.ConnectError("refused")],
    ids=["500", "not audio", "connection error"],
)
async def test_failure_is_reported_and_not_cached(client, learner, model, answer):
    model.queue_answers(SPEECH, answer)

    responses = [await get_audio(client, learner) for _ in range(2)]

    assert [response.status_code for response in responses] == [502, 200]


@pytest.mark.parametrize("text", [" ", "a" * 2001, "a\x00"], ids=["blank", "long", "NUL"])
async def test_unusable_text_is_refused(client, learner, text):
    assert (await get_audio(client, learner, text)).status_code == 422


async def test_sweep_deletes_only_audio_unused_for_thirty_days(
    client, learner, context, session, settings
):
    await get_audio(client, learner, "vieja")
    await get_audio(client, learner, "usada")
    with travel_days(5):
        await get_audio(client, learner, "usada")

    with travel_days(31):
        await delete_unused_audio(context)

    assert [path.read_text() for path in settings.media_directory.glob("audio/*/*")] == [
        "nova:usada"
    ]
    assert len((await session.exec(select(CachedAudio))).all()) == 1
