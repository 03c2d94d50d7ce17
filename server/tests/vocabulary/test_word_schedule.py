from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from ojeada.vocabulary.service import list_due_lemmas

NOW = datetime.now(UTC)


@pytest.fixture
def put_schedule(client):
    async def put(learner, word_id, **fields):
        body = {"box": 2, "dueAt": NOW.isoformat(), "updatedAt": NOW.isoformat()} | fields
        return await client.put(f"/words/{word_id}/schedule", json=body, headers=learner.headers)

    return put


@pytest.fixture
async def word_id(learner, save_word):
    return (await save_word(learner)).json()["id"]


def format_days_from_now(day_count):
    return (NOW + timedelta(days=day_count)).isoformat()


async def test_schedule_is_stored(learner, word_id, put_schedule, list_words):
    await put_schedule(learner, word_id, box=3, dueAt="2030-01-05T10:00:00+01:00", lapseCount=2)

    [word] = await list_words(learner)
    assert (word["box"], word["dueAt"], word["lapseCount"]) == (3, "2030-01-05T09:00:00Z", 2)


async def test_answer_given_before_the_save_was_synced_counts(learner, word_id, put_schedule):
    response = await put_schedule(learner, word_id, box=2, updatedAt=format_days_from_now(-2))

    assert response.json()["box"] == 2


async def test_older_schedule_does_not_replace_a_newer_one(learner, word_id, put_schedule):
    await put_schedule(learner, word_id, box=4, updatedAt=format_days_from_now(-1))

    response = await put_schedule(learner, word_id, box=1, updatedAt=format_days_from_now(-2))

    assert response.json()["box"] == 4


async def test_future_updated_at_does_not_block_later_answers(learner, word_id, put_schedule):
    await put_schedule(learner, word_id, box=4, updatedAt=format_days_from_now(365))

    response = await put_schedule(learner, word_id, box=1, updatedAt=datetime.now(UTC).isoformat())

    assert response.json()["box"] == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"box": 0},
        {"box": 6},
        {"lapseCount": -1},
        {"lapseCount": 2**31},
        {"dueAt": "2026-06-01T12:00:00"},
        {"dueAt": "0001-01-01T00:00:00+14:00"},
    ],
)
async def test_invalid_schedule_is_refused(learner, word_id, put_schedule, fields):
    assert (await put_schedule(learner, word_id, **fields)).status_code == 422


async def test_schedule_of_a_missing_word_is_not_found(learner, put_schedule):
    assert (await put_schedule(learner, uuid4())).status_code == 404


async def test_schedule_of_another_learners_word_is_not_found(
    create_learner, word_id, put_schedule
):
    assert (await put_schedule(await create_learner(), word_id)).status_code == 404


async def test_due_lemmas_cover_the_whole_local_day(
    session, create_learner, save_word, put_schedule
):
    learner = await create_learner(timezone="Asia/Tokyo")
    due_times = {
        "noche": "2026-06-02T20:05:00+09:00",
        "mañana": "2026-06-03T00:05:00+09:00",
        "ayer": "2026-06-01T09:00:00+09:00",
    }
    for lemma, due_at in due_times.items():
        word = (await save_word(learner, lemma=lemma)).json()
        await put_schedule(learner, word["id"], dueAt=due_at)

    with time_machine.travel("2026-06-02T08:00:00+09:00"):
        assert await list_due_lemmas(session, learner.user, limit=5) == ["ayer", "noche"]
