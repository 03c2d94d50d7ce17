import json
from pathlib import Path

import typer

from ojeada.admin.cli import commands as admin_commands
from ojeada.application import create_routed_app
from ojeada.billing.cli import commands as billing_commands
from ojeada.database import migrate_database
from ojeada.lessons.cli import commands as lesson_commands
from ojeada.settings import DatabaseSettings, load_settings

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
commands.add_typer(admin_commands)
commands.add_typer(billing_commands)
commands.add_typer(lesson_commands)


@commands.command()
def migrate() -> None:
    """Apply pending database migrations."""
    migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@commands.command()
def export_openapi(path: Path) -> None:
    """Write the OpenAPI document to PATH."""
    document = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    path.write_text(document + "\n", encoding="utf-8")
