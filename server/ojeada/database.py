from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.settings import SERVER_DIRECTORY

SessionFactory = async_sessionmaker[AsyncSession]


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as sslmode apply.
        async_creator=partial(asyncpg.connect, database_url),
        pool_size=10,
        max_overflow=10,
        # Replaces connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Keeps learners' text out of logged exceptions.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Provide a session to a command-line command that needs only the database."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine)() as session:
            yield session
    finally:
        await engine.dispose()


def migrate_database(database_url: str) -> None:
    """Apply pending migrations. Runs its own event loop, so call it from synchronous code."""
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")
