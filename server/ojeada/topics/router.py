from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from ojeada.accounts.dependencies import CurrentUser
from ojeada.context import Context, DatabaseSession
from ojeada.topics import custom, service
from ojeada.topics.detail import build_topic_detail
from ojeada.topics.generation import generate_topic
from ojeada.topics.schemas import TopicDetail, TopicRequest, TopicSummary

router = APIRouter(prefix="/topics", tags=["topics"])


@router.get("")
async def list_topics(session: DatabaseSession, user: CurrentUser) -> list[TopicSummary]:
    return await service.list_topics(session, user)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_topic(
    request: TopicRequest,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    background_tasks: BackgroundTasks,
) -> TopicSummary:
    """Start generating a custom topic. Poll it until its status is `ready` or `failed`."""
    topic, needs_job = await custom.create_custom_topic(session, user, request)
    if needs_job:
        background_tasks.add_task(generate_topic, context, user, topic)
    return service.build_topic_summary(topic)


@router.get("/{topic_id}")
async def get_topic(
    topic_id: UUID, context: Context, session: DatabaseSession, user: CurrentUser
) -> TopicDetail:
    topic = await service.get_unlocked_topic(session, user, topic_id)
    return await build_topic_detail(context, session, user, topic)


@router.post("/{topic_id}/retry")
async def retry_topic(
    topic_id: UUID,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    background_tasks: BackgroundTasks,
) -> TopicSummary:
    """Generate a failed custom topic again. In any other status it is returned unchanged."""
    topic, needs_job = await custom.retry_custom_topic(session, user, topic_id)
    if needs_job:
        background_tasks.add_task(generate_topic, context, user, topic)
    return service.build_topic_summary(topic)


@router.delete("/{topic_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_topic(topic_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_custom_topic(session, user, topic_id)
    await session.commit()
