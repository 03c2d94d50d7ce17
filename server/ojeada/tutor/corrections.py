"""Correcting the description of a lesson's photo or of the Photo of the Day."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.errors import NotFoundError
from ojeada.llm.client import ModelClient
from ojeada.quotas.budgets import spend_model_calls
from ojeada.tutor.assessment import build_assessment
from ojeada.tutor.models import Correction
from ojeada.tutor.schemas import CorrectionRequest, CorrectionResult
from ojeada.tutor.tasks import CORRECTION_TASK, CorrectionInput


async def create_correction(
    session: AsyncSession,
    model: ModelClient,
    user: User,
    request: CorrectionRequest,
    document: CorrectionInput,
    record_progress: Callable[[Correction], Awaitable[None]],
) -> CorrectionResult:
    """Correct `document.text` once per `request.id`.

    `record_progress` runs for a new correction, before it is inserted in the same transaction.
    """
    if stored := await _find_correction(session, user, request.id):
        return build_correction_result(stored)
    await spend_model_calls(session, user)
    output = await model.generate(CORRECTION_TASK, document)

    await lock_user(session, user.id)
    if stored := await _find_correction(session, user, request.id):
        return build_correction_result(stored)
    correction = Correction(
        id=request.id,
        user_id=user.id,
        lesson_id=request.lesson_id,
        daily_id=request.daily_id,
        feedback=output.feedback,
        **build_assessment(document.text, output).model_dump(),
    )
    await record_progress(correction)
    session.add(correction)
    await session.commit()
    return build_correction_result(correction)


async def _find_correction(
    session: AsyncSession, user: User, correction_id: UUID
) -> Correction | None:
    correction = await session.get(Correction, correction_id)
    if correction and correction.user_id != user.id:
        raise NotFoundError
    return correction


async def find_daily_correction(
    session: AsyncSession, user_id: UUID, daily_id: UUID
) -> CorrectionResult | None:
    """Return the learner's latest correction for a Photo of the Day."""
    statement = (
        select(Correction)
        .where(Correction.user_id == user_id, Correction.daily_id == daily_id)
        .order_by(col(Correction.created_at).desc())
        .limit(1)
    )
    correction = (await session.exec(statement)).first()
    return build_correction_result(correction) if correction else None


def build_correction_result(correction: Correction) -> CorrectionResult:
    return CorrectionResult.model_validate(correction.model_dump())
