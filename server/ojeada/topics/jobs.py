import asyncio
from datetime import timedelta

from sqlmodel import col, select

from ojeada.accounts.models import User
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.llm.errors import ModelError
from ojeada.scheduler import IntervalJob
from ojeada.topics.generation import generate_topic
from ojeada.topics.models import Topic, TopicStatus

# Covers a running job's database writes after its model deadline.
STALE_MARGIN = timedelta(seconds=10)
BATCH_SIZE = 50


async def resume_interrupted_topics(context: AppContext) -> None:
    """Rerun each generation whose worker stopped. A second interruption fails the topic."""
    now = get_current_time()
    stale_before = now - timedelta(seconds=context.settings.llm_timeout_seconds) - STALE_MARGIN
    statement = (
        select(Topic, User)
        .join(User)
        .where(
            col(Topic.status) == TopicStatus.GENERATING,
            col(Topic.generation_started_at) < stale_before,
        )
        .limit(BATCH_SIZE)
        .with_for_update(of=Topic, skip_locked=True)
    )
    resumed: list[tuple[User, Topic]] = []
    async with context.session_factory() as session:
        for topic, owner in await session.exec(statement):
            if topic.was_resumed or owner.deleted_at:
                topic.status = TopicStatus.FAILED
                topic.failure_message = ModelError.message
            else:
                topic.was_resumed = True
                topic.generation_started_at = now
                resumed.append((owner, topic))
        await session.commit()
    await asyncio.gather(*(generate_topic(context, owner, topic) for owner, topic in resumed))


JOBS = [IntervalJob(run=resume_interrupted_topics, interval=timedelta(seconds=15))]
