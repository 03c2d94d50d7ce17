import asyncio
import wave
from io import BytesIO

import httpx
import pytest

from dev.fake_model.photo_matching import PHOTO_DIRECTORY
from dev.fake_model.switches import Switches

PLAIN_REQUEST = {"messages": [{"content": "Hola"}], "max_completion_tokens": 1500}


@pytest.fixture
async def model_client(fake_model):
    transport = httpx.ASGITransport(fake_model.application)
    async with httpx.AsyncClient(transport=transport, base_url="http://model") as client:
        yield client


@pytest.fixture
def upload_photo(client, learner):
    files = {"file": (PHOTO_DIRECTORY / "cafe-espresso.jpg").read_bytes()}
    return lambda: client.post("/photos", files=files, headers=learner.headers)


@pytest.mark.parametrize(
    ("mode", "expected_status", "expected_call_count"),
    [("error", 502, 2), ("invalid_json", 502, 2), ("refuse_photo", 422, 1)],
)
async def test_mode_fails_an_upload(
    client, upload_photo, mode, expected_status, expected_call_count
):
    await client.put("/dev/model", json={"mode": mode})

    response = await upload_photo()

    assert response.status_code == expected_status
    call_counts = (await client.get("/dev/model")).json()["callCounts"]
    assert call_counts == {"PhotoAnalysisOutput": expected_call_count}


async def test_mode_leaves_other_tasks_alone(client, upload_photo):
    await client.put("/dev/model", json={"mode": "error", "taskNames": ["ReadingOutput"]})

    assert (await upload_photo()).is_success


async def test_hanging_call_resumes_when_the_mode_changes(fake_model, model_client):
    await model_client.put("/dev/model", json={"mode": "hang"})
    call = asyncio.create_task(model_client.post("/v1/chat/completions", json=PLAIN_REQUEST))
    while not fake_model.call_counts:  # noqa: ASYNC110 - the fake model has no start event
        await asyncio.sleep(0)
    assert not call.done()

    await model_client.put("/dev/model", json={"mode": "normal"})

    assert (await call).is_success


async def test_update_keeps_the_switches_that_it_omits(client):
    await client.put("/dev/model", json={"tokensPerSecond": 80})

    response = await client.put("/dev/model", json={"mode": "hang"})

    assert response.json()["tokensPerSecond"] == 80


async def test_status_can_be_sent_back_to_restore_the_switches(client):
    initial_status = (await client.get("/dev/model")).json()
    await client.put("/dev/model", json={"mode": "error", "tokensPerSecond": 80})

    assert (await client.put("/dev/model", json=initial_status)).json() == initial_status


async def test_status_says_whether_the_sample_tutor_answers(client, settings):
    assert (await client.get("/dev/model")).json()["isSampleTutor"]

    settings.llm_base_url = "http://real-model.invalid/v1"

    assert not (await client.get("/dev/model")).json()["isSampleTutor"]


def test_delay_is_the_first_token_delay_plus_the_writing_time():
    switches = Switches(first_token_delay_seconds=0.5, tokens_per_second=80)

    assert switches.get_delay_seconds(400) == 5.5


async def test_plain_request_reports_its_token_limit_as_usage(model_client):
    response = await model_client.post("/v1/chat/completions", json=PLAIN_REQUEST)

    assert response.json()["usage"]["completion_tokens"] == 1500


async def test_speech_is_a_valid_wav(model_client):
    response = await model_client.post("/v1/audio/speech", json={"input": "Hola", "voice": "a"})

    with wave.open(BytesIO(response.content)) as wav:
        assert wav.getnframes() > 0
