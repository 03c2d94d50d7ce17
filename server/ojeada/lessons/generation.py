"""The job that writes a lesson.

It updates the row only while the status is `generating`, so it cannot revive a lesson that was
cancelled or deleted, or overwrite the result of another attempt.
"""

import asyncio
import logging
from random import Random
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.context import AppContext
from ojeada.dictionary.tasks import TranslationSource
from ojeada.dictionary.translation import translate_texts
from ojeada.errors import ApiError
from ojeada.lessons.content import build_lesson_content
from ojeada.lessons.models import Lesson, LessonFailure, LessonStatus
from ojeada.lessons.schemas import LessonContent
from ojeada.lessons.tasks import GAP_FILL_TASK, READING_TASK, SPEAKING_TASK, LessonInput
from ojeada.llm.client import ModelClient, get_model_client
from ojeada.llm.errors import ModelRefusalError, ModelTimeoutError
from ojeada.photos.analysis import format_noun
from ojeada.photos.schemas import PhotoAnalysis
from ojeada.quotas.models import QuotaKind
from ojeada.quotas.service import refund_quota

logger = logging.getLogger(__name__)

MODEL_CALL_COUNT = 3


async def generate_content(model: ModelClient, document: LessonInput) -> LessonContent:
    """Write the three parts concurrently. They start together, so they share one deadline."""
    async with asyncio.TaskGroup() as group:
        gap_fill = group.create_task(model.generate(GAP_FILL_TASK, document))
        reading = group.create_task(model.generate(READING_TASK, document))
        speaking = group.create_task(model.generate(SPEAKING_TASK, document))
    return build_lesson_content(
        gap_fill.result(), reading.result(), speaking.result(), document.learner.level, Random()
    )


async def run_generation(context: AppContext, lesson: Lesson, user: User) -> None:
    """Make `lesson` ready, or fail it and refund its quota."""
    document = LessonInput.model_validate(lesson.model_input)
    try:
        async with asyncio.TaskGroup() as group:
            content = group.create_task(generate_content(get_model_client(context), document))
            if not lesson.objects:
                group.create_task(_translate_objects(context, lesson, user))
    except ExceptionGroup as errors:
        if errors.split(ApiError)[1]:
            logger.exception("Generation of lesson %s raised an unexpected error", lesson.id)
        async with context.session_factory() as session:
            await fail_generation(session, lesson, _classify_failure(errors))
            await session.commit()
        return
    async with context.session_factory() as session:
        ready_content = content.result().model_dump(mode="json")
        await _update_generating(
            session, lesson.id, status=LessonStatus.READY, content=ready_content
        )
        await session.commit()


async def fail_generation(session: AsyncSession, lesson: Lesson, failure: LessonFailure) -> None:
    """Fail `lesson` and refund its quota, if it is still generating. Does not commit."""
    if await _update_generating(session, lesson.id, status=LessonStatus.FAILED, failure=failure):
        await refund_quota(session, lesson.user_id, QuotaKind.LESSON, lesson.id)


async def _translate_objects(context: AppContext, lesson: Lesson, user: User) -> None:
    """Store a topic photo's words in the learner's language, to show while the lesson builds."""
    objects = PhotoAnalysis.model_validate(lesson.photo.analysis).objects
    sources = [
        TranslationSource(english=item.translation, spanish=format_noun(item)) for item in objects
    ]
    translations = await translate_texts(context, user, sources, lesson.language)
    translated_objects = [
        item.model_dump(mode="json") | {"translation": translation}
        for item, translation in zip(objects, translations, strict=True)
    ]
    async with context.session_factory() as session:
        await _update_generating(session, lesson.id, objects=translated_objects)
        await session.commit()


async def _update_generating(session: AsyncSession, lesson_id: UUID, **values: object) -> bool:
    statement = (
        update(Lesson)
        .where(col(Lesson.id) == lesson_id, col(Lesson.status) == LessonStatus.GENERATING)
        .values(**values)
    )
    return (await session.exec(statement)).rowcount == 1


def _classify_failure(errors: ExceptionGroup[Exception]) -> LessonFailure:
    if errors.subgroup(ModelRefusalError):
        return LessonFailure.REFUSED
    if errors.subgroup(ModelTimeoutError):
        return LessonFailure.TIMEOUT
    return LessonFailure.ERROR
