"""Plays a lesson to its end through the product's own services, dated in the past."""

from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.sample_learners import SampleAttempt
from ojeada.accounts.models import User
from ojeada.lessons.generation import generate_content
from ojeada.lessons.models import Lesson, LessonStatus, Step
from ojeada.lessons.progress import record_description, submit_step, submit_turn
from ojeada.lessons.queries import get_content
from ojeada.lessons.schemas import LessonContent, StepSubmission, TurnRequest
from ojeada.lessons.tasks import LessonInput
from ojeada.lessons.tutor_context import build_correction_input
from ojeada.llm.client import ModelClient
from ojeada.photos.analysis import build_scene
from ojeada.photos.models import Photo
from ojeada.photos.schemas import PhotoAnalysis
from ojeada.teaching.learner import build_learner_context
from ojeada.tutor.corrections import create_correction
from ojeada.tutor.schemas import CorrectionRequest

LESSON_DURATION = timedelta(minutes=6)


async def build_past_lesson(
    model: ModelClient, user: User, photo: Photo, finished_at: datetime
) -> Lesson:
    """Return a ready lesson on `photo`, without using the learner's quota."""
    analysis = PhotoAnalysis.model_validate(photo.analysis)
    learner = build_learner_context(user)
    document = LessonInput(
        learner=learner, scene=build_scene(analysis), topic=None, review_words=[]
    )
    content = await generate_content(model, document)
    return Lesson(
        id=uuid4(),
        user_id=user.id,
        photo_id=photo.id,
        title=analysis.title,
        level=learner.level,
        language=learner.native_language,
        status=LessonStatus.READY,
        model_input=document.model_dump(mode="json"),
        objects=[item.model_dump(mode="json") for item in analysis.objects],
        content=content.model_dump(mode="json"),
        counts_for_day=finished_at.date(),
        started_at=finished_at - LESSON_DURATION,
    )


def _list_options(content: LessonContent) -> dict[Step, list[tuple[str, list[str]]]]:
    """Return the correct answer and the possible answers of each item in steps 1 to 3."""
    return {
        Step.GAP_FILL: [(item.accepted_answers[0], item.options) for item in content.gap_fill],
        Step.READING: [(item.answer, item.options) for item in content.reading.questions],
        Step.SENTENCES: [
            (" ".join(item.accepted_orders[0]), [" ".join(item.tiles)])
            for item in content.sentences
        ],
    }


def _build_submission(items: list[tuple[str, list[str]]], correct_count: int) -> StepSubmission:
    answers = [
        answer if index < correct_count else next(item for item in options if item != answer)
        for index, (answer, options) in enumerate(items)
    ]
    return StepSubmission(answers=answers, correct_count=correct_count)


async def complete_lesson(
    session: AsyncSession, model: ModelClient, user: User, lesson: Lesson, attempt: SampleAttempt
) -> None:
    finished_at = lesson.started_at + LESSON_DURATION
    options_by_step = _list_options(get_content(lesson)).items()
    for (step, items), correct_count in zip(options_by_step, attempt.correct_counts, strict=True):
        await submit_step(session, user, lesson.id, step, _build_submission(items, correct_count))

    request = CorrectionRequest(id=uuid4(), text=attempt.description, lesson_id=lesson.id)
    document = build_correction_input(user, lesson, request.text)
    record_step = partial(record_description, session, user, lesson.id, finished_at)
    await create_correction(session, model, user, request, document, record_step)

    for answer in attempt.answers:
        turn = TurnRequest(id=uuid4(), text=answer, finished_at=finished_at)
        await submit_turn(session, model, user, lesson.id, turn)
    lesson.completed_at = finished_at
