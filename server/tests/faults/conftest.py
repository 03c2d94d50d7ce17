from functools import partial

import pytest

from dev.fake_model.photo_matching import PHOTO_DIRECTORY
from dev.sample_api.catalog import build_sample_requests
from dev.sample_api.resources import create_sample_resources
from ojeada.daily_photos.drafts import Draft, DraftObject, validate_draft
from ojeada.daily_photos.publishing import publish_photo, store_upload

JPEG = (PHOTO_DIRECTORY / "cafe-espresso.jpg").read_bytes()


@pytest.fixture
async def create_resources(context, client, session, settings):
    """Publishes a Photo of the Day, and enables the fake model's speech service."""
    settings.speech_base_url = settings.llm_base_url
    cup = DraftObject("la taza", "cup", [(0.4, 0.4), (0.5, 0.4), (0.5, 0.5)])
    photo = await store_upload(session, settings.media_directory, JPEG)
    await publish_photo(session, photo, validate_draft(Draft("2020-01-01", "Un café", [cup])))
    await session.commit()
    return partial(create_sample_resources, context, client, JPEG)


@pytest.fixture
async def resources(create_resources):
    return await create_resources()


@pytest.fixture
def sample_requests(resources):
    return build_sample_requests(resources)
