import asyncio
from datetime import datetime, timedelta
from typing import Annotated

import typer

from ojeada.accounts.service import find_user_by_email
from ojeada.billing import service
from ojeada.clock import get_current_time
from ojeada.database import open_standalone_session
from ojeada.settings import DatabaseSettings, load_settings

commands = typer.Typer()


async def grant_premium_by_email(email: str, expires_at: datetime) -> datetime:
    async with open_standalone_session(load_settings(DatabaseSettings).database_url) as session:
        user = await find_user_by_email(session, email)
        if user is None:
            raise typer.BadParameter(f"No account has the email {email}.", param_hint="EMAIL")
        entitlement = await service.grant_premium(session, user, "operator", expires_at)
        await session.commit()
    return entitlement.expires_at


@commands.command()
def grant_premium(
    email: str,
    days: Annotated[int, typer.Option(min=1, max=36500, help="Duration, counted from now.")] = 30,
) -> None:
    """Give the learner with EMAIL premium. An entitlement that lasts longer is kept."""
    email = email.strip().lower()
    expires_at = asyncio.run(
        grant_premium_by_email(email, get_current_time() + timedelta(days=days))
    )
    typer.echo(f"{email} is premium until {expires_at:%Y-%m-%d %H:%M} UTC.")
