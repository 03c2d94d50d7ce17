import asyncio
from typing import Annotated

import typer
from pydantic import ValidationError

from ojeada.accounts.schemas import SignUpRequest
from ojeada.admin import operators
from ojeada.database import open_standalone_session
from ojeada.settings import DatabaseSettings, load_settings

commands = typer.Typer()


async def store_operator(credentials: SignUpRequest) -> None:
    async with open_standalone_session(load_settings(DatabaseSettings).database_url) as session:
        await operators.save_operator(session, credentials.email, credentials.password)
        await session.commit()


async def remove_operator(email: str) -> None:
    async with open_standalone_session(load_settings(DatabaseSettings).database_url) as session:
        if not await operators.delete_operator(session, email):
            raise typer.BadParameter(f"No operator has the email {email}.", param_hint="EMAIL")
        await session.commit()


@commands.command()
def create_operator(
    email: str,
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create an operator of /admin, or replace an operator's password and sign them out."""
    try:
        credentials = SignUpRequest(email=email, password=password)
    except ValidationError as error:
        detail = error.errors()[0]
        message = detail["msg"].removeprefix("Value error, ")
        raise typer.BadParameter(message, param_hint=str(detail["loc"][0])) from None
    asyncio.run(store_operator(credentials))
    typer.echo(f"{credentials.email} can sign in at /admin.")


@commands.command()
def delete_operator(email: str) -> None:
    """Delete an operator and sign them out. Their photos stay published."""
    email = email.strip().lower()
    asyncio.run(remove_operator(email))
    typer.echo(f"Deleted the operator {email}.")
