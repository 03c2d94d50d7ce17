"""Creates and drops databases on the server that DATABASE_URL names."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg

TEMPORARY_DATABASE_PREFIX = "ojeada_test_"


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, database_name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{database_name}" + (f"?{url.query}" if url.query else "")


def quote_database_name(database_url: str) -> str:
    return '"{}"'.format(get_database_name(database_url).replace('"', '""'))


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        statement = f"CREATE DATABASE {quote_database_name(database_url)}"
        await execute_on_server(database_url, f"{statement} TEMPLATE template0 ENCODING 'UTF8'")


def ensure_database(database_url: str) -> None:
    """Create the database if it is missing, or exit with one line that says what to check."""
    try:
        asyncio.run(create_database_if_missing(database_url))
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot open the database ({error}). Start PostgreSQL, and check that DATABASE_URL "
            "names a role that can create databases."
        ) from None


def require_temporary_database(database_url: str) -> None:
    database_name = get_database_name(database_url)
    if not database_name.startswith(TEMPORARY_DATABASE_PREFIX):
        raise ValueError(f"Refusing to erase {database_name!r}: it is not a temporary database.")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of `server_url`, and drop it afterwards."""
    database_url = replace_database_name(server_url, TEMPORARY_DATABASE_PREFIX + uuid4().hex[:12])
    ensure_database(database_url)
    try:
        yield database_url
    finally:
        statement = f"DROP DATABASE {quote_database_name(database_url)} WITH (FORCE)"
        asyncio.run(execute_on_server(database_url, statement))
