import asyncio
import shutil

from sqlmodel import func, select

from ojeada.photos.models import Photo
from ojeada.topics import startup
from ojeada.topics.built_in import load_built_in_topics
from ojeada.topics.models import Topic
from ojeada.topics.startup import install_built_in_topics
from tests.pipeline.api import get_json


async def count_rows(session, table):
    return (await session.exec(select(func.count()).select_from(table))).one()


async def test_concurrent_workers_install_each_topic_and_photo_once(context, session):
    await asyncio.gather(*(install_built_in_topics(context) for _ in range(4)))

    assert await count_rows(session, Topic) == 8
    assert await count_rows(session, Photo) == 8


async def test_restart_applies_edited_content_and_keeps_the_photo(
    context, client, learner, topic_ids, monkeypatch
):
    path = f"/topics/{topic_ids['Food']}"
    original = await get_json(client, learner, path)
    edited_topics = load_built_in_topics()
    for built_in in edited_topics:
        built_in.definition.words[0].translation = "edited"
    monkeypatch.setattr(startup, "load_built_in_topics", lambda: edited_topics)

    await install_built_in_topics(context)

    updated = await get_json(client, learner, path)
    assert updated["content"]["words"][0]["translation"] == "edited"
    assert updated["photo"] == original["photo"]


async def test_restart_restores_a_missing_photo_file_under_the_same_id(
    context, client, learner, topic_ids
):
    topic = await get_json(client, learner, f"/topics/{topic_ids['Food']}")
    shutil.rmtree(context.settings.media_directory)

    await install_built_in_topics(context)

    response = await client.get(f"/photos/{topic['photo']['id']}", headers=learner.headers)
    assert response.status_code == 200
