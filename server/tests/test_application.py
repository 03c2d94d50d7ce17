import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import text

from dev.databases import execute_on_server, get_database_name, require_temporary_database
from ojeada.scheduler import IntervalJob, create_scheduler

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_has_the_common_error_shape(client):
    response = await client.get("/missing")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_does_not_echo_the_input(client):
    body = {"email": "ana@example.com", "password": "secret"}

    response = await client.post("/auth/account", json=body)

    assert response.json().keys() == {"code", "message"}
    assert "secret" not in response.text


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff\xfe\xfd",
        rb'{"email": "ana@example.com", "password": "long enough\u0000"}',
        rb'{"email": "ana@example.com", "password": "long enough\ud800"}',
        rb'{"email": "ana\ud800@example.com", "password": "long enough"}',
    ],
)
async def test_malformed_or_unstorable_body_is_invalid_input(client, body):
    response = await client.post("/auth/account", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_json_body_over_256_kb_is_refused(client):
    response = await client.post("/auth/session", json={"email": "a" * 256 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_chunked_body_is_read_only_up_to_the_limit(client):
    chunks = iter([b" " * 64 * 1024] * 100)

    async def stream_body():
        for chunk in chunks:
            yield chunk

    response = await client.post("/auth/session", content=stream_body(), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert len(list(chunks)) == 95


async def test_unexpected_error_has_the_common_shape_and_no_detail(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://testserver/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text


async def close_database_connections(database_url):
    await execute_on_server(
        database_url,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        f"WHERE datname = '{get_database_name(database_url)}'",
    )


async def test_pool_recovers_after_postgresql_closes_its_connections(client, database_url):
    await client.get("/health")

    await close_database_connections(database_url)

    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_answers_the_head_requests_of_uptime_monitors(client):
    assert (await client.head("/health")).status_code == 200


async def test_health_is_503_while_the_database_refuses_connections(client, database_url):
    alter_database = f"ALTER DATABASE {get_database_name(database_url)} ALLOW_CONNECTIONS"
    await execute_on_server(database_url, f"{alter_database} false")
    try:
        await close_database_connections(database_url)
        response = await client.get("/health")
    finally:
        await execute_on_server(database_url, f"{alter_database} true")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_every_foreign_key_has_an_index(session):
    """Without one, each cascading delete scans the referencing table."""
    unindexed_keys = await session.exec(
        text("""
            SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS (
                SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1]
            )
        """)
    )

    assert unindexed_keys.scalars().all() == []


async def test_scheduler_runs_a_job_at_start_up(context):
    received_contexts = asyncio.Queue()
    scheduler = create_scheduler(context, [IntervalJob(received_contexts.put, timedelta(days=1))])

    scheduler.start()
    received_context = await asyncio.wait_for(received_contexts.get(), timeout=30)
    scheduler.shutdown()

    assert received_context is context


def test_fixtures_refuse_to_erase_a_database_that_is_not_temporary():
    with pytest.raises(ValueError, match="not a temporary database"):
        require_temporary_database("postgresql://localhost/ojeada")
