import asyncio
import json
from datetime import UTC, datetime

import httpx
import pytest
import time_machine

from ojeada.dictionary.tasks import TRANSLATION_TASK, TranslationInput, TranslationSource
from ojeada.llm.client import ModelClient
from ojeada.llm.errors import ModelError, ModelRefusalError, ModelTimeoutError
from ojeada.llm.retry_after import DEFAULT_RETRY_DELAY_SECONDS, parse_retry_after
from tests.pipeline.scripted_model import build_completion, build_server_error

TASK_NAME = TRANSLATION_TASK.name
DOCUMENT = TranslationInput(
    native_language="fr", sources=[TranslationSource(english="cup", spanish="la taza")]
)
VALID_JSON = json.dumps({"translations": ["tasse"]})

RETRYABLE_FAULTS = {
    "429": lambda: httpx.Response(429, json={"error": "slow down"}, headers={"Retry-After": "0"}),
    "500": build_server_error,
    "connection error": lambda: httpx.ConnectError("refused"),
    "null content": lambda: build_completion(None),
    "prose": lambda: build_completion("Sure! Here you are."),
    "truncated JSON": lambda: build_completion(VALID_JSON[:-4]),
    "token limit": lambda: build_completion(VALID_JSON, finish_reason="length"),
    "wrong shape": lambda: build_completion('{"translations": "tasse"}'),
    "failed validator": lambda: build_completion('{"translations": []}'),
    "lone surrogate": lambda: build_completion('{"translations": ["\\ud83d"]}'),
    "no choices": lambda: httpx.Response(200, json={"choices": []}),
    "HTML body": lambda: httpx.Response(200, text="<html></html>"),
}


@pytest.fixture
def generate(settings, model):
    async def generate_translations():
        async with model.create_http_client() as http_client:
            output = await ModelClient(settings, http_client).generate(TRANSLATION_TASK, DOCUMENT)
            return output.translations

    return generate_translations


async def test_request_sends_the_schema_in_both_the_format_and_the_prompt(generate, model):
    await generate()

    [request] = model.requests[TASK_NAME]
    json_schema = request["response_format"]["json_schema"]
    assert json_schema["strict"] is True
    assert json.dumps(json_schema["schema"], separators=(",", ":")) in model.get_last_prompt(
        TASK_NAME
    )
    assert set(request) == {"model", "messages", "response_format", "max_completion_tokens"}


@pytest.mark.parametrize("build_fault", RETRYABLE_FAULTS.values(), ids=RETRYABLE_FAULTS)
async def test_one_fault_is_retried(generate, model, build_fault):
    model.queue_answers(TASK_NAME, build_fault())

    assert await generate() == ["fr:cup"]


@pytest.mark.parametrize("build_fault", RETRYABLE_FAULTS.values(), ids=RETRYABLE_FAULTS)
async def test_second_fault_fails_the_call(generate, model, build_fault):
    model.queue_answers(TASK_NAME, build_fault(), build_fault())

    with pytest.raises(ModelError):
        await generate()
    assert model.count_requests(TASK_NAME) == 2


@pytest.mark.parametrize(
    "response",
    [httpx.Response(401), httpx.Response(429, headers={"Retry-After": "3600"})],
    ids=["wrong key", "long Retry-After"],
)
async def test_fault_that_a_retry_cannot_fix_fails_at_once(generate, model, response):
    model.queue_answers(TASK_NAME, response)

    with pytest.raises(ModelError):
        await generate()
    assert model.count_requests(TASK_NAME) == 1


@pytest.mark.parametrize(
    "response",
    [build_completion(None, refusal="No."), build_completion("", finish_reason="content_filter")],
    ids=["refusal", "content filter"],
)
async def test_refusal_is_not_retried(generate, model, response):
    model.queue_answers(TASK_NAME, response)

    with pytest.raises(ModelRefusalError):
        await generate()
    assert model.count_requests(TASK_NAME) == 1


@pytest.mark.parametrize(
    "content",
    [
        f"```json\n{VALID_JSON}\n```",
        f"Here it is:\n```\n{VALID_JSON}\n```\nEnjoy!",
        '{"translations": [" tas\\u0000se "], "note": "extra key"}',
        f"<think>A {{draft}} first.</think>{VALID_JSON}",
        '{"translations": ["tasse\n"]}',
        [{"type": "thinking"}, {"type": "text", "text": VALID_JSON}],
    ],
    ids=["code fence", "prose", "NUL and extra key", "reasoning", "raw line break", "parts"],
)
async def test_untidy_answer_is_accepted_without_a_retry(generate, model, content):
    model.queue_answers(TASK_NAME, build_completion(content))

    assert await generate() == ["tasse"]


async def test_retry_tells_the_model_why_its_answer_was_rejected(generate, model):
    model.queue_answers(TASK_NAME, {"translations": []})

    await generate()

    assert "translations must have exactly 1 items" in model.get_last_prompt(TASK_NAME)


async def test_silent_server_times_out(generate, model, settings):
    settings.llm_timeout_seconds = 0.05
    model.hold_requests(TASK_NAME)

    with pytest.raises(ModelTimeoutError):
        await generate()


async def test_endless_trickle_times_out(generate, model, settings):
    async def trickle_bytes():
        while True:
            yield b" "
            await asyncio.sleep(0.001)

    settings.llm_timeout_seconds = 0.05
    model.queue_answers(TASK_NAME, httpx.Response(200, content=trickle_bytes()))

    with pytest.raises(ModelTimeoutError):
        await generate()


async def test_log_names_the_fault_without_the_text(generate, model, caplog):
    model.queue_answers(TASK_NAME, {"translations": "mi diario secreto"})

    await generate()

    assert "translations: Input should be a valid array" in caplog.text
    assert "secreto" not in caplog.text


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [
        ("2", 2),
        ("-1", 0),
        ("Mon, 01 Mar 2027 12:00:07 GMT", 7),
        ("Mon, 01 Mar 2027 11:00:00 GMT", 0),
        ("soon", DEFAULT_RETRY_DELAY_SECONDS),
        (None, DEFAULT_RETRY_DELAY_SECONDS),
    ],
)
@time_machine.travel(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False)
def test_retry_after_is_parsed_in_every_form(header, expected_seconds):
    assert parse_retry_after(header) == expected_seconds
