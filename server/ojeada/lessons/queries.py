"""Reading lessons. Every query is scoped to the owner."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.orm import defer
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.errors import InvalidInputError, NotFoundError
from ojeada.lessons.models import Lesson, LessonStatus, Step, StepResult
from ojeada.lessons.schemas import LessonContent, LessonDetail, LessonPage, LessonSummary
from ojeada.lessons.tasks import LessonInput
from ojeada.teaching.learner import Scene
from ojeada.tutor.corrections import build_correction_result
from ojeada.tutor.models import Correction

CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"

# The first correction is the one that step 4 was scored from.
_FIRST_CORRECTION_ID = (
    select(Correction.id)
    .where(Correction.lesson_id == bindparam("lesson_id"))
    .order_by(col(Correction.created_at))
    .limit(1)
    .scalar_subquery()
)
_STEP_RESULTS = (
    select(StepResult, Correction)
    .outerjoin(
        Correction,
        (col(StepResult.step) == Step.DESCRIBE.value)
        & (col(Correction.id) == _FIRST_CORRECTION_ID),
    )
    .where(StepResult.lesson_id == bindparam("lesson_id"))
    .order_by(col(StepResult.step))
)
# Loader options that skip the large JSON columns, which a summary does not show.
_SUMMARY_OPTIONS = (
    defer(Lesson.content, raiseload=True),  # type: ignore[arg-type]
    defer(Lesson.model_input, raiseload=True),  # type: ignore[arg-type]
    defer(Lesson.turns, raiseload=True),  # type: ignore[arg-type]
)


async def get_lesson(
    session: AsyncSession, user: User, lesson_id: UUID, *, for_update: bool = False
) -> Lesson:
    statement = (
        select(Lesson)
        .where(Lesson.id == lesson_id, Lesson.user_id == user.id)
        .execution_options(populate_existing=True)
    )
    if for_update:
        statement = statement.with_for_update(of=Lesson)
    lesson = (await session.exec(statement)).first()
    if lesson is None:
        raise NotFoundError("We couldn't find that lesson.")
    return lesson


def get_content(lesson: Lesson) -> LessonContent:
    if lesson.content is None:
        raise InvalidInputError("This lesson isn't ready to play.", code="lesson_not_ready")
    return LessonContent.model_validate(lesson.content)


def get_scene(lesson: Lesson) -> Scene:
    return LessonInput.model_validate(lesson.model_input).scene


async def find_last_scene(session: AsyncSession, user: User) -> Scene | None:
    statement = (
        select(col(Lesson.model_input))
        .where(Lesson.user_id == user.id, Lesson.status != LessonStatus.FAILED)
        .order_by(col(Lesson.started_at).desc())
        .limit(1)
    )
    model_input = (await session.exec(statement)).first()
    return LessonInput.model_validate(model_input).scene if model_input else None


async def load_lesson_detail(session: AsyncSession, lesson: Lesson) -> LessonDetail:
    results: list[StepResult] = []
    correction = None
    if lesson.status in (LessonStatus.IN_PROGRESS, LessonStatus.COMPLETED):
        rows = await session.exec(_STEP_RESULTS, params={"lesson_id": lesson.id})
        for result, step_correction in rows:
            results.append(result)
            correction = step_correction or correction
    return LessonDetail.model_validate(
        lesson,
        update={
            "step_results": results,
            "correction": build_correction_result(correction) if correction else None,
        },
    )


async def list_lessons(
    session: AsyncSession, user: User, cursor: str | None, limit: int
) -> LessonPage:
    statement = (
        select(Lesson)
        .where(Lesson.user_id == user.id, Lesson.status != LessonStatus.FAILED)
        .order_by(col(Lesson.started_at).desc(), col(Lesson.id).desc())
        .limit(limit + 1)
        .options(*_SUMMARY_OPTIONS)
    )
    if cursor:
        statement = statement.where(
            tuple_(col(Lesson.started_at), col(Lesson.id)) < _parse_cursor(cursor)
        )
    lessons = (await session.exec(statement)).all()
    items = [
        LessonSummary.model_validate(
            lesson, update={"lemmas": [item["lemma"] for item in lesson.objects]}
        )
        for lesson in lessons[:limit]
    ]
    has_more = len(lessons) > limit
    return LessonPage(items=items, next_cursor=_format_cursor(items[-1]) if has_more else None)


def _format_cursor(lesson: LessonSummary) -> str:
    return f"{lesson.started_at.astimezone(UTC):{CURSOR_TIME_FORMAT}}_{lesson.id}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    time_text, _, id_text = cursor.partition("_")
    try:
        return datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(id_text)
    except ValueError:
        raise InvalidInputError("cursor: is not a value of nextCursor") from None
