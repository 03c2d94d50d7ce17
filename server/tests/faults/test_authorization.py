import pytest
from sqlmodel import SQLModel

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/account",
    "POST /auth/session",
    "POST /auth/password-reset",
    "POST /auth/password-reset-code",
}


@pytest.fixture
def private_requests(sample_requests):
    return [request for request in sample_requests if request.operation not in PUBLIC_OPERATIONS]


def list_private_ids(resources):
    return [
        resources.photo_id,
        resources.lesson_id,
        resources.word_id,
        resources.topic_id,
        resources.thread_id,
    ]


def contains_private_id(text, resources):
    return any(private_id in text for private_id in list_private_ids(resources))


async def dump_rows(context):
    async with context.engine.connect() as connection:
        return {
            f"{table.name}{row}"
            for table in SQLModel.metadata.sorted_tables
            for row in await connection.execute(table.select())
        }


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer invalid"}], ids=["no token", "invalid token"]
)
async def test_only_public_operations_answer_without_a_session(client, sample_requests, headers):
    answered_operations = {
        request.operation
        for request in sample_requests
        if (await client.send(request.build(client, headers))).status_code != 401
    }

    assert answered_operations == PUBLIC_OPERATIONS


async def test_another_learners_id_is_not_found(
    client, resources, private_requests, premium_learner
):
    statuses = {
        (request.operation, (await request.send(client, premium_learner)).status_code)
        for request in private_requests
        if contains_private_id(repr(request), resources)
    }

    # These three accept any id, so that a write queued offline can outlive its resource.
    assert {(operation, status) for operation, status in statuses if status != 404} == {
        ("PUT /words/{id}", 200),
        ("DELETE /words/{id}", 204),
        ("DELETE /topics/{topic_id}", 204),
    }


async def test_another_learner_reads_no_private_id(
    client, resources, private_requests, premium_learner
):
    bodies = [
        (await request.send(client, premium_learner)).text
        for request in private_requests
        if request.operation.startswith("GET")
    ]

    assert [body for body in bodies if contains_private_id(body, resources)] == []


async def test_another_learner_changes_no_existing_row(
    client, context, private_requests, create_learner
):
    existing_rows = await dump_rows(context)
    other_learner = await create_learner(tier="premium")

    for request in private_requests:
        await request.send(client, other_learner)

    assert existing_rows - await dump_rows(context) == set()
