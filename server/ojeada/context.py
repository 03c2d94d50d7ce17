"""The process-wide resources that routes, background tasks and scheduled jobs share."""

from collections.abc import AsyncIterator, Mapping
from dataclasses import dataclass
from typing import Annotated

import httpx
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.billing.receipts import ReceiptVerifier, RejectingReceiptVerifier
from ojeada.database import SessionFactory, create_database_engine, create_session_factory
from ojeada.mail import MailSender, SmtpMailSender
from ojeada.settings import Settings


@dataclass(frozen=True)
class Services:
    """The server's outside dependencies. `http_client` calls the model and the speech service."""

    receipt_verifier: ReceiptVerifier
    mail_sender: MailSender
    http_client: httpx.AsyncClient


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    engine: AsyncEngine
    session_factory: SessionFactory

    async def close(self) -> None:
        await self.services.http_client.aclose()
        await self.engine.dispose()


def create_http_client(
    mounts: Mapping[str, httpx.AsyncBaseTransport] | None = None,
) -> httpx.AsyncClient:
    # Each caller sets one deadline with asyncio.timeout, and must not spend it in a pool queue.
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=20)
    return httpx.AsyncClient(timeout=None, limits=limits, mounts=mounts)


def create_production_services(settings: Settings) -> Services:
    return Services(
        receipt_verifier=RejectingReceiptVerifier(),
        mail_sender=SmtpMailSender(settings),
        http_client=create_http_client(),
    )


def create_context(settings: Settings, services: Services) -> AppContext:
    engine = create_database_engine(settings.database_url)
    return AppContext(settings, services, engine, create_session_factory(engine))


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session


# Uncommitted work is rolled back when the route returns, before background tasks start.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
