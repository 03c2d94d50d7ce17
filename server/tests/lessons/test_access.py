from uuid import uuid4

import pytest

from ojeada.topics.startup import install_built_in_topics
from tests.pipeline.api import (
    generate_lesson,
    get_json,
    get_quota,
    post_with_id,
    send_chat,
    submit_description,
    submit_step,
    submit_turn,
    upload_photo_id,
)


@pytest.fixture
async def topics_by_is_free(context, client, learner):
    await install_built_in_topics(context)
    return {topic["isFree"]: topic for topic in await get_json(client, learner, "/topics")}


async def test_another_learner_cannot_reach_a_lesson(client, learner, premium_learner):
    lesson = await generate_lesson(client, learner)
    path, headers = f"/lessons/{lesson['id']}", premium_learner.headers
    own_photo_id = await upload_photo_id(client, premium_learner)

    responses = [
        await client.get(path, headers=headers),
        await client.delete(path, headers=headers),
        await client.post(f"{path}/cancel", headers=headers),
        await submit_step(client, premium_learner, lesson, step=1, correct_count=1),
        await submit_description(client, premium_learner, lesson),
        await submit_turn(client, premium_learner, lesson),
        await send_chat(client, premium_learner, lessonId=lesson["id"]),
        await post_with_id(client, premium_learner, "/lessons", photoId=lesson["photo"]["id"]),
        await post_with_id(
            client, premium_learner, "/lessons", id=lesson["id"], photoId=own_photo_id
        ),
    ]

    assert {response.status_code for response in responses} == {404}
    assert (await get_json(client, premium_learner, "/lessons"))["items"] == []


async def test_lesson_needs_a_photo(client, learner):
    response = await post_with_id(client, learner, "/lessons")

    assert (response.status_code, response.json()["code"]) == (422, "photo_required")


async def test_list_is_paged_newest_first_without_failed_lessons(client, premium_learner, model):
    model.fail_next_call("ReadingOutput")
    _, *lessons = [await generate_lesson(client, premium_learner) for _ in range(4)]

    first = await get_json(client, premium_learner, "/lessons", limit=2)
    second = await get_json(client, premium_learner, "/lessons", cursor=first["nextCursor"])

    listed_ids = [item["id"] for item in first["items"] + second["items"]]
    assert listed_ids == [lesson["id"] for lesson in reversed(lessons)]
    assert second["nextCursor"] is None


@pytest.mark.parametrize(
    ("cursor", "expected_status"),
    [("soon", 422), ("\x00", 422), (f"00010101T000000.0_{uuid4()}", 200)],
)
async def test_unusual_cursor_is_no_server_error(client, learner, cursor, expected_status):
    response = await client.get("/lessons", params={"cursor": cursor}, headers=learner.headers)

    assert response.status_code == expected_status


async def test_topic_lesson_uses_its_photo_its_words_and_the_quota(
    client, learner, model, topics_by_is_free
):
    topic = topics_by_is_free[True]

    lesson = await generate_lesson(client, learner, topicId=topic["id"])

    assert (lesson["status"], lesson["photo"]) == ("ready", topic["photo"])
    assert len(model.get_last_document("ReadingOutput")["topic"]["words"]) == 8
    assert (await get_quota(client, learner))["remainingLessonCount"] == 0


async def test_topic_lesson_words_are_in_the_native_language(
    client, create_learner, topics_by_is_free
):
    learner = await create_learner(native_language="fr")

    lesson = await generate_lesson(client, learner, topicId=topics_by_is_free[True]["id"])

    assert {item["translation"][:3] for item in lesson["objects"]} == {"fr:"}


async def test_locked_topic_gives_no_lesson_by_its_id_or_its_photo(
    client, learner, topics_by_is_free
):
    topic = topics_by_is_free[False]

    by_topic = await post_with_id(client, learner, "/lessons", topicId=topic["id"])
    by_photo = await post_with_id(client, learner, "/lessons", photoId=topic["photo"]["id"])

    assert (by_topic.status_code, by_photo.status_code) == (402, 404)
