from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ojeada.accounts.dependencies import CurrentUser
from ojeada.context import Context, DatabaseSession
from ojeada.daily_photos.service import get_visible_daily_photo
from ojeada.errors import InvalidInputError, NotFoundError
from ojeada.lessons.progress import record_description
from ojeada.lessons.queries import find_last_scene, get_lesson
from ojeada.lessons.tutor_context import build_chat_lesson, build_correction_input
from ojeada.llm.client import get_model_client
from ojeada.streaks.service import record_activity
from ojeada.teaching.learner import Scene, build_learner_context
from ojeada.tutor.chat import answer_message
from ojeada.tutor.corrections import create_correction
from ojeada.tutor.models import Correction
from ojeada.tutor.schemas import (
    ChatExchange,
    ChatPage,
    ChatRequest,
    ChatStarter,
    ChatThreadSummary,
    CorrectionRequest,
    CorrectionResult,
)
from ojeada.tutor.starters import list_chat_starters
from ojeada.tutor.tasks import CorrectionInput
from ojeada.tutor.threads import find_thread, get_chat_page, list_recent_threads

router = APIRouter(tags=["tutor"])


@router.post("/corrections")
async def correct_description(
    body: CorrectionRequest, context: Context, session: DatabaseSession, user: CurrentUser
) -> CorrectionResult:
    """Correct a description. It records a lesson's step 4, or completes a Photo of the Day."""
    model = get_model_client(context)
    finished_at = body.get_finish_time(user)
    if body.lesson_id and not body.daily_id:
        lesson = await get_lesson(session, user, body.lesson_id)
        document = build_correction_input(user, lesson, body.text)
        record_step = partial(record_description, session, user, lesson.id, finished_at)
        return await create_correction(session, model, user, body, document, record_step)
    if body.daily_id and not body.lesson_id:
        daily_photo = await get_visible_daily_photo(session, body.daily_id, user.local_date)
        labels = [item["labelEs"] for item in daily_photo.objects]
        document = CorrectionInput(
            learner=build_learner_context(user),
            scene=Scene(title=daily_photo.title, description="", objects=labels),
            task=None,
            text=body.text,
        )

        async def record_day(_: Correction) -> None:
            await record_activity(session, user, finished_at)

        return await create_correction(session, model, user, body, document, record_day)
    raise InvalidInputError("Send exactly one of lessonId and dailyId.")


@router.post("/chat")
async def send_chat_message(
    body: ChatRequest, context: Context, session: DatabaseSession, user: CurrentUser
) -> ChatExchange:
    thread = await find_thread(session, user, body.thread_id, body.lesson_id)
    lesson_id = body.lesson_id or (thread.lesson_id if thread else None)
    lesson = build_chat_lesson(await get_lesson(session, user, lesson_id)) if lesson_id else None
    last_photo = None if lesson else await find_last_scene(session, user)
    return await answer_message(session, get_model_client(context), user, body, lesson, last_photo)


@router.get("/chat")
async def list_chat_messages(
    session: DatabaseSession,
    user: CurrentUser,
    thread_id: Annotated[UUID | None, Query(alias="threadId")] = None,
    lesson_id: Annotated[UUID | None, Query(alias="lessonId")] = None,
    cursor: Annotated[int | None, Query(gt=0)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> ChatPage:
    """Return a page of `threadId`, else of the latest thread of `lessonId` or of no lesson."""
    if lesson_id:
        await get_lesson(session, user, lesson_id)
    thread = await find_thread(session, user, thread_id, lesson_id)
    if thread_id and thread is None:
        raise NotFoundError("We couldn't find that conversation.")
    return await get_chat_page(session, thread, cursor, limit)


@router.get("/chat/threads")
async def list_chat_threads(session: DatabaseSession, user: CurrentUser) -> list[ChatThreadSummary]:
    return await list_recent_threads(session, user)


@router.get("/chat/starters")
async def get_chat_starters(session: DatabaseSession, user: CurrentUser) -> list[ChatStarter]:
    return list_chat_starters(user, await find_last_scene(session, user))
