import asyncio
from collections import Counter
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from ojeada.clock import get_current_time
from ojeada.lessons.jobs import recover_stale_lessons
from tests.pipeline.api import generate_lesson, get_json, get_quota, post_with_id, upload_photo_id
from tests.pipeline.outputs import build_reading
from tests.pipeline.scripted_model import build_completion, build_server_error

PARTS = ["GapFillOutput", "ReadingOutput", "SpeakingOutput"]
READING = "ReadingOutput"


class HeldGeneration:
    """A lesson whose job is waiting for the model's reading."""

    def __init__(self, path, gate, request):
        self.path, self.gate, self.request = path, gate, request

    async def finish(self):
        self.gate.open()
        await self.request


@pytest.fixture
async def generation(client, learner, model):
    body = {"id": str(uuid4()), "photoId": await upload_photo_id(client, learner)}
    gate = model.hold_requests(READING)
    request = asyncio.create_task(post_with_id(client, learner, "/lessons", **body))
    await gate.wait_for_requests()
    yield HeldGeneration(f"/lessons/{body['id']}", gate, request)
    await kill_task(request)


async def kill_task(task):
    """End `task` without letting it record anything, as when its worker is killed."""
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


def travel_minutes(minutes):
    return time_machine.travel(get_current_time() + timedelta(minutes=minutes))


async def count_remaining_lessons(client, learner):
    return (await get_quota(client, learner))["remainingLessonCount"]


async def test_photo_becomes_a_ready_lesson_and_uses_the_quota(client, learner):
    lesson = await generate_lesson(client, learner)

    assert (lesson["status"], lesson["title"], lesson["currentStep"]) == ("ready", "Un café", 1)
    assert lesson["content"]["reading"]["title"] == "El café de Ana"
    assert await count_remaining_lessons(client, learner) == 0


async def test_words_are_shown_while_the_lesson_is_generating(client, learner, generation):
    lesson = await get_json(client, learner, generation.path)

    assert (lesson["status"], lesson["content"]) == ("generating", None)
    assert [item["lemma"] for item in lesson["objects"]] == ["taza", "mesa"]


async def test_parts_are_requested_concurrently_with_no_connection_held(model, context, generation):
    await asyncio.sleep(0)

    assert [model.count_requests(part) for part in PARTS] == [1, 1, 1]
    assert context.engine.pool.checkedout() == 0


async def test_model_gets_the_profile_the_scene_and_five_due_words(client, create_learner, model):
    learner = await create_learner(level="B2", native_language="de")
    for lemma in ["uno", "dos", "tres", "cuatro", "cinco", "seis"]:
        word = {"lemma": lemma, "partOfSpeech": "numeral", "translation": "n", "example": "Uno."}
        await client.put(f"/words/{uuid4()}", json=word, headers=learner.headers)

    await generate_lesson(client, learner)

    document = model.get_last_document(READING)
    assert document["learner"] == {
        "level": "B2",
        "native_language": "de",
        "variety": "es-ES",
        "goals": ["travel"],
        "interests": ["food", "nature"],
    }
    assert document["scene"]["objects"] == ["la taza", "la mesa"]
    assert len(document["review_words"]) == 5


async def test_only_the_invalid_part_is_retried(client, learner, model):
    model.queue_answers(READING, build_reading(questions=[]))

    lesson = await generate_lesson(client, learner)

    assert lesson["status"] == "ready"
    assert [model.count_requests(part) for part in PARTS] == [1, 2, 1]


@pytest.mark.parametrize(
    ("answer", "expected_failure"),
    [
        (build_server_error(), "error"),
        (build_completion('{"title": "El'), "error"),
        (RuntimeError("a bug"), "error"),
        (build_completion(None, refusal="No."), "refused"),
    ],
    ids=["500", "invalid JSON", "unexpected exception", "refusal"],
)
async def test_failed_generation_refunds_the_quota(
    client, learner, model, answer, expected_failure
):
    model.queue_answers(READING, answer, answer)

    lesson = await generate_lesson(client, learner)

    assert (lesson["status"], lesson["failure"]) == ("failed", expected_failure)
    assert await count_remaining_lessons(client, learner) == 1


