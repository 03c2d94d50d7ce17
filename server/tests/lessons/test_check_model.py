import pytest

from ojeada.lessons.cli import check_photos
from ojeada.llm.client import ModelClient
from ojeada.teaching.learner import LearnerContext
from tests.pipeline.api import build_jpeg

LEARNER = LearnerContext(level="A2", native_language="en", variety="es-ES", goals=[], interests=[])


@pytest.fixture
def check_two_photos(settings, model, tmp_path):
    path = tmp_path / "desk.jpg"
    path.write_bytes(build_jpeg())
    client = ModelClient(settings, model.create_http_client())
    return lambda: check_photos(client, LEARNER, [path, path], "yo tiene un gato")


async def test_results_and_token_counts_are_printed(check_two_photos, capsys):
    assert await check_two_photos() == 0

    output = capsys.readouterr().out
    assert "3 call(s), 300 input and 30 output tokens" in output
    assert "Yo tengo un gato." in output


async def test_failure_is_counted_and_the_next_photo_still_runs(check_two_photos, model, capsys):
    model.fail_next_call("ReadingOutput")

    assert await check_two_photos() == 1
    assert "1 of 2 photos passed." in capsys.readouterr().out


async def test_error_body_of_the_model_server_is_printed(check_two_photos, model, capsys):
    model.fail_next_call("PhotoAnalysisOutput")

    await check_two_photos()

    assert "HTTP status 500: <html>Oops</html>" in capsys.readouterr().out
