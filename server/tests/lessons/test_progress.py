import asyncio
from datetime import timedelta, timezone
from uuid import uuid4

import pytest
from sqlmodel import select

from ojeada.clock import get_current_time
from ojeada.lessons.models import StepResult
from ojeada.tutor.models import Correction
from tests.pipeline.api import (
    generate_lesson,
    get_json,
    get_quota,
    submit_description,
    submit_step,
    submit_turn,
)
from tests.pipeline.outputs import build_correction, build_turn

TURN = "TurnOutput"


@pytest.fixture
async def lesson(client, learner):
    return await generate_lesson(client, learner)


async def reload_lesson(client, learner, lesson):
    return await get_json(client, learner, f"/lessons/{lesson['id']}")


async def submit_graded_steps(client, learner, lesson, **body):
    for step, correct_count in [(1, 3), (2, 2), (3, 3)]:
        await submit_step(client, learner, lesson, step, correct_count, **body)


async def submit_speaking_steps(client, learner, lesson):
    await submit_description(client, learner, lesson)
    for _ in range(lesson["content"]["turnCount"]):
        await submit_turn(client, learner, lesson)


async def test_step_is_scored_and_advances_the_lesson(client, learner, lesson):
    updated = (await submit_step(client, learner, lesson, step=1, correct_count=3)).json()

    assert (updated["status"], updated["currentStep"]) == ("in_progress", 2)
    assert updated["stepResults"] == [
        {"step": 1, "answers": ["taza"], "correctCount": 3, "total": 4, "score": 75}
    ]


async def test_first_result_of_a_step_stands(client, learner, lesson):
    first = await submit_step(client, learner, lesson, step=1, correct_count=1)
    second = await submit_step(client, learner, lesson, step=1, correct_count=4)

    assert second.json() == first.json()


@pytest.mark.parametrize(("step", "correct_count"), [(1, 5), (1, -1), (1, 10**30), (0, 1), (4, 1)])
async def test_impossible_result_is_refused(client, learner, lesson, step, correct_count):
    assert (await submit_step(client, learner, lesson, step, correct_count)).status_code == 422


async def test_failed_lesson_cannot_be_played(client, learner, model):
    model.fail_next_call("ReadingOutput")
    lesson = await generate_lesson(client, learner)

    response = await submit_step(client, learner, lesson, step=1, correct_count=1)

    assert (response.status_code, response.json()["code"]) == (422, "lesson_not_ready")


async def test_five_steps_complete_the_lesson_and_mark_the_day(client, learner, lesson):
    await submit_graded_steps(client, learner, lesson)
    await submit_speaking_steps(client, learner, lesson)

    completed = await reload_lesson(client, learner, lesson)
    assert [result["score"] for result in completed["stepResults"]] == [75, 67, 100, 75, 75]
    assert (completed["status"], completed["score"]) == ("completed", 78)
    assert (await get_json(client, learner, "/me"))["streak"]["current"] == 1


async def test_queued_steps_complete_the_lesson_on_the_date_of_the_phone(client, learner, lesson):
    finished_at = (get_current_time() - timedelta(days=1)).astimezone(timezone(timedelta(hours=-8)))
    await submit_speaking_steps(client, learner, lesson)

    await submit_graded_steps(client, learner, lesson, finishedAt=finished_at.isoformat())

    streak = (await get_json(client, learner, "/me"))["streak"]
    assert streak["lastActiveDate"] == finished_at.date().isoformat()


async def test_first_correction_is_the_one_that_the_lesson_keeps(client, learner, lesson, model):
    model.queue_answers("CorrectionOutput", build_correction(score=60), build_correction(score=99))

    first = (await submit_description(client, learner, lesson)).json()
    await submit_description(client, learner, lesson)

    updated = await reload_lesson(client, learner, lesson)
    assert updated["correction"] == first
    assert [result["score"] for result in updated["stepResults"]] == [55]


async def test_turn_has_the_better_version_the_score_and_the_reply(client, learner, lesson):
    [turn] = (await submit_turn(client, learner, lesson)).json()["turns"]

    assert (turn["improved"], turn["score"]) == ("Tengo un gato en casa.", 75)
    assert turn["reply"]["text"] == "¿Cómo se llama?"


async def test_model_gets_the_conversation_so_far(client, learner, lesson, model):
    await submit_turn(client, learner, lesson, text="Con leche")
    await submit_turn(client, learner, lesson, text="Tom")

    history = [message["text"] for message in model.get_last_document(TURN)["history"]]
    assert history == ["¿Cómo tomas el café?", "Con leche", "¿Cómo se llama?"]


async def test_conversation_score_is_the_mean_of_its_turns(client, learner, lesson, model):
    model.queue_answers(TURN, *(build_turn(matches=[], score=score) for score in (80, 81, 80, 81)))

    await submit_speaking_steps(client, learner, lesson)

    assert (await reload_lesson(client, learner, lesson))["stepResults"][-1]["score"] == 81


async def test_conversation_ends_after_its_last_turn(client, learner, lesson, model):
    await submit_speaking_steps(client, learner, lesson)

    response = await submit_turn(client, learner, lesson)

    assert model.get_last_document(TURN)["is_final_turn"] is True
    assert (response.status_code, response.json()["code"]) == (422, "conversation_finished")


async def test_turns_do_not_use_the_chat_quota(client, learner, lesson):
    await submit_turn(client, learner, lesson)

    assert (await get_quota(client, learner))["remainingChatMessageCount"] == 10


@pytest.mark.parametrize(
    ("turn_ids", "expected_statuses"),
    [([uuid4()] * 2, [200, 200]), ([uuid4(), uuid4()], [200, 409])],
    ids=["retry", "second phone"],
)
async def test_concurrent_answers_to_one_question_add_one_turn(
    client, learner, lesson, model, turn_ids, expected_statuses
):
    gate = model.hold_requests(TURN)
    requests = asyncio.gather(
        *(submit_turn(client, learner, lesson, id=str(turn_id)) for turn_id in turn_ids)
    )
    await gate.wait_for_requests(2)
    gate.open()

    assert sorted(response.status_code for response in await requests) == expected_statuses
    assert len((await reload_lesson(client, learner, lesson))["turns"]) == 1


async def test_repeated_turn_makes_no_second_model_call(client, learner, lesson, model):
    turn_id = str(uuid4())

    first, second = [await submit_turn(client, learner, lesson, id=turn_id) for _ in range(2)]

    assert first.json() == second.json()
    assert model.count_requests(TURN) == 1


async def test_failed_turn_can_be_sent_again(client, learner, lesson, model):
    model.fail_next_call(TURN)
    turn_id = str(uuid4())

    failed = await submit_turn(client, learner, lesson, id=turn_id)
    retried = await submit_turn(client, learner, lesson, id=turn_id)

    assert failed.status_code == 502
    assert [turn["id"] for turn in retried.json()["turns"]] == [turn_id]


async def test_deleting_a_lesson_erases_its_answers(client, learner, lesson, session):
    await submit_speaking_steps(client, learner, lesson)

    await client.delete(f"/lessons/{lesson['id']}", headers=learner.headers)

    assert (await session.exec(select(StepResult))).all() == []
    assert (await session.exec(select(Correction))).all() == []