async def test_generation_past_the_deadline_refunds_the_quota(client, learner, model, settings):
    photo_id = await upload_photo_id(client, learner)
    settings.llm_timeout_seconds = 0.05
    model.hold_requests(READING)

    lesson = await generate_lesson(client, learner, photoId=photo_id)

    assert (lesson["status"], lesson["failure"]) == ("failed", "timeout")
    assert await count_remaining_lessons(client, learner) == 1


async def test_twenty_concurrent_requests_create_one_free_lesson(client, learner):
    photo_id = await upload_photo_id(client, learner)

    responses = await asyncio.gather(
        *(post_with_id(client, learner, "/lessons", photoId=photo_id) for _ in range(20))
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 402: 19}
    assert len((await get_json(client, learner, "/lessons"))["items"]) == 1


async def test_concurrent_retries_of_one_request_generate_once(client, learner, model):
    body = {"id": str(uuid4()), "photoId": await upload_photo_id(client, learner)}

    responses = await asyncio.gather(
        *(post_with_id(client, learner, "/lessons", **body) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}
    assert model.count_requests(READING) == 1


async def test_thirty_first_generation_of_an_hour_is_refused(client, premium_learner):
    photo_id = await upload_photo_id(client, premium_learner)

    responses = [
        await post_with_id(client, premium_learner, "/lessons", photoId=photo_id) for _ in range(31)
    ]

    assert [response.status_code for response in responses] == [200] * 30 + [429]


async def test_cancelled_lesson_is_refunded_and_not_revived(client, learner, generation):
    response = await client.post(f"{generation.path}/cancel", headers=learner.headers)
    await generation.finish()

    lesson = await get_json(client, learner, generation.path)
    assert response.json() == lesson
    assert (lesson["failure"], lesson["content"]) == ("cancelled", None)
    assert await count_remaining_lessons(client, learner) == 1


async def test_cancelling_a_ready_lesson_changes_nothing(client, learner):
    lesson = await generate_lesson(client, learner)

    response = await client.post(f"/lessons/{lesson['id']}/cancel", headers=learner.headers)

    assert response.json() == lesson
    assert await count_remaining_lessons(client, learner) == 0


async def test_deleted_lesson_is_neither_refunded_nor_revived(client, learner, generation):
    await client.delete(generation.path, headers=learner.headers)
    await generation.finish()

    assert (await client.get(generation.path, headers=learner.headers)).status_code == 404
    assert await count_remaining_lessons(client, learner) == 0


async def test_id_of_a_deleted_lesson_does_not_buy_another(client, learner):
    lesson = await generate_lesson(client, learner)
    await client.delete(f"/lessons/{lesson['id']}", headers=learner.headers)

    response = await post_with_id(
        client, learner, "/lessons", id=lesson["id"], photoId=lesson["photo"]["id"]
    )

    assert response.status_code == 404


async def test_recovery_leaves_a_running_job_alone(context, model, generation):
    await recover_stale_lessons(context)

    assert model.count_requests(READING) == 1


async def test_lesson_of_a_killed_worker_is_rerun_by_one_worker(
    client, learner, context, model, generation
):
    await kill_task(generation.request)
    generation.gate.open()

    with travel_minutes(1):
        await asyncio.gather(recover_stale_lessons(context), recover_stale_lessons(context))

    assert (await get_json(client, learner, generation.path))["status"] == "ready"
    assert model.count_requests(READING) == 2


async def test_lesson_whose_rerun_is_killed_too_is_refunded(client, learner, context, generation):
    await kill_task(generation.request)
    with travel_minutes(1):
        rerun = asyncio.create_task(recover_stale_lessons(context))
        await generation.gate.wait_for_requests()
        await kill_task(rerun)

    with travel_minutes(2):
        await recover_stale_lessons(context)

    assert (await get_json(client, learner, generation.path))["status"] == "failed"
    assert await count_remaining_lessons(client, learner) == 1
