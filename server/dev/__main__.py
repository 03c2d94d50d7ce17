"""Development entry point: `python -m dev`."""

import asyncio
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from dev.application import create_dev_app
from dev.databases import create_temporary_database, ensure_database, get_database_name
from dev.fake_mail import FileMailSender
from dev.fake_model.application import FakeModel
from dev.fake_model.switches import NATURAL_SWITCHES
from dev.seed.accounts import seed_accounts
from dev.seed.daily_photos import seed_daily_photos
from dev.settings import FAKE_MODEL_BASE_URL, DevSettings, load_dev_settings
from ojeada.application import run_lifespan
from ojeada.database import migrate_database
from ojeada.logs import configure_logging
from ojeada.settings import SERVER_DIRECTORY, DatabaseSettings, load_settings

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def exit_with_cleanup(*_: object) -> None:
    """Exit through the context managers. npm repeats the signal, which must not interrupt them."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def print_addresses(settings: DevSettings, mail_path: Path) -> None:
    tutor = (
        "sample answers. Set LLM_BASE_URL, LLM_API_KEY and LLM_MODEL to connect a real model."
        if settings.llm_base_url == FAKE_MODEL_BASE_URL
        else f"{settings.llm_model}, from LLM_BASE_URL, LLM_API_KEY and LLM_MODEL"
    )
    typer.echo(f"API:   http://localhost:{settings.port}")
    typer.echo(f"Admin: http://localhost:{settings.port}/admin (logins: dev/accounts.json)")
    typer.echo(f"Mail:  {mail_path}")
    typer.echo(f"Tutor: {tutor}")


async def seed_and_serve(app: FastAPI, port: int) -> None:
    # Listens on every interface, so that a phone on the same network can connect.
    config = uvicorn.Config(
        app, "0.0.0.0", port, lifespan="off", access_log=False, timeout_graceful_shutdown=2
    )
    async with run_lifespan(app):
        await seed_accounts(app.state.context)
        await seed_daily_photos(app.state.context)
        await uvicorn.Server(config).serve()


def run_server(database_url: str, data_directory: Path) -> None:
    settings = load_dev_settings(database_url, data_directory)
    migrate_database(database_url)
    mail_sender = FileMailSender(data_directory / "mail.jsonl")
    print_addresses(settings, mail_sender.path)
    fake_model = FakeModel(NATURAL_SWITCHES)
    asyncio.run(seed_and_serve(create_dev_app(settings, fake_model, mail_sender), settings.port))


def main(
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database and media directory, and remove them on exit.")
    ] = False,
) -> None:
    """Create, migrate and seed the database, then serve the API with fake services."""
    configure_logging()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_with_cleanup)
    database_url = load_settings(DatabaseSettings).database_url
    if temporary_database:
        with create_temporary_database(database_url) as url, TemporaryDirectory() as directory:
            run_server(url, Path(directory))
    else:
        ensure_database(database_url)
        run_server(database_url, SERVER_DIRECTORY / ".data" / get_database_name(database_url))


typer.run(main)
