import base64
import logging

import pytest

from dev.sample_api.resources import PRIVATE_WORD


@pytest.mark.parametrize("mode", ["error", "invalid_json"])
async def test_logs_of_failing_requests_hold_no_secret_or_learner_data(
    client, resources, sample_requests, fake_model, caplog, mode
):
    caplog.set_level(logging.DEBUG, logger="ojeada")
    fake_model.switches.mode = mode
    learner = resources.learner

    for request in sample_requests:
        await request.send(client, learner)

    photo_prefix = base64.b64encode(resources.jpeg[:3]).decode()
    private_texts = [learner.token, learner.password, learner.email, photo_prefix, PRIVATE_WORD]
    assert "attempt 2 failed" in caplog.text
    assert [text for text in private_texts if text in caplog.text] == []
