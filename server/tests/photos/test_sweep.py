from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlmodel import select

from ojeada.clock import get_current_time
from ojeada.lessons.jobs import delete_failed_lessons
from ojeada.photos.images import normalize_image
from ojeada.photos.jobs import delete_unused_snaps
from ojeada.photos.models import Photo, PhotoKind
from ojeada.photos.service import store_photo
from tests.pipeline.api import build_jpeg, generate_lesson, upload_photo_id


@pytest.fixture
def sweep_photos(context, session, settings):
    """Run the sweeps `hours` from now, and return the remaining row and file counts."""

    async def sweep(hours=25):
        with time_machine.travel(get_current_time() + timedelta(hours=hours)):
            await delete_failed_lessons(context)
            await delete_unused_snaps(context)
        row_count = len((await session.exec(select(Photo.id))).all())
        return row_count, len(list(settings.media_directory.rglob("*.jpg")))

    return sweep


async def test_unused_snap_is_deleted_with_its_thumbnail(client, learner, sweep_photos):
    photo_id = await upload_photo_id(client, learner)
    await client.get(f"/photos/{photo_id}?size=thumbnail", headers=learner.headers)

    assert await sweep_photos() == (0, 0)


async def test_fresh_snap_is_kept(client, learner, sweep_photos):
    await upload_photo_id(client, learner)

    assert await sweep_photos(hours=23) == (1, 1)


async def test_snap_of_a_lesson_is_kept(client, learner, sweep_photos):
    await generate_lesson(client, learner)

    assert await sweep_photos() == (1, 1)


async def test_snap_of_a_deleted_lesson_is_deleted(client, learner, sweep_photos):
    lesson = await generate_lesson(client, learner)
    await client.delete(f"/lessons/{lesson['id']}", headers=learner.headers)

    assert await sweep_photos() == (0, 0)


async def test_snap_of_a_failed_lesson_is_deleted(client, learner, model, sweep_photos):
    model.fail_next_call("ReadingOutput")
    await generate_lesson(client, learner)

    assert await sweep_photos() == (0, 0)


async def test_snap_of_a_saved_word_is_kept(client, learner, sweep_photos):
    word = {"lemma": "taza", "partOfSpeech": "noun", "translation": "cup", "example": "La taza."}
    word["photoId"] = await upload_photo_id(client, learner)
    await client.put(f"/words/{uuid4()}", json=word, headers=learner.headers)

    assert await sweep_photos() == (1, 1)


@pytest.mark.parametrize("kind", [PhotoKind.DAILY, PhotoKind.TOPIC])
async def test_shared_photo_is_kept(session, settings, sweep_photos, kind):
    await store_photo(session, settings.media_directory, normalize_image(build_jpeg()), kind=kind)
    await session.commit()

    assert await sweep_photos() == (1, 1)
