import pytest
from sqlalchemy import event

from dev.sample_api.catalog import build_sample_requests
from dev.sample_api.history import add_history


@pytest.fixture
def count_queries(client, context):
    """Send every sample request, and return its operation with its number of SQL statements."""
    statements = []

    @event.listens_for(context.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    async def count(resources):
        query_counts = []
        for request in build_sample_requests(resources):
            statements.clear()
            await request.send(client, resources.learner)
            query_counts.append((request.operation, len(statements)))
        return query_counts

    return count


async def test_query_counts_do_not_grow_with_the_history(create_resources, count_queries, session):
    await count_queries(await create_resources())  # Fills the caches that learners share.
    short_history, long_history = await create_resources(), await create_resources()
    await add_history(session, long_history, lesson_count=25)

    assert await count_queries(long_history) == await count_queries(short_history)


async def test_frequent_operations_make_few_queries(resources, count_queries):
    query_counts = dict(await count_queries(resources))

    assert query_counts["GET /me"] == 2
    assert query_counts["GET /lessons/{id}"] == 3
    assert query_counts["PUT /words/{id}/schedule"] == 4
