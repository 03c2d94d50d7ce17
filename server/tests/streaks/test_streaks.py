import asyncio
from datetime import date, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ojeada.streaks.rules import measure_run_lengths
from ojeada.streaks.service import get_streak_summary, record_activity


@pytest.fixture
def record_activities(context):
    async def record(learner, *timestamps):
        async with context.session_factory() as session:
            for timestamp in timestamps:
                await record_activity(session, learner.user, datetime.fromisoformat(timestamp))
            await session.commit()
            return await get_streak_summary(session, learner.user)

    return record


@pytest.fixture
def create_streak_of_four(create_learner, time_machine):
    """Freeze the clock at `now`, and create a learner with a streak of 4."""

    async def create(now, last_active_days_ago, timezone="UTC"):
        time_machine.move_to(datetime.fromisoformat(now))
        streak = {"current": 4, "last_active_days_ago": last_active_days_ago}
        return await create_learner(timezone=timezone, streak=streak)

    return create


@pytest.mark.parametrize(
    ("last_active_days_ago", "expected"), [(0, (4, 4)), (1, (5, 5)), (2, (1, 4)), (3, (1, 4))]
)
async def test_activity_keeps_extends_or_restarts_the_streak(
    create_streak_of_four, record_activities, last_active_days_ago, expected
):
    learner = await create_streak_of_four("2026-06-10T12:00Z", last_active_days_ago)

    streak = await record_activities(learner, "2026-06-10T11:00Z")

    assert (streak.current, streak.longest) == expected


@pytest.mark.parametrize(("last_active_days_ago", "expected"), [(1, 4), (2, 0)])
async def test_streak_shows_zero_once_a_whole_day_is_missed(
    create_streak_of_four, session, last_active_days_ago, expected
):
    learner = await create_streak_of_four("2026-06-10T12:00Z", last_active_days_ago)

    assert (await get_streak_summary(session, learner.user)).current == expected


async def test_two_offline_days_synced_twice_concurrently_add_two(
    create_streak_of_four, record_activities
):
    learner = await create_streak_of_four("2026-06-10T12:00Z", last_active_days_ago=3)
    timestamps = ["2026-06-09T20:00Z", "2026-06-08T20:00Z"]

    await asyncio.gather(*(record_activities(learner, timestamp) for timestamp in timestamps * 2))

    streak = await record_activities(learner)
    assert (streak.current, streak.last_active_date) == (6, date(2026, 6, 9))


async def test_flying_west_to_an_earlier_date_keeps_the_streak(
    create_streak_of_four, record_activities, time_machine
):
    learner = await create_streak_of_four("2026-06-02T00:30+09:00", 0, "Asia/Tokyo")
    time_machine.move_to(datetime.fromisoformat("2026-06-01T20:00-07:00"))
    learner.user.profile.timezone = "America/Los_Angeles"

    assert (await record_activities(learner, "2026-06-01T20:00-07:00")).current == 4


async def test_23_hour_day_adds_one(create_streak_of_four, record_activities, time_machine):
    learner = await create_streak_of_four("2026-03-29T00:30+01:00", 0, "Europe/Madrid")
    time_machine.move_to(datetime.fromisoformat("2026-03-30T00:15+02:00"))

    assert (await record_activities(learner, "2026-03-30T00:15+02:00")).current == 5


async def test_future_activity_counts_for_today_at_its_offset(
    create_streak_of_four, record_activities
):
    learner = await create_streak_of_four("2026-06-10T20:00Z", 1, "Asia/Tokyo")

    streak = await record_activities(learner, "2030-01-01T12:00+09:00")

    assert (streak.current, streak.last_active_date) == (5, date(2026, 6, 11))


@given(st.lists(st.dates(date(2026, 1, 1), date(2026, 2, 15))))
def test_runs_partition_the_distinct_dates(active_dates):
    run_starts = {day for day in active_dates if day - timedelta(days=1) not in active_dates}

    run_lengths = measure_run_lengths(active_dates)

    assert sum(run_lengths) == len(set(active_dates))
    assert len(run_lengths) == len(run_starts)
