from typing import Literal

import asyncpg
from fastapi import APIRouter
from sqlalchemy.exc import DBAPIError
from sqlmodel import literal, select

from ojeada.context import DatabaseSession
from ojeada.errors import ApiError
from ojeada.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = "Ojeada is unavailable right now. Please try again in a moment."


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    try:
        await session.exec(select(literal(1)))
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        raise DatabaseUnavailableError from error
    return Health(status="ok")
