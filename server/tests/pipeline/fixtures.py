"""Fixtures that connect the app to a ScriptedModel. A conftest.py imports them by name."""

from dataclasses import replace

import pytest

from tests.pipeline.scripted_model import ScriptedModel


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
async def context(app, model):
    original = app.state.context
    services = replace(original.services, http_client=model.create_http_client())
    app.state.context = replace(original, services=services)
    yield app.state.context
    await original.services.http_client.aclose()
