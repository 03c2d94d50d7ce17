from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Path, Query

from ojeada.accounts.dependencies import CurrentUser
from ojeada.context import Context, DatabaseSession
from ojeada.lessons import progress, queries, service
from ojeada.lessons.generation import run_generation
from ojeada.lessons.models import Step
from ojeada.lessons.schemas import (
    LessonDetail,
    LessonPage,
    LessonRequest,
    StepSubmission,
    TurnRequest,
)
from ojeada.llm.client import get_model_client

router = APIRouter(prefix="/lessons", tags=["lessons"])


@router.post("")
async def create_lesson(
    body: LessonRequest,
    background_tasks: BackgroundTasks,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
) -> LessonDetail:
    """Start generating a lesson. Poll GET /lessons/{id} until it is ready or failed."""
    lesson = await service.find_requested_lesson(session, user, body.id)
    if lesson is None:
        lesson = await service.create_lesson(session, user, body)
        background_tasks.add_task(run_generation, context, lesson, user)
    return await queries.load_lesson_detail(session, lesson)


@router.get("")
async def list_lessons(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> LessonPage:
    return await queries.list_lessons(session, user, cursor, limit)


@router.get("/{id}")
async def get_lesson(id: UUID, session: DatabaseSession, user: CurrentUser) -> LessonDetail:
    return await queries.load_lesson_detail(session, await queries.get_lesson(session, user, id))


@router.delete("/{id}", status_code=204)
async def delete_lesson(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_lesson(session, user, id)


@router.post("/{id}/cancel")
async def cancel_lesson(id: UUID, session: DatabaseSession, user: CurrentUser) -> LessonDetail:
    """Fail and refund a lesson that is still generating. Any other is returned unchanged."""
    return await queries.load_lesson_detail(session, await service.cancel_lesson(session, user, id))


@router.put("/{id}/steps/{step}")
async def submit_step(
    id: UUID,
    step: Annotated[int, Path(ge=Step.GAP_FILL.value, le=Step.SENTENCES.value)],
    body: StepSubmission,
    session: DatabaseSession,
    user: CurrentUser,
) -> LessonDetail:
    """Record step 1, 2 or 3. POST /corrections records step 4, and the last turn step 5."""
    lesson = await progress.submit_step(session, user, id, Step(step), body)
    return await queries.load_lesson_detail(session, lesson)


@router.post("/{id}/turns")
async def submit_turn(
    id: UUID, body: TurnRequest, context: Context, session: DatabaseSession, user: CurrentUser
) -> LessonDetail:
    lesson = await progress.submit_turn(session, get_model_client(context), user, id, body)
    return await queries.load_lesson_detail(session, lesson)
