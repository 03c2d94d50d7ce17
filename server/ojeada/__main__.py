import asyncpg
from sqlalchemy.exc import DBAPIError

from ojeada.cli import commands

try:
    commands(prog_name="python -m ojeada")
except (OSError, asyncpg.PostgresError, DBAPIError) as error:
    raise SystemExit(
        f"{str(error).splitlines()[0]}. Check that PostgreSQL is running, that DATABASE_URL "
        "names an existing database, and that `migrate` has run."
    ) from None
