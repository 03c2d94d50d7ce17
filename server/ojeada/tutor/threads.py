"""Reading chat threads and their messages."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.errors import NotFoundError
from ojeada.tutor.models import ChatMessage, ChatThread
from ojeada.tutor.schemas import ChatMessageDetail, ChatPage, ChatThreadSummary

RECENT_THREAD_COUNT = 50


async def find_thread(
    session: AsyncSession, user: User, thread_id: UUID | None, lesson_id: UUID | None
) -> ChatThread | None:
    """Return thread `thread_id`, else the latest thread of `lesson_id` or of no lesson.

    Raises NotFoundError for another learner's thread.
    """
    if thread_id:
        thread = await session.get(ChatThread, thread_id, populate_existing=True)
        if thread and thread.user_id != user.id:
            raise NotFoundError("We couldn't find that conversation.")
        return thread
    statement = (
        select(ChatThread)
        .where(ChatThread.user_id == user.id, ChatThread.lesson_id == lesson_id)
        .order_by(col(ChatThread.updated_at).desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).first()


async def list_recent_threads(session: AsyncSession, user: User) -> list[ChatThreadSummary]:
    threads = await session.exec(
        select(ChatThread)
        .where(ChatThread.user_id == user.id)
        .order_by(col(ChatThread.updated_at).desc())
        .limit(RECENT_THREAD_COUNT)
    )
    return [ChatThreadSummary.model_validate(thread) for thread in threads]


async def list_messages(
    session: AsyncSession, thread_id: UUID, before_sequence: int, limit: int
) -> list[ChatMessage]:
    """Return the `limit` messages that precede `before_sequence`, newest first."""
    statement = (
        select(ChatMessage)
        .where(ChatMessage.thread_id == thread_id, ChatMessage.sequence < before_sequence)
        .order_by(col(ChatMessage.sequence).desc())
        .limit(limit)
    )
    return list(await session.exec(statement))


async def get_chat_page(
    session: AsyncSession, thread: ChatThread | None, cursor: int | None, limit: int
) -> ChatPage:
    if thread is None:
        return ChatPage(thread_id=None, messages=[], next_cursor=None)
    before_sequence = min(cursor or thread.message_count, thread.message_count)
    messages = await list_messages(session, thread.id, before_sequence, limit)
    has_older_messages = bool(messages) and messages[-1].sequence > 0
    return ChatPage(
        thread_id=thread.id,
        messages=[ChatMessageDetail.model_validate(message) for message in messages],
        next_cursor=messages[-1].sequence if has_older_messages else None,
    )
