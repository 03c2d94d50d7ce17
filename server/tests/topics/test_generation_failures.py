import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import update

from ojeada.clock import get_current_time
from ojeada.topics.jobs import resume_interrupted_topics
from ojeada.topics.models import Topic, TopicStatus
from tests.pipeline.api import get_json, post_with_id, upload_photo_id
from tests.topics.api import generate_topic, get_topic, post_topic
from tests.topics.outputs import build_words

WORDS = "TopicWordsOutput"
STORIES = "TopicStoriesOutput"


@pytest.fixture
def insert_generating_topic(session, premium_learner):
    """Inserts the row that a killed worker leaves behind, and returns its id."""

    async def insert(age=timedelta(minutes=5), **columns):
        topic = Topic(
            id=uuid4(),
            owner_id=premium_learner.id,
            title="Cooking at home",
            status=TopicStatus.GENERATING,
            generation_started_at=get_current_time() - age,
            **columns,
        )
        session.add(topic)
        await session.commit()
        return topic.id

    return insert


async def post_retry(client, learner, topic_id):
    return await client.post(f"/topics/{topic_id}/retry", headers=learner.headers)


async def test_model_error_fails_the_topic_with_a_message(client, premium_learner, model):
    model.fail_next_call(STORIES)

    topic = await generate_topic(client, premium_learner)

    assert (topic["status"], topic["content"]) == ("failed", None)
    assert "try again" in topic["failureMessage"]


async def test_unanswered_call_fails_the_topic_at_the_deadline(
    client, premium_learner, model, settings, monkeypatch
):
    monkeypatch.setattr(settings, "llm_timeout_seconds", 0.05)
    model.hold_requests(STORIES)

    topic = await generate_topic(client, premium_learner)

    assert "too long" in topic["failureMessage"]


async def test_only_the_invalid_part_is_generated_again(client, premium_learner, model):
    model.queue_answers(WORDS, build_words(["olla"]))

    topic = await generate_topic(client, premium_learner)

    assert topic["status"] == "ready"
    assert (model.count_requests(WORDS), model.count_requests(STORIES)) == (2, 1)


async def test_retry_generates_a_failed_topic(client, premium_learner, model):
    model.fail_next_call(STORIES)
    topic_id = (await generate_topic(client, premium_learner))["id"]

    await post_retry(client, premium_learner, topic_id)

    topic = await get_topic(client, premium_learner, topic_id)
    assert (topic["status"], topic["failureMessage"]) == ("ready", None)


async def test_retry_leaves_a_ready_topic_unchanged(client, premium_learner, model):
    topic = await generate_topic(client, premium_learner)

    response = await post_retry(client, premium_learner, topic["id"])

    assert response.json()["status"] == "ready"
    assert model.count_requests(WORDS) == 1


async def test_lesson_needs_a_ready_topic(client, premium_learner, insert_generating_topic):
    topic_id = str(await insert_generating_topic())
    photo_id = await upload_photo_id(client, premium_learner)

    response = await post_with_id(
        client, premium_learner, "/lessons", topicId=topic_id, photoId=photo_id
    )

    assert response.json()["code"] == "topic_not_ready"


async def test_job_does_not_restore_a_deleted_topic(client, premium_learner, model):
    topic_id = str(uuid4())
    gate = model.hold_requests(WORDS)
    request = asyncio.create_task(post_topic(client, premium_learner, id=topic_id))
    await gate.wait_for_requests()

    await client.delete(f"/topics/{topic_id}", headers=premium_learner.headers)
    gate.open()
    await request

    assert await get_json(client, premium_learner, "/topics") == []


async def test_superseded_job_does_not_write_its_result(client, session, premium_learner, model):
    gate = model.hold_requests(WORDS)
    request = asyncio.create_task(generate_topic(client, premium_learner))
    await gate.wait_for_requests()

    await session.exec(update(Topic).values(generation_started_at=get_current_time()))
    await session.commit()
    gate.open()

    assert (await request)["status"] == "generating"


async def test_concurrent_sweeps_resume_an_interrupted_topic_once(
    client, context, premium_learner, model, insert_generating_topic
):
    topic_id = await insert_generating_topic()

    await asyncio.gather(*(resume_interrupted_topics(context) for _ in range(3)))

    assert (await get_topic(client, premium_learner, topic_id))["status"] == "ready"
    assert model.count_requests(WORDS) == 1


async def test_sweep_fails_a_topic_that_was_interrupted_twice(
    client, context, premium_learner, insert_generating_topic
):
    topic_id = await insert_generating_topic(was_resumed=True)

    await resume_interrupted_topics(context)

    assert (await get_topic(client, premium_learner, topic_id))["status"] == "failed"


async def test_sweep_skips_a_topic_within_its_deadline(context, model, insert_generating_topic):
    await insert_generating_topic(age=timedelta(seconds=10))

    await resume_interrupted_topics(context)

    assert model.count_requests(WORDS) == 0
