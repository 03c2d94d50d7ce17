"""Recording a lesson's steps.

Each step's first result stands. Results may arrive in any order, because steps 1 to 3 can wait
in the phone's offline queue; the lesson completes with whichever arrives last.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.clock import get_current_time
from ojeada.errors import ConflictError, InvalidInputError
from ojeada.lessons.models import Lesson, LessonStatus, Step, StepResult
from ojeada.lessons.queries import get_content, get_lesson
from ojeada.lessons.schemas import ConversationTurn, StepSubmission, TurnRequest
from ojeada.lessons.scoring import compute_mean_score, compute_percentage
from ojeada.lessons.tutor_context import build_turn_input
from ojeada.llm.client import ModelClient
from ojeada.quotas.budgets import spend_model_calls
from ojeada.streaks.service import record_activity
from ojeada.tutor.assessment import build_assessment
from ojeada.tutor.corrections import build_correction_result
from ojeada.tutor.models import Correction
from ojeada.tutor.schemas import Assessment, TutorUtterance
from ojeada.tutor.tasks import TURN_TASK


async def submit_step(
    session: AsyncSession, user: User, lesson_id: UUID, step: Step, submission: StepSubmission
) -> Lesson:
    """Record one of the three steps that the app grades."""
    lesson = await _lock_lesson(session, user, lesson_id)
    content = get_content(lesson)
    total = {
        Step.GAP_FILL: len(content.gap_fill),
        Step.READING: len(content.reading.questions),
        Step.SENTENCES: len(content.sentences),
    }[step]
    if submission.correct_count > total:
        raise InvalidInputError(f"correctCount: must be at most {total}")
    result = StepResult(
        lesson_id=lesson.id,
        step=step.value,
        answers=submission.answers,
        correct_count=submission.correct_count,
        total=total,
        score=compute_percentage(submission.correct_count, total),
    )
    await _record_result(session, user, lesson, result, submission.get_finish_time(user))
    await session.commit()
    return lesson


async def record_description(
    session: AsyncSession,
    user: User,
    lesson_id: UUID,
    finished_at: datetime,
    correction: Correction,
) -> None:
    """Record step 4. Does not commit."""
    lesson = await _lock_lesson(session, user, lesson_id)
    result = _build_assessed_result(lesson, Step.DESCRIBE, [build_correction_result(correction)])
    await _record_result(session, user, lesson, result, finished_at)


async def submit_turn(
    session: AsyncSession, model: ModelClient, user: User, lesson_id: UUID, request: TurnRequest
) -> Lesson:
    """Add one answer and its reply, once per `request.id`. The last turn records step 5."""
    lesson = await get_lesson(session, user, lesson_id)
    if _has_turn(lesson, request.id):
        return lesson
    turn_index = len(lesson.turns)
    if turn_index >= get_content(lesson).turn_count:
        raise InvalidInputError("This conversation has ended.", code="conversation_finished")
    document = build_turn_input(user, lesson, request.text)
    await spend_model_calls(session, user)
    output = await model.generate(TURN_TASK, document)

    lesson = await _lock_lesson(session, user, lesson_id)
    if _has_turn(lesson, request.id):
        return lesson
    if len(lesson.turns) != turn_index:
        raise ConflictError("That question has already been answered.")
    turn = ConversationTurn.model_validate(
        build_assessment(request.text, output),
        update={"id": request.id, "reply": TutorUtterance.model_validate(output.reply)},
    )
    lesson.turns = [*lesson.turns, turn.model_dump(mode="json")]
    lesson.status = LessonStatus.IN_PROGRESS
    if document.is_final_turn:
        turns = [ConversationTurn.model_validate(item) for item in lesson.turns]
        result = _build_assessed_result(lesson, Step.CONVERSATION, turns)
        await _record_result(session, user, lesson, result, request.get_finish_time(user))
    await session.commit()
    return lesson


async def _lock_lesson(session: AsyncSession, user: User, lesson_id: UUID) -> Lesson:
    # Completing a lesson locks the user for the streak, and the user is always locked first.
    await lock_user(session, user.id)
    return await get_lesson(session, user, lesson_id, for_update=True)


def _has_turn(lesson: Lesson, turn_id: UUID) -> bool:
    return any(turn["id"] == str(turn_id) for turn in lesson.turns)


def _build_assessed_result(
    lesson: Lesson, step: Step, assessments: Sequence[Assessment]
) -> StepResult:
    return StepResult(
        lesson_id=lesson.id,
        step=step.value,
        answers=[assessment.original for assessment in assessments],
        correct_count=sum(item.score > 0 and not item.notes for item in assessments),
        total=len(assessments),
        score=compute_mean_score([assessment.score for assessment in assessments]),
    )


async def _record_result(
    session: AsyncSession, user: User, lesson: Lesson, result: StepResult, finished_at: datetime
) -> None:
    stored = select(StepResult.step, StepResult.score).where(StepResult.lesson_id == lesson.id)
    scores_by_step = dict((await session.exec(stored)).all())
    if result.step in scores_by_step:
        return
    session.add(result)
    scores_by_step[result.step] = result.score
    if open_steps := [step.value for step in Step if step not in scores_by_step]:
        lesson.status = LessonStatus.IN_PROGRESS
        lesson.current_step = open_steps[0]
        return
    lesson.status = LessonStatus.COMPLETED
    lesson.current_step = Step.CONVERSATION.value
    lesson.score = compute_mean_score(list(scores_by_step.values()))
    lesson.completed_at = get_current_time()
    await record_activity(session, user, finished_at)
