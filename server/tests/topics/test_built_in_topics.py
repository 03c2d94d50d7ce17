import pytest

from tests.pipeline.api import generate_lesson, get_json, get_quota, post_with_id
from tests.pipeline.scripted_model import build_completion

TRANSLATION = "TranslationOutput"


@pytest.mark.parametrize(
    ("goals", "interests", "expected_titles"),
    [
        (["work"], ["sports"], ["Job interviews", "Sport", "Food"]),
        (["study"], ["books", "food"], ["Study", "Food", "Eating out"]),
        (["travel"], ["food"], ["Eating out", "Food", "Travel"]),
    ],
)
async def test_topics_are_ordered_by_goals_and_interests(
    client, learner, topic_ids, goals, interests, expected_titles
):
    profile = (await get_json(client, learner, "/me"))["profile"]
    body = profile | {"goals": goals, "interests": interests}
    (await client.put("/me/profile", json=body, headers=learner.headers)).raise_for_status()

    topics = await get_json(client, learner, "/topics")

    assert [topic["title"] for topic in topics[:3]] == expected_titles


async def test_topic_list_includes_locked_topics_without_their_content(client, learner, topic_ids):
    topics = await get_json(client, learner, "/topics")

    assert sum(not topic["isFree"] for topic in topics) == 5
    assert not any("content" in topic for topic in topics)


async def test_topics_require_a_session(client):
    assert (await client.get("/topics")).status_code == 401


@pytest.mark.parametrize(
    ("tier", "title", "expected_status"),
    [("free", "Food", 200), ("free", "Sport", 402), ("premium", "Sport", 200)],
)
async def test_locked_topic_needs_premium(
    client, create_learner, topic_ids, tier, title, expected_status
):
    learner = await create_learner(tier=tier)

    response = await client.get(f"/topics/{topic_ids[title]}", headers=learner.headers)

    assert response.status_code == expected_status


async def test_lesson_on_a_locked_topic_is_refused_and_keeps_the_quota(client, learner, topic_ids):
    response = await post_with_id(client, learner, "/lessons", topicId=topic_ids["Sport"])

    assert response.status_code == 402
    assert (await get_quota(client, learner))["remainingLessonCount"] == 1


async def test_topic_lesson_teaches_the_words_of_the_photo_and_the_topic(
    client, learner, topic_ids, model
):
    topic = await get_json(client, learner, f"/topics/{topic_ids['Food']}")

    await generate_lesson(client, learner, topicId=topic["id"])

    document = model.get_last_document("GapFillOutput")
    lemmas = {word["lemma"] for word in topic["content"]["words"]}
    assert "la naranja" in document["scene"]["objects"]
    assert set() < set(document["topic"]["words"]) <= lemmas


async def test_built_in_topic_cannot_be_deleted(client, premium_learner, topic_ids):
    await client.delete(f"/topics/{topic_ids['Food']}", headers=premium_learner.headers)

    assert len(await get_json(client, premium_learner, "/topics")) == 8


async def test_english_meanings_need_no_model_call(client, learner, topic_ids, model):
    topic = await get_json(client, learner, f"/topics/{topic_ids['Food']}")

    assert topic["content"]["words"][0]["translation"] == "fruit"
    assert model.count_requests(TRANSLATION) == 0


async def test_french_learner_gets_every_meaning_in_french(client, create_learner, topic_ids):
    learner = await create_learner(native_language="fr")

    topic = await get_json(client, learner, f"/topics/{topic_ids['Food']}")

    content = topic["content"]
    items = [*topic["photoObjects"], *content["words"], *content["phrases"]]
    for story in content["stories"]:
        items += [story["title"], *story["sentences"]]
    assert topic["language"] == "fr"
    assert content["words"][0]["translation"] == "fr:fruit"
    assert all(item["translation"].startswith("fr:") for item in items)


async def test_french_is_translated_once_for_all_learners(client, create_learner, topic_ids, model):
    path = f"/topics/{topic_ids['Food']}"
    first_topic = await get_json(client, await create_learner(native_language="fr"), path)
    request_count = model.count_requests(TRANSLATION)

    second_topic = await get_json(client, await create_learner(native_language="fr"), path)

    assert second_topic == first_topic
    assert model.count_requests(TRANSLATION) == request_count


async def test_failed_translation_is_reported_and_succeeds_on_retry(
    client, create_learner, topic_ids, model
):
    learner = await create_learner(native_language="fr")
    path = f"/topics/{topic_ids['Food']}"
    model.queue_answers(TRANSLATION, build_completion(None, refusal="No"))

    failed_response = await client.get(path, headers=learner.headers)
    retried_response = await client.get(path, headers=learner.headers)

    assert failed_response.json()["code"] == "model_refused"
    assert retried_response.json()["language"] == "fr"
