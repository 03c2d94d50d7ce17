from dataclasses import replace

import pytest
from PIL import Image

from dev.sample_api.request import build_upload
from dev.sample_api.resources import LEARNER_TEXT
from ojeada.accounts.models import Tier
from ojeada.quotas.budgets import MODEL_CALL_BUDGETS, spend_model_calls
from tests.pipeline.api import encode_image

MEGABYTE = 1024 * 1024


async def test_chunked_upload_is_read_only_up_to_the_limit(client, learner):
    chunks = iter([bytes(MEGABYTE)] * 100)

    async def stream_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        for chunk in chunks:
            yield chunk

    headers = learner.headers | {"Content-Type": "multipart/form-data; boundary=x"}
    response = await client.post("/photos", content=stream_body(), headers=headers)

    assert "Content-Length" not in response.request.headers
    assert response.status_code == 413
    assert len(list(chunks)) == 94


async def test_small_file_that_decodes_to_a_huge_image_is_refused(client, learner):
    png = encode_image(Image.new("1", (8000, 8000)), "PNG")

    response = await build_upload(png).send(client, learner)

    assert len(png) < 20_000
    assert (response.status_code, response.json()["code"]) == (413, "photo_too_many_pixels")


async def test_every_json_body_over_256_kb_is_refused(client, resources, sample_requests):
    padding = {"padding": "a" * 256 * 1024}
    requests = [replace(item, body=item.body | padding) for item in sample_requests if item.body]

    responses = [await request.send(client, resources.learner) for request in requests]

    assert {response.status_code for response in responses} == {413}


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 200), (1001, 422)])
async def test_learner_text_is_limited_to_1000_characters(
    client, resources, sample_requests, length, expected_status
):
    requests = [
        replace(request, body=request.body | {"text": "ñ" * length})
        for request in sample_requests
        if request.body.get("text") == LEARNER_TEXT
    ]

    responses = [await request.send(client, resources.learner) for request in requests]

    assert {response.status_code for response in responses} == {expected_status}


async def test_no_operation_calls_the_model_once_the_budget_is_spent(
    client, resources, sample_requests, session, fake_model
):
    remaining_count = (
        MODEL_CALL_BUDGETS[Tier.PREMIUM].attempt_limit - fake_model.call_counts.total()
    )
    await spend_model_calls(session, resources.learner.user, remaining_count)
    fake_model.call_counts.clear()

    refused_operations = {
        request.operation
        for request in sample_requests
        if (await request.send(client, resources.learner)).status_code == 429
    }

    assert fake_model.call_counts == {}
    assert refused_operations == {
        "POST /photos",
        "POST /lessons",
        "POST /lessons/{id}/turns",
        "POST /corrections",
        "POST /chat",
        "POST /dictionary/lookup",
        "POST /topics",
        "GET /audio",
    }
