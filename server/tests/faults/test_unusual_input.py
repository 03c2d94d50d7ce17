"""Each parameter and body field of each operation is replaced with each unusual value."""

from dataclasses import replace

import pytest

from dev.sample_api.catalog import build_sample_requests
from dev.sample_api.request import create_id

UNUSUAL_VALUES = {
    "NUL": "ga\x00to",
    "emoji": "👩‍👩‍👧 mi familia 🏳️‍🌈",
    "lone surrogate": "gato \ud83d",
    "empty": "",
    "invisible": " \u200b\u202e\r\n",
    "markup": "{{ 7*7 }} %s '; </script> \\",
    "long": "ñ" * 4000,
    "huge integer": 10**30,
    "integer above int32": 2**31,
    "negative": -1,
    "NaN": float("nan"),
    "infinity": float("inf"),
    "null": None,
    "object": {"a": ["\x00"]},
    "unknown id": create_id(),
    "unknown time zone": "Europe/../Atlantis",
    "time without offset": "2026-03-29T02:30:00",
    "earliest time": "0001-01-01T00:00:00+23:59",
    "latest time": "9999-12-31T23:59:59-23:59",
}


def generate_replacements(value, replacement):
    """Yield one copy of the dict or list `value` per nested item, with that item replaced."""
    if isinstance(value, dict):
        for key, item in value.items():
            for new_item in (replacement, *generate_replacements(item, replacement)):
                yield value | {key: new_item}
    elif isinstance(value, list):
        yield [replacement, *value[1:]]


def generate_variants(request, value):
    for part in ("path", "query", "body"):
        for changed_part in generate_replacements(getattr(request, part), value):
            yield replace(request, **{part: changed_part})


@pytest.mark.parametrize("value", UNUSUAL_VALUES.values(), ids=UNUSUAL_VALUES)
async def test_unusual_value_never_causes_a_server_error(client, resources, value):
    server_errors = []
    for request in build_sample_requests(resources):
        for variant in generate_variants(request, value):
            response = await variant.send(client, resources.learner)
            if response.is_server_error:
                server_errors.append((variant, response.text))

    assert server_errors == []
