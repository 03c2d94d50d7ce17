import pytest
from sqlmodel import select

from ojeada.topics.models import Topic
from ojeada.topics.startup import install_built_in_topics
from tests.pipeline.fixtures import context, model
from tests.pipeline.outputs import DEFAULT_OUTPUTS
from tests.topics.outputs import build_phrases, build_stories, build_words

__all__ = ["context", "model"]


@pytest.fixture(autouse=True)
def default_topic_outputs(monkeypatch):
    monkeypatch.setitem(DEFAULT_OUTPUTS, "TopicWordsOutput", lambda _: build_words())
    monkeypatch.setitem(DEFAULT_OUTPUTS, "TopicPhrasesOutput", lambda _: build_phrases())
    monkeypatch.setitem(DEFAULT_OUTPUTS, "TopicStoriesOutput", lambda _: build_stories())


@pytest.fixture
async def topic_ids(context):
    """Installs the built-in topics, and returns their ids by title."""
    await install_built_in_topics(context)
    async with context.session_factory() as session:
        rows = await session.exec(select(Topic.title, Topic.id))
        return {title: str(topic_id) for title, topic_id in rows}
