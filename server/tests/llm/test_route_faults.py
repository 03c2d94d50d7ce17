"""What the learner gets when every call to the model meets the same fault."""

import asyncio

import httpx
import pytest

from tests.pipeline.api import (
    generate_lesson,
    get_json,
    get_quota,
    send_chat,
    submit_description,
    submit_turn,
    upload_photo,
    upload_photo_id,
)
from tests.pipeline.scripted_model import build_completion, build_server_error


async def trickle_bytes():
    while True:
        yield b" "
        await asyncio.sleep(0.01)


def build_rate_limit_error():
    return httpx.Response(429, headers={"Retry-After": "0"})


# The response, then the expected HTTP status and the expected failure of a lesson.
FAULTS = {
    "429": (build_rate_limit_error, 502, "error"),
    "500": (build_server_error, 502, "error"),
    "null content": (lambda: build_completion(None), 502, "error"),
    "truncated JSON": (lambda: build_completion('{"title": "Un ca'), 502, "error"),
    "empty body": (lambda: httpx.Response(200), 502, "error"),
    "refusal": (lambda: build_completion(None, refusal="No."), 422, "refused"),
    "trickle": (lambda: httpx.Response(200, content=trickle_bytes()), 504, "timeout"),
}


class Fault:
    def __init__(self, model, settings, build_response, expected_status, expected_failure):
        self.model, self.settings, self.build_response = model, settings, build_response
        self.expected_status, self.expected_failure = expected_status, expected_failure

    def inject(self, task_name):
        self.model.queue_answers(task_name, self.build_response(), self.build_response())
        if self.expected_failure == "timeout":
            self.settings.llm_timeout_seconds = 0.05


@pytest.fixture(params=FAULTS.values(), ids=FAULTS)
def fault(request, model, settings):
    return Fault(model, settings, *request.param)


async def test_failed_analysis_keeps_the_lesson_quota(client, learner, fault):
    fault.inject("PhotoAnalysisOutput")

    response = await upload_photo(client, learner)

    assert response.status_code == fault.expected_status
    assert (await get_quota(client, learner))["remainingLessonCount"] == 1


async def test_failed_lesson_names_its_failure_and_is_refunded(client, learner, fault):
    photo_id = await upload_photo_id(client, learner)
    fault.inject("ReadingOutput")

    lesson = await generate_lesson(client, learner, photoId=photo_id)

    assert (lesson["status"], lesson["failure"]) == ("failed", fault.expected_failure)
    assert (await get_quota(client, learner))["remainingLessonCount"] == 1


async def test_failed_chat_message_keeps_the_chat_quota(client, learner, fault):
    fault.inject("ChatOutput")

    response = await send_chat(client, learner)

    assert response.status_code == fault.expected_status
    assert (await get_quota(client, learner))["remainingChatMessageCount"] == 10


@pytest.mark.parametrize(
    ("task_name", "submit_text"),
    [("CorrectionOutput", submit_description), ("TurnOutput", submit_turn)],
)
async def test_failed_assessment_leaves_the_lesson_unchanged(
    client, learner, fault, task_name, submit_text
):
    lesson = await generate_lesson(client, learner)
    fault.inject(task_name)

    response = await submit_text(client, learner, lesson)

    assert response.status_code == fault.expected_status
    assert await get_json(client, learner, f"/lessons/{lesson['id']}") == lesson
