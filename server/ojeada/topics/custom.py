"""Requests that start the generation of a custom topic."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.clock import get_current_time
from ojeada.errors import PremiumRequiredError
from ojeada.quotas.budgets import count_generation, spend_model_calls
from ojeada.topics.models import Topic, TopicStatus
from ojeada.topics.schemas import TopicRequest
from ojeada.topics.service import TopicNotFoundError, get_unlocked_topic
from ojeada.topics.tasks import TOPIC_TASKS


async def create_custom_topic(
    session: AsyncSession, user: User, request: TopicRequest
) -> tuple[Topic, bool]:
    """Return the topic and whether it needs a generation job. A repeated request needs none."""
    if not user.is_premium:
        raise PremiumRequiredError("Creating your own topics is part of Ojeada Premium.")
    await lock_user(session, user.id)
    if topic := await session.get(Topic, request.id):
        if topic.owner_id != user.id:
            raise TopicNotFoundError
        return topic, False
    topic = Topic(
        id=request.id,
        owner_id=user.id,
        title=request.title,
        description=request.description,
        status=TopicStatus.GENERATING,
    )
    await _start_generation(session, user, topic)
    return topic, True


async def retry_custom_topic(
    session: AsyncSession, user: User, topic_id: UUID
) -> tuple[Topic, bool]:
    """Return the topic and whether it needs a generation job. Only a failed topic does."""
    await lock_user(session, user.id)
    topic = await get_unlocked_topic(session, user, topic_id)
    if topic.owner_id is None:
        raise TopicNotFoundError
    if topic.status is not TopicStatus.FAILED:
        return topic, False
    await _start_generation(session, user, topic)
    return topic, True


async def _start_generation(session: AsyncSession, user: User, topic: Topic) -> None:
    """Commit `topic` as generating, or raise RateLimitError and commit nothing."""
    await count_generation(session, user)
    topic.status = TopicStatus.GENERATING
    topic.failure_message = None
    topic.generation_started_at = get_current_time()
    topic.was_resumed = False
    session.add(topic)
    await spend_model_calls(session, user, len(TOPIC_TASKS))
