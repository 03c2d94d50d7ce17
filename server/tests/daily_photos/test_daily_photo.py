import asyncio
from datetime import UTC, date, datetime

import pytest

from dev.seed.daily_photos import seed_daily_photos
from ojeada.daily_photos import objects
from ojeada.daily_photos.drafts import Draft, DraftObject, validate_draft
from ojeada.daily_photos.publishing import list_publications, publish_photo, store_upload
from ojeada.dictionary.tasks import TRANSLATION_TASK
from tests.pipeline.api import build_jpeg, get_json, post_with_id

CUP = DraftObject("La Taza ", "Cup", [(0.1, 0.1), (0.5, 0.1), (0.5, 0.5), (0.1, 0.5)])


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """It is 11 June in Auckland, and 10 June in UTC and Los Angeles."""
    time_machine.move_to(datetime(2026, 6, 10, 20, tzinfo=UTC))


@pytest.fixture
def publish_on(context, session):
    async def publish(iso_date):
        photo = await store_upload(session, context.settings.media_directory, build_jpeg())
        await publish_photo(session, photo, validate_draft(Draft(iso_date, "Un café", [CUP])))
        await session.commit()

    return publish


async def get_daily_photo(client, learner):
    return await get_json(client, learner, "/daily-photo")


async def describe_photo(client, learner, daily_photo):
    return await post_with_id(
        client, learner, "/corrections", dailyId=daily_photo["id"], text="yo tiene un gato"
    )


async def test_objects_are_word_senses_with_polygons(client, learner, publish_on):
    await publish_on("2026-06-10")

    assert (await get_daily_photo(client, learner))["objects"] == [
        {
            "lemma": "taza",
            "partOfSpeech": "noun",
            "article": "la",
            "gender": "feminine",
            "translation": "cup",
            "example": "Aquí está la taza.",
            "position": pytest.approx({"x": 0.3, "y": 0.3}, abs=0.01),
            "polygon": [list(point) for point in CUP.polygon],
        }
    ]


@pytest.mark.parametrize(
    ("timezone", "expected_date"),
    [("Pacific/Auckland", "2026-06-11"), ("America/Los_Angeles", "2026-06-10")],
)
async def test_learner_gets_the_photo_of_their_local_date(
    client, create_learner, publish_on, timezone, expected_date
):
    for iso_date in ("2026-06-10", "2026-06-11", "2026-06-12"):
        await publish_on(iso_date)

    daily_photo = await get_daily_photo(client, await create_learner(timezone=timezone))

    assert daily_photo["date"] == expected_date


async def test_date_without_a_photo_gets_the_latest_earlier_one(client, learner, publish_on):
    for iso_date in ("2026-06-07", "2026-06-01", "2026-06-11"):
        await publish_on(iso_date)

    assert (await get_daily_photo(client, learner))["date"] == "2026-06-07"


async def test_only_future_photos_give_null(client, learner, publish_on):
    await publish_on("2026-06-11")

    assert await get_daily_photo(client, learner) is None


async def test_future_photo_cannot_be_read_or_described(
    client, create_learner, learner, publish_on
):
    await publish_on("2026-06-11")
    future = await get_daily_photo(client, await create_learner(timezone="Pacific/Auckland"))

    image = await client.get(f"/photos/{future['photo']['id']}", headers=learner.headers)
    correction = await describe_photo(client, learner, future)

    assert (image.status_code, correction.status_code) == (404, 404)


async def test_describing_extends_the_streak_and_uses_no_quota(client, create_learner, publish_on):
    learner = await create_learner(streak={"current": 4, "last_active_days_ago": 1})
    await publish_on("2026-06-10")

    await describe_photo(client, learner, await get_daily_photo(client, learner))

    me = await get_json(client, learner, "/me")
    assert (me["streak"]["current"], me["quota"]["remainingLessonCount"]) == (5, 1)


async def test_correction_is_returned_only_to_its_author(
    client, learner, create_learner, publish_on
):
    await publish_on("2026-06-10")

    correction = await describe_photo(client, learner, await get_daily_photo(client, learner))

    assert (await get_daily_photo(client, learner))["correction"] == correction.json()
    assert (await get_daily_photo(client, await create_learner()))["correction"] is None


async def test_labels_are_translated_once_per_language(client, model, create_learner, publish_on):
    await publish_on("2026-06-10")
    model.queue_answers(TRANSLATION_TASK.name, {"translations": ["tasse"]})
    await get_daily_photo(client, await create_learner(native_language="fr"))

    daily_photo = await get_daily_photo(client, await create_learner(native_language="fr"))

    assert (daily_photo["language"], daily_photo["objects"][0]["translation"]) == ("fr", "tasse")
    assert model.count_requests(TRANSLATION_TASK.name) == 1


async def test_failed_translation_falls_back_to_english(client, model, create_learner, publish_on):
    await publish_on("2026-06-10")
    model.fail_next_call(TRANSLATION_TASK.name)

    daily_photo = await get_daily_photo(client, await create_learner(native_language="fr"))

    assert (daily_photo["language"], daily_photo["objects"][0]["translation"]) == ("en", "cup")


async def test_slow_translation_gives_english_first_and_is_cached_for_later(
    client, model, create_learner, publish_on, monkeypatch
):
    await publish_on("2026-06-10")
    learner = await create_learner(native_language="fr")
    gate = model.hold_requests(TRANSLATION_TASK.name)
    monkeypatch.setattr(objects, "TRANSLATION_TIMEOUT_SECONDS", 0)
    first_request = asyncio.create_task(get_daily_photo(client, learner))
    await gate.wait_for_requests()

    gate.open()
    first_language = (await first_request)["language"]
    monkeypatch.undo()

    assert (first_language, (await get_daily_photo(client, learner))["language"]) == ("en", "fr")
    assert model.count_requests(TRANSLATION_TASK.name) == 1


async def test_seed_fills_the_coming_dates_without_overwriting(context, session, publish_on):
    await publish_on("2026-06-10")

    await seed_daily_photos(context)

    publications = await list_publications(session, date.min, date.max)
    assert sorted(day.day for day in publications) == [9, 10, 11, 12, 13, 14]
    assert publications[date(2026, 6, 10)].title == "Un café"
