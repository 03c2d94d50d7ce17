import asyncio
import io
from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import Image
from sqlmodel import select

from ojeada.clock import get_current_time
from ojeada.llm.models import WorkClaim
from ojeada.photos.images import MAX_UPLOAD_BYTES, normalize_image
from ojeada.photos.models import Photo, PhotoKind
from ojeada.photos.service import store_photo
from tests.pipeline.api import build_jpeg, generate_lesson, get_quota, upload_photo, upload_photo_id
from tests.pipeline.outputs import build_analysis, build_object
from tests.pipeline.scripted_model import build_completion

ANALYSIS = "PhotoAnalysisOutput"


async def test_upload_returns_the_words_of_the_photo(client, learner):
    photo = (await upload_photo(client, learner)).json()

    assert (photo["width"], photo["height"]) == (64, 48)
    assert photo["analysis"]["objects"][0] == build_object(partOfSpeech="noun")


async def test_model_output_is_tidied(client, learner, model):
    objects = [build_object(lemma="la taza", position={"x": 310, "y": 20}), build_object()]
    objects += [build_object(lemma=f"cosa {letter}") for letter in "abcdefghij"]
    model.queue_answers(ANALYSIS, build_analysis(objects=objects))

    first, *others = (await upload_photo(client, learner)).json()["analysis"]["objects"]

    assert (first["lemma"], first["position"]) == ("taza", None)
    assert [item["lemma"] for item in others] == [f"cosa {letter}" for letter in "abcdefg"]


@pytest.mark.parametrize("lemma", ["La Taza", "una taza"])
async def test_noun_is_normalized_to_agree_with_its_article(client, learner, model, lemma):
    objects = [build_object(lemma=lemma, gender="masculine")]
    model.queue_answers(ANALYSIS, build_analysis(objects=objects))

    [noun] = (await upload_photo(client, learner)).json()["analysis"]["objects"]

    assert (noun["lemma"], noun["gender"]) == ("taza", "feminine")


@pytest.mark.parametrize(
    ("answer", "expected_code"),
    [
        (build_analysis(status="unsafe"), "photo_unsafe"),
        ({"status": "unsafe", "title": None}, "photo_unsafe"),
        (build_completion(None, refusal="No."), "photo_unsafe"),
        (build_analysis(status="no_objects", title="", objects=[]), "photo_no_objects"),
        (build_analysis(objects=[]), "photo_no_objects"),
    ],
)
async def test_refused_photo_is_not_stored(
    client, learner, model, session, settings, answer, expected_code
):
    model.queue_answers(ANALYSIS, answer)

    response = await upload_photo(client, learner)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert (await session.exec(select(Photo))).all() == []
    assert list(settings.media_directory.rglob("*")) == []


@pytest.mark.parametrize(
    ("data", "expected_status"),
    [(bytes(6_000_000), 413), (bytes(MAX_UPLOAD_BYTES + 1), 413), (b"hello", 422)],
    ids=["6 MB", "one byte too many", "text"],
)
async def test_bad_file_uses_neither_the_model_nor_the_quota(
    client, learner, model, data, expected_status
):
    response = await upload_photo(client, learner, data)

    assert response.status_code == expected_status
    assert model.count_requests(ANALYSIS) == 0
    assert (await get_quota(client, learner))["remainingLessonCount"] == 1


async def test_upload_is_refused_once_the_quota_is_used(client, learner, model):
    await generate_lesson(client, learner)

    response = await upload_photo(client, learner, build_jpeg("blue"))

    assert response.status_code == 402
    assert model.count_requests(ANALYSIS) == 1


async def test_repeated_upload_makes_one_analysis(client, learner, model):
    first, second = await upload_photo(client, learner), await upload_photo(client, learner)

    assert first.json() == second.json()
    assert model.count_requests(ANALYSIS) == 1


async def test_concurrent_uploads_make_one_analysis(client, learner, model):
    photo_ids = await asyncio.gather(*(upload_photo_id(client, learner) for _ in range(5)))

    assert len(set(photo_ids)) == 1
    assert model.count_requests(ANALYSIS) == 1


async def test_upload_can_be_retried_after_a_model_failure(client, learner, model):
    model.fail_next_call(ANALYSIS)

    responses = [await upload_photo(client, learner), await upload_photo(client, learner)]

    assert [response.status_code for response in responses] == [502, 200]


async def test_expired_claim_of_a_dead_worker_is_taken_over(client, learner, session):
    await upload_photo(client, learner)
    upload_hash = (await session.exec(select(Photo.upload_hash))).one()
    expires_at = get_current_time() - timedelta(seconds=1)
    session.add(WorkClaim(key=upload_hash, token=uuid4(), expires_at=expires_at))
    await session.commit()

    assert (await upload_photo(client, learner)).status_code == 200


async def test_no_connection_is_held_during_the_analysis(client, learner, model, context):
    gate = model.hold_requests(ANALYSIS)
    upload = asyncio.create_task(upload_photo(client, learner))
    await gate.wait_for_requests()

    connection_count = context.engine.pool.checkedout()
    gate.open()
    await upload

    assert connection_count == 0


async def test_two_learners_never_share_a_snap(client, learner, premium_learner):
    photo_id = await upload_photo_id(client, learner)

    response = await client.get(f"/photos/{photo_id}", headers=premium_learner.headers)

    assert response.status_code == 404
    assert await upload_photo_id(client, premium_learner) != photo_id


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (1280, 960)), ("thumbnail", (480, 360))]
)
async def test_owner_reads_the_photo(client, learner, size, expected_size):
    photo = (await upload_photo(client, learner, build_jpeg(size=(1600, 1200)))).json()

    response = await client.get(f"/photos/{photo['id']}?size={size}", headers=learner.headers)

    assert Image.open(io.BytesIO(response.content)).size == expected_size
    assert response.headers["Cache-Control"].startswith("private")


@pytest.mark.parametrize(
    ("kind", "day_offset", "expected_status"),
    [(PhotoKind.TOPIC, 1, 200), (PhotoKind.DAILY, 0, 200), (PhotoKind.DAILY, 1, 404)],
)
async def test_shared_photo_is_readable_unless_its_date_is_ahead(
    client, create_learner, session, settings, kind, day_offset, expected_status
):
    learner = await create_learner(timezone="Pacific/Kiritimati")
    photo = await store_photo(
        session,
        settings.media_directory,
        normalize_image(build_jpeg()),
        kind=kind,
        available_on=learner.user.local_date + timedelta(days=day_offset),
    )
    await session.commit()

    response = await client.get(f"/photos/{photo.id}", headers=learner.headers)

    assert response.status_code == expected_status
