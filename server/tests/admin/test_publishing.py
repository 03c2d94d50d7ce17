import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from PIL import ExifTags, Image

from ojeada.admin.jobs import delete_unpublished_uploads
from ojeada.clock import get_current_time
from ojeada.photos.images import normalize_image
from ojeada.photos.models import PhotoKind
from ojeada.photos.service import store_photo
from tests.pipeline.api import build_jpeg, encode_image, get_json

TRIANGLE = "[[0.1, 0.1], [0.9, 0.1], [0.5, 0.9]]"


def get_iso_date(day_offset=0):
    return (get_current_time().date() + timedelta(days=day_offset)).isoformat()


def build_fields(**overrides):
    fields = {"title": "Un café", "label_es": ["La Taza "], "label_en": ["Cup"]}
    return fields | {"date": get_iso_date(), "polygon": [TRIANGLE]} | overrides


async def submit_upload(operator, data):
    return await operator.submit("/admin/photos/new", files={"file": ("photo.jpg", data)})


async def upload_photo(operator, data=None):
    """Return the path of the photo's editor."""
    response = await submit_upload(operator, data or build_jpeg())
    return response.headers["Location"].partition("?")[0]


async def publish_photo(operator, path, **overrides):
    return await operator.submit(f"{path}/publish", **build_fields(**overrides))


async def get_image_status(client, learner, path):
    return (await client.get(path.removeprefix("/admin"), headers=learner.headers)).status_code


async def test_rotated_upload_is_published_upright(operator, client, learner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    path = await upload_photo(operator, encode_image(Image.new("RGB", (80, 40)), exif=exif))

    await publish_photo(operator, path)

    photo = (await get_json(client, learner, "/daily-photo"))["photo"]
    assert (photo["width"], photo["height"]) == (40, 80)


@pytest.mark.parametrize(
    ("data", "expected_status"),
    [(b"plain text", 422), (bytes(6_000_000), 413)],
    ids=["text", "6MB"],
)
async def test_unusable_upload_gets_an_error_page(operator, data, expected_status):
    response = await submit_upload(operator, data)

    assert response.status_code == expected_status
    assert response.headers["Content-Type"].startswith("text/html")


async def test_preview_normalizes_labels_and_publishes_nothing(operator, client, learner):
    path = await upload_photo(operator)

    response = await operator.submit(f"{path}/preview", **build_fields(label_es=["TAZA"]))

    assert ">la taza<" in response.text
    assert await get_json(client, learner, "/daily-photo") is None
    assert await get_image_status(client, learner, path) == 404


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"title": " "}, "Spanish title"),
        ({"date": "2026-02-30"}, "Choose the date"),
        ({"label_es": [], "label_en": [], "polygon": []}, "at least one object"),
        ({"label_es": ["puente"]}, "Add the article"),
        ({"label_en": [""]}, "Name this object in English"),
        ({"polygon": ["[[0, 0], [1, 1]]"]}, "too small to tap"),
        ({"polygon": ["[[0, 0], [2, 0], [0, 1]]"]}, "less than or equal to 1"),
        ({"label_es": ["taza", "plato"]}, "same length"),
        (
            {"label_es": ["taza", "La taza"], "label_en": ["cup"] * 2, "polygon": [TRIANGLE] * 2},
            "already has this name",
        ),
    ],
)
async def test_invalid_draft_is_refused_with_its_cause(operator, overrides, expected_message):
    response = await publish_photo(operator, await upload_photo(operator), **overrides)

    assert response.status_code == 422
    assert expected_message in response.text


async def test_validation_error_keeps_what_was_typed_and_drawn(operator):
    response = await publish_photo(operator, await upload_photo(operator), title="")

    for value in ("La Taza ", "Cup", TRIANGLE, get_iso_date()):
        assert f'value="{value}"' in response.text


async def test_markup_in_text_is_escaped_on_every_page(operator):
    path = await upload_photo(operator)
    fields = build_fields(title='"><b>café', label_en=['"><b>cup'])

    pages = [await operator.submit(f"{path}/preview", **fields)]
    await operator.submit(f"{path}/publish", **fields)
    pages += [await operator.client.get("/admin/"), await operator.client.get(path)]

    assert all("&lt;b&gt;café" in page.text and "<b>" not in page.text for page in pages)


async def test_concurrent_publications_for_one_date_keep_one(operator):
    paths = [await upload_photo(operator) for _ in range(3)]

    responses = await asyncio.gather(*(publish_photo(operator, path) for path in paths))

    assert sorted(response.status_code for response in responses) == [303, 422, 422]


async def test_editing_keeps_the_daily_photos_id(operator, client, learner):
    path = await upload_photo(operator)
    await publish_photo(operator, path)
    original = await get_json(client, learner, "/daily-photo")

    await publish_photo(operator, path, label_es=["vaso"])

    edited = await get_json(client, learner, "/daily-photo")
    assert (edited["id"], edited["objects"][0]["lemma"]) == (original["id"], "vaso")


async def test_moving_to_a_future_date_hides_the_image(operator, client, learner):
    path = await upload_photo(operator)
    await publish_photo(operator, path)

    await publish_photo(operator, path, date=get_iso_date(2))

    assert await get_image_status(client, learner, path) == 404


async def test_schedule_counts_the_dates_without_a_photo(operator):
    await publish_photo(operator, await upload_photo(operator), date=get_iso_date(3))

    page = await operator.client.get("/admin/")

    assert "13 of the next 14 days" in page.text


async def test_deletion_removes_the_files_and_keeps_saved_words(
    operator, client, learner, settings
):
    path = await upload_photo(operator)
    await publish_photo(operator, path)
    word = {"lemma": "taza", "partOfSpeech": "noun", "translation": "cup"}
    word |= {"photoId": path.rpartition("/")[2], "position": {"x": 0.5, "y": 0.5}}
    await client.put(f"/words/{uuid4()}", json=word, headers=learner.headers)

    await operator.submit(f"{path}/delete")

    [saved_word] = (await get_json(client, learner, "/words"))["items"]
    assert saved_word["photo"] is None
    assert await get_json(client, learner, "/daily-photo") is None
    assert list(settings.media_directory.rglob("*.jpg")) == []


async def test_operator_cannot_open_a_learners_snap(operator, session, settings, learner):
    image = normalize_image(build_jpeg())
    snap = await store_photo(
        session, settings.media_directory, image, kind=PhotoKind.SNAP, owner_id=learner.id
    )
    await session.commit()

    assert (await operator.client.get(f"/admin/photos/{snap.id}/image")).status_code == 404


async def test_sweep_removes_only_old_unpublished_uploads(operator, context):
    published_path, abandoned_path = await upload_photo(operator), await upload_photo(operator)
    await publish_photo(operator, published_path)

    with time_machine.travel(get_current_time() + timedelta(days=8)):
        recent_path = await upload_photo(operator)
        await delete_unpublished_uploads(context)
        statuses = [
            (await operator.client.get(f"{path}/image")).status_code
            for path in (published_path, abandoned_path, recent_path)
        ]

    assert statuses == [200, 404, 200]
