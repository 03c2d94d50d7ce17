import asyncio
from datetime import timedelta

from sqlmodel import col, delete, select

from ojeada.accounts.models import User
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.lessons.generation import fail_generation, run_generation
from ojeada.lessons.models import Lesson, LessonFailure, LessonStatus
from ojeada.scheduler import IntervalJob

MAX_ATTEMPT_COUNT = 2
# A live job has stored its result by this long after the model's deadline.
STALE_MARGIN = timedelta(seconds=5)
RECOVERY_BATCH_SIZE = 100
FAILED_LESSON_RETENTION = timedelta(days=1)


async def recover_stale_lessons(context: AppContext) -> None:
    """Rerun each lesson whose worker died once, and fail and refund it the second time."""
    now = get_current_time()
    stale_before = now - timedelta(seconds=context.settings.llm_timeout_seconds) - STALE_MARGIN
    statement = (
        select(Lesson, User)
        .join(User, col(User.id) == Lesson.user_id)
        .where(Lesson.status == LessonStatus.GENERATING, Lesson.attempt_started_at < stale_before)
        .limit(RECOVERY_BATCH_SIZE)
        .with_for_update(of=Lesson, skip_locked=True)
    )
    reruns = []
    async with context.session_factory() as session:
        for lesson, user in (await session.exec(statement)).all():
            if lesson.attempt_count >= MAX_ATTEMPT_COUNT or user.deleted_at:
                await fail_generation(session, lesson, LessonFailure.ERROR)
            else:
                lesson.attempt_count += 1
                lesson.attempt_started_at = now
                reruns.append((lesson, user))
        await session.commit()
    await asyncio.gather(*(run_generation(context, lesson, user) for lesson, user in reruns))


async def delete_failed_lessons(context: AppContext) -> None:
    """Failed lessons are not listed, so only this job can release their photos to the sweep."""
    async with context.session_factory() as session:
        await session.exec(
            delete(Lesson).where(
                col(Lesson.status) == LessonStatus.FAILED,
                col(Lesson.attempt_started_at) < get_current_time() - FAILED_LESSON_RETENTION,
            )
        )
        await session.commit()


JOBS = [
    IntervalJob(recover_stale_lessons, timedelta(seconds=10)),
    IntervalJob(delete_failed_lessons, timedelta(hours=1)),
]
