import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import update

from ojeada.accounts.models import Entitlement
from ojeada.clock import get_current_time
from tests.pipeline.api import generate_lesson, get_json, post_with_id, upload_photo_id
from tests.topics.api import generate_topic, get_topic, post_topic
from tests.topics.outputs import build_words

WORDS = "TopicWordsOutput"


async def expire_entitlements(session):
    yesterday = get_current_time() - timedelta(days=1)
    await session.exec(update(Entitlement).values(expires_at=yesterday))
    await session.commit()


async def test_created_topic_is_generating_and_then_ready(client, premium_learner):
    created = (await post_topic(client, premium_learner)).json()

    topic = await get_topic(client, premium_learner, created["id"])

    assert (created["status"], topic["status"]) == ("generating", "ready")
    assert topic["spanishTitle"] == "Cocinar en casa"
    assert [len(items) for items in topic["content"].values()] == [20, 8, 2]


async def test_custom_topics_are_listed_first_and_newest_first(client, premium_learner, topic_ids):
    await post_topic(client, premium_learner, "Older")
    await post_topic(client, premium_learner, "Newer")

    topics = await get_json(client, premium_learner, "/topics")

    assert [topic["title"] for topic in topics[:2]] == ["Newer", "Older"]


async def test_free_learner_cannot_create_a_topic(client, learner):
    assert (await post_topic(client, learner)).status_code == 402


@pytest.mark.parametrize(
    "body",
    [
        {"title": "ab"},
        {"title": "  ab \n "},
        {"title": "\u200b" * 3},
        {"title": "a" * 41},
        {"title": "ab\x00c"},
        {"title": 123},
        {"description": "a" * 301},
    ],
)
async def test_invalid_field_is_named_in_the_error(client, premium_learner, body):
    response = await post_topic(client, premium_learner, **body)

    assert response.status_code == 422
    assert response.json()["message"].startswith(next(iter(body)))


async def test_title_and_description_are_normalized(client, premium_learner):
    topic = await generate_topic(
        client, premium_learner, title=" Cafe\u0301 \n life ☕ ", description="  "
    )

    assert (topic["title"], topic["description"]) == ("Café life ☕", None)


async def test_learner_text_reaches_the_model_as_data_only(client, premium_learner, model):
    await post_topic(client, premium_learner, "{{ level }} zebra", description="giraffe")

    assert model.get_last_document(WORDS)["title"] == "{{ level }} zebra"
    assert "zebra" not in model.get_last_prompt(WORDS)
    assert "giraffe" not in model.get_last_prompt(WORDS)


async def test_custom_topic_stays_out_of_the_shared_translation_cache(
    client, create_learner, model
):
    learner = await create_learner(tier="premium", native_language="fr")

    topic = await generate_topic(client, learner)

    assert topic["language"] == "fr"
    assert model.count_requests("TranslationOutput") == 0


async def test_duplicate_words_are_removed(client, premium_learner, model):
    model.queue_answers(WORDS, build_words([*"abcdefgh", "a", "B"]))

    topic = await generate_topic(client, premium_learner)

    assert len(topic["content"]["words"]) == 8


async def test_invalid_word_is_dropped_without_a_retry(client, premium_learner, model):
    model.queue_answers(WORDS, build_words([*"abcdefgh", " "]))

    topic = await generate_topic(client, premium_learner)

    assert (len(topic["content"]["words"]), model.count_requests(WORDS)) == (8, 1)


async def test_concurrent_requests_with_one_id_generate_once(client, premium_learner, model):
    topic_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_topic(client, premium_learner, id=topic_id) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert model.count_requests(WORDS) == 1


async def test_31st_generation_in_an_hour_is_refused(client, premium_learner):
    for _ in range(30):
        await post_topic(client, premium_learner)

    response = await post_topic(client, premium_learner)

    assert response.status_code == 429
    assert len(await get_json(client, premium_learner, "/topics")) == 30


async def test_custom_topic_is_private(client, premium_learner, create_learner):
    topic_id = (await generate_topic(client, premium_learner))["id"]
    other = await create_learner(tier="premium")

    responses = [
        await client.get(f"/topics/{topic_id}", headers=other.headers),
        await client.post(f"/topics/{topic_id}/retry", headers=other.headers),
        await post_topic(client, other, id=topic_id),
        await post_with_id(client, other, "/lessons", topicId=topic_id),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert await get_json(client, other, "/topics") == []


async def test_another_learner_cannot_delete_a_topic(client, premium_learner, learner):
    topic = await generate_topic(client, premium_learner)

    await client.delete(f"/topics/{topic['id']}", headers=learner.headers)

    assert await get_topic(client, premium_learner, topic["id"]) == topic


async def test_topic_is_locked_after_premium_expires(client, session, premium_learner):
    topic = await generate_topic(client, premium_learner)
    await expire_entitlements(session)

    response = await client.get(f"/topics/{topic['id']}", headers=premium_learner.headers)

    assert response.status_code == 402


async def test_topic_can_be_deleted_after_premium_expires(client, session, premium_learner):
    topic = await generate_topic(client, premium_learner)
    await expire_entitlements(session)

    await client.delete(f"/topics/{topic['id']}", headers=premium_learner.headers)

    assert await get_json(client, premium_learner, "/topics") == []


async def test_deleting_a_topic_keeps_its_lessons(client, premium_learner):
    topic = await generate_topic(client, premium_learner)
    photo_id = await upload_photo_id(client, premium_learner)
    lesson = await generate_lesson(client, premium_learner, topicId=topic["id"], photoId=photo_id)

    await client.delete(f"/topics/{topic['id']}", headers=premium_learner.headers)

    kept_lesson = await get_json(client, premium_learner, f"/lessons/{lesson['id']}")
    assert kept_lesson == lesson | {"topicId": None}
