"""Answering a chat message.

The quota is checked before the model call, and used in the transaction that stores the reply.
A message with no reply therefore never counts, even if its worker is killed.
"""

from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.clock import get_current_time
from ojeada.errors import NotFoundError
from ojeada.llm.client import ModelClient
from ojeada.quotas.budgets import spend_model_calls
from ojeada.quotas.models import QuotaKind
from ojeada.quotas.service import check_quota, reserve_quota
from ojeada.teaching.learner import Scene, build_learner_context
from ojeada.tutor.models import ChatMessage, ChatRole, ChatThread
from ojeada.tutor.schemas import ChatExchange, ChatMessageDetail, ChatRequest
from ojeada.tutor.tasks import CHAT_TASK, ChatInput, ChatLesson, ChatOutput, HistoryMessage
from ojeada.tutor.threads import find_thread, list_messages

HISTORY_WINDOW_SIZE = 12
THREAD_TITLE_LENGTH = 120


async def answer_message(
    session: AsyncSession,
    model: ModelClient,
    user: User,
    request: ChatRequest,
    lesson: ChatLesson | None,
    last_photo: Scene | None,
) -> ChatExchange:
    """Store `request` with the tutor's reply, once per `request.id`."""
    await lock_user(session, user.id)
    if exchange := await _find_exchange(session, user, request.id):
        return exchange
    await check_quota(session, user, QuotaKind.CHAT_MESSAGE, user.local_date)
    thread = await find_thread(session, user, request.thread_id, request.lesson_id)
    document = ChatInput(
        learner=build_learner_context(user),
        lesson=lesson,
        last_photo=last_photo,
        history=await _load_history(session, thread) if thread else [],
        text=request.text,
    )
    await spend_model_calls(session, user)
    output = await model.generate(CHAT_TASK, document)
    await reserve_quota(session, user, QuotaKind.CHAT_MESSAGE, request.id)
    # A concurrent attempt with the same id may have been answered during the call.
    if exchange := await _find_exchange(session, user, request.id):
        return exchange
    return await _store_exchange(session, user, request, output)


async def _load_history(session: AsyncSession, thread: ChatThread) -> list[HistoryMessage]:
    messages = await list_messages(session, thread.id, thread.message_count, HISTORY_WINDOW_SIZE)
    return [
        HistoryMessage(role=message.role.value, text=message.text) for message in reversed(messages)
    ]


async def _find_exchange(
    session: AsyncSession, user: User, message_id: UUID
) -> ChatExchange | None:
    message = await session.get(ChatMessage, message_id)
    if message is None:
        return None
    thread = await find_thread(session, user, message.thread_id, lesson_id=None)
    if thread is None or message.role is not ChatRole.LEARNER:
        raise NotFoundError
    [reply] = await list_messages(session, thread.id, message.sequence + 2, limit=1)
    return _build_exchange(message, reply)


async def _store_exchange(
    session: AsyncSession, user: User, request: ChatRequest, output: ChatOutput
) -> ChatExchange:
    """Append both messages. The caller holds the user's lock, which protects `message_count`."""
    thread = await find_thread(session, user, request.thread_id, request.lesson_id)
    if thread is None:
        thread = ChatThread(
            id=request.thread_id or uuid4(),
            user_id=user.id,
            lesson_id=request.lesson_id,
            title=request.text[:THREAD_TITLE_LENGTH],
        )
        session.add(thread)
        await session.flush()
    is_improved = output.better_version and output.better_version != request.text
    message = ChatMessage(
        id=request.id,
        thread_id=thread.id,
        sequence=thread.message_count,
        role=ChatRole.LEARNER,
        text=request.text,
        better_version=output.better_version if is_improved else None,
    )
    reply = ChatMessage(
        thread_id=thread.id,
        sequence=thread.message_count + 1,
        role=ChatRole.TUTOR,
        **output.reply.model_dump(),
    )
    thread.message_count += 2
    thread.updated_at = get_current_time()
    session.add_all([message, reply])
    await session.commit()
    return _build_exchange(message, reply)


def _build_exchange(message: ChatMessage, reply: ChatMessage) -> ChatExchange:
    return ChatExchange(
        thread_id=message.thread_id,
        message=ChatMessageDetail.model_validate(message),
        reply=ChatMessageDetail.model_validate(reply),
    )
