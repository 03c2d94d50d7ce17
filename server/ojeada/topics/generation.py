"""The job that writes a custom topic's content."""

import asyncio

from sqlmodel import col, update

from ojeada.accounts.models import User
from ojeada.context import AppContext
from ojeada.llm.client import ModelClient, get_model_client
from ojeada.llm.errors import ModelError
from ojeada.teaching.learner import build_learner_context
from ojeada.topics.models import Topic, TopicStatus
from ojeada.topics.schemas import TopicContent
from ojeada.topics.tasks import (
    TOPIC_PHRASES_TASK,
    TOPIC_STORIES_TASK,
    TOPIC_WORDS_TASK,
    TopicInput,
)


async def generate_topic(context: AppContext, owner: User, topic: Topic) -> None:
    """Make `topic` ready or failed, unless it is deleted or claimed by another job meanwhile."""
    learner = build_learner_context(owner)
    document = TopicInput(learner=learner, title=topic.title, description=topic.description)
    try:
        spanish_title, content = await _generate_content(get_model_client(context), document)
    except* ModelError as errors:
        message = str(errors.exceptions[0])
        await _store_result(context, topic, status=TopicStatus.FAILED, failure_message=message)
    else:
        await _store_result(
            context,
            topic,
            status=TopicStatus.READY,
            spanish_title=spanish_title,
            content=content.model_dump(mode="json"),
            language=learner.native_language,
        )


async def _generate_content(model: ModelClient, document: TopicInput) -> tuple[str, TopicContent]:
    """Return the Spanish title and the content. The first failed call cancels the others."""
    async with asyncio.TaskGroup() as calls:
        words_call = calls.create_task(model.generate(TOPIC_WORDS_TASK, document))
        phrases_call = calls.create_task(model.generate(TOPIC_PHRASES_TASK, document))
        stories_call = calls.create_task(model.generate(TOPIC_STORIES_TASK, document))
    stories_by_level = stories_call.result().model_dump()
    content = TopicContent.model_validate(
        {
            "words": words_call.result().model_dump()["words"],
            "phrases": phrases_call.result().model_dump()["phrases"],
            "stories": [{"level": level, **story} for level, story in stories_by_level.items()],
        }
    )
    return words_call.result().spanish_title, content


async def _store_result(context: AppContext, topic: Topic, **values: object) -> None:
    statement = update(Topic).where(
        col(Topic.id) == topic.id,
        col(Topic.status) == TopicStatus.GENERATING,
        col(Topic.generation_started_at) == topic.generation_started_at,
    )
    async with context.session_factory() as session:
        await session.exec(statement.values(values))
        await session.commit()
