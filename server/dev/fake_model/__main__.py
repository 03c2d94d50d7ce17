"""Runs the fake model as its own process: `python -m dev.fake_model`."""

import typer
import uvicorn

from dev.fake_model.application import FakeModel
from dev.fake_model.switches import Switches


def main(
    port: int = 8001, first_token_delay_seconds: float = 0, tokens_per_second: float | None = None
) -> None:
    """Serve the fake model for LLM_BASE_URL=http://127.0.0.1:PORT/v1, with /dev/model beside it."""
    switches = Switches(
        first_token_delay_seconds=first_token_delay_seconds, tokens_per_second=tokens_per_second
    )
    application = FakeModel(switches).application
    uvicorn.run(application, port=port, access_log=False, timeout_graceful_shutdown=2)


typer.run(main)
