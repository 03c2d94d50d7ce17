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


async def test_frequent_operations_make_at_most_three_queries(resources, count_queries):
    query_counts = dict(await count_queries(resources))

    frequent_operations = ["GET /me", "GET /lessons/{id}", "PUT /words/{id}/schedule"]
    assert max(query_counts[operation] for operation in frequent_operations) <= 3
