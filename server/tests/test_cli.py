import asyncio
import json

import pytest
from typer.testing import CliRunner

from ojeada.admin.operators import find_operator, start_operator_session
from ojeada.cli import commands


@pytest.fixture
def run_command(app, database_url):
    async def run(*arguments, **options):
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(
            CliRunner().invoke, commands, arguments, env=environment, **options
        )

    return run


async def test_grant_premium_upgrades_the_learner(run_command, client, learner):
    await run_command("grant-premium", learner.email.upper(), "--days", "7")

    me = (await client.get("/me", headers=learner.headers)).json()
    assert me["entitlement"]["tier"] == "premium"


@pytest.mark.parametrize("command", ["grant-premium", "delete-operator"])
async def test_unknown_email_is_named(run_command, command):
    result = await run_command(command, "nobody@example.com")

    assert result.exit_code == 2
    assert "nobody@example.com" in result.output


async def test_created_operator_can_sign_in(run_command, session):
    await run_command("create-operator", "Eva@Example.com", input="long-password\n" * 2)

    assert await start_operator_session(session, "eva@example.com", "long-password")


async def test_short_operator_password_is_refused(run_command, session):
    result = await run_command("create-operator", "eva@example.com", "--password", "short")

    assert result.exit_code == 2
    assert await find_operator(session, "eva@example.com") is None


async def test_delete_operator_removes_them(run_command, session):
    await run_command("create-operator", "eva@example.com", "--password", "long-password")

    result = await run_command("delete-operator", "eva@example.com")

    assert result.exit_code == 0
    assert await find_operator(session, "eva@example.com") is None


async def test_migrate_succeeds_on_a_current_database(run_command):
    assert (await run_command("migrate")).exit_code == 0


async def test_exported_openapi_has_no_admin_or_dev_path(run_command, tmp_path):
    output_path = tmp_path / "openapi.json"

    await run_command("export-openapi", str(output_path))

    paths = json.loads(output_path.read_text(encoding="utf-8"))["paths"]
    assert paths["/me"]["get"]["operationId"] == "get_me"
    assert not [path for path in paths if path.startswith(("/admin", "/dev"))]
