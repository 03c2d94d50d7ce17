import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from ojeada.clock import get_current_time
from ojeada.quotas.budgets import count_generation, spend_model_calls
from ojeada.quotas.models import QuotaKind
from ojeada.quotas.service import QuotaExceededError, refund_quota, reserve_quota
from ojeada.rate_limits.service import RateLimitError


async def try_reservation(context, learner, kind=QuotaKind.LESSON, resource_id=None):
    async with context.session_factory() as session:
        try:
            await reserve_quota(session, learner.user, kind, resource_id or uuid4())
        except QuotaExceededError:
            return False
        await session.commit()
        return True


@pytest.mark.parametrize(("kind", "limit"), [(QuotaKind.LESSON, 1), (QuotaKind.CHAT_MESSAGE, 10)])
async def test_concurrent_reservations_stop_at_the_free_limit(context, learner, kind, limit):
    results = await asyncio.gather(*(try_reservation(context, learner, kind) for _ in range(20)))

    assert sum(results) == limit


async def test_premium_learner_has_no_daily_limit(context, premium_learner):
    assert all([await try_reservation(context, premium_learner) for _ in range(3)])


async def test_retries_with_one_id_use_the_quota_once(client, context, learner):
    message_id = uuid4()

    await asyncio.gather(
        *(try_reservation(context, learner, QuotaKind.CHAT_MESSAGE, message_id) for _ in range(5))
    )

    quota = (await client.get("/me", headers=learner.headers)).json()["quota"]
    assert (quota["remainingChatMessageCount"], quota["remainingLessonCount"]) == (9, 1)


async def test_repeated_refund_returns_only_its_own_reservation(context, session, learner):
    lesson_id = uuid4()
    await try_reservation(context, learner, resource_id=lesson_id)
    results = []

    for _ in range(2):
        await refund_quota(session, learner.id, QuotaKind.LESSON, lesson_id)
        await session.commit()
        results.append(await try_reservation(context, learner))

    assert results == [True, False]


async def test_quota_renews_at_local_midnight(context, create_learner):
    learner = await create_learner(timezone="Asia/Tokyo")
    tokyo_midnight = datetime(2026, 6, 1, 15, tzinfo=UTC)

    with time_machine.travel(tokyo_midnight - timedelta(minutes=1)):
        assert [await try_reservation(context, learner) for _ in range(2)] == [True, False]
    with time_machine.travel(tokyo_midnight):
        assert await try_reservation(context, learner)


async def test_time_zone_changes_yield_at_most_one_lesson_per_date(context, learner):
    # At 10:30 UTC these zones are on three different dates.
    timezones = ["Pacific/Pago_Pago", "UTC", "Pacific/Kiritimati"]
    lesson_counts = []

    for day in (1, 2, 3):
        with time_machine.travel(datetime(2026, 6, day, 10, 30, tzinfo=UTC)):
            results = []
            for timezone in timezones * 2:
                learner.user.profile.timezone = timezone
                results.append(await try_reservation(context, learner))
            lesson_counts.append(sum(results))

    assert lesson_counts == [3, 1, 1]


async def test_31st_generation_in_an_hour_is_refused(session, premium_learner):
    for _ in range(30):
        await count_generation(session, premium_learner.user)

    with pytest.raises(RateLimitError):
        await count_generation(session, premium_learner.user)


@pytest.mark.parametrize(("tier", "budget"), [("free", 500), ("premium", 5000)])
async def test_model_calls_stop_at_the_daily_budget(session, create_learner, tier, budget):
    user = (await create_learner(tier=tier)).user
    await spend_model_calls(session, user, budget)

    with pytest.raises(RateLimitError):
        await spend_model_calls(session, user)


async def test_model_call_budget_renews_after_a_day(session, learner):
    await spend_model_calls(session, learner.user, 500)

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        await spend_model_calls(session, learner.user, 500)
        with pytest.raises(RateLimitError):
            await spend_model_calls(session, learner.user)
