import asyncio

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import ojeada.application  # noqa: F401  Registers every domain's tables on SQLModel.metadata.
from ojeada.database import create_database_engine
from ojeada.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(
    connect_and_run_migrations(
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
)
