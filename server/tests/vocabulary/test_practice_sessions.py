import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from ojeada.vocabulary.models import PracticeSession


def format_days_ago(day_count):
    return (datetime.now(UTC) - timedelta(days=day_count)).isoformat()


@pytest.fixture
def put_session(client):
    async def put(learner, session_id=None, **fields):
        body = {"mode": "flashcards", "correct": 8, "total": 10, "finishedAt": format_days_ago(0)}
        return await client.put(
            f"/practice-sessions/{session_id or uuid4()}",
            json=body | fields,
            headers=learner.headers,
        )

    return put


@pytest.fixture
def get_streak(client):
    async def get(learner):
        return (await client.get("/me", headers=learner.headers)).json()["streak"]

    return get


async def test_session_after_a_gap_restarts_the_streak(create_learner, put_session, get_streak):
    learner = await create_learner(streak={"current": 4, "lastActiveDaysAgo": 3})

    await put_session(learner)

    streak = await get_streak(learner)
    assert (streak["current"], streak["longest"]) == (1, 4)


async def test_sessions_synced_late_count_on_their_own_days(
    create_learner, put_session, get_streak
):
    learner = await create_learner(streak={"current": 4, "lastActiveDaysAgo": 3})

    await put_session(learner, finishedAt=format_days_ago(2))
    await put_session(learner, finishedAt=format_days_ago(1))

    assert (await get_streak(learner))["current"] == 6


async def test_repeated_session_marks_one_day_only(learner, put_session, get_streak):
    session_id = uuid4()

    await put_session(learner, session_id, finishedAt=format_days_ago(1))
    await put_session(learner, session_id, finishedAt=format_days_ago(0))

    assert (await get_streak(learner))["current"] == 1


async def test_repeated_session_updates_the_score(session, learner, put_session):
    session_id = uuid4()
    await put_session(learner, session_id, correct=8)

    await put_session(learner, session_id, correct=9)

    assert (await session.exec(select(PracticeSession.correct))).all() == [9]


async def test_concurrent_repeats_all_succeed(learner, put_session):
    session_id = uuid4()

    responses = await asyncio.gather(*(put_session(learner, session_id) for _ in range(5)))

    assert {response.status_code for response in responses} == {204}


async def test_premium_mode_is_accepted_from_a_free_learner(learner, put_session):
    assert (await put_session(learner, mode="mixed")).status_code == 204


@pytest.mark.parametrize(
    "fields",
    [{"correct": 11}, {"total": 0}, {"mode": "quiz"}, {"finishedAt": "2026-06-01T12:00:00"}],
)
async def test_invalid_session_is_refused(learner, put_session, fields):
    assert (await put_session(learner, **fields)).status_code == 422
