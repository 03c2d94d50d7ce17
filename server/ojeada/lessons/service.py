"""Creating, cancelling and deleting lessons."""

import random
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.enums import NativeLanguage
from ojeada.errors import InvalidInputError, NotFoundError
from ojeada.lessons.generation import MODEL_CALL_COUNT, fail_generation
from ojeada.lessons.models import Lesson, LessonFailure
from ojeada.lessons.queries import get_lesson
from ojeada.lessons.schemas import LessonRequest
from ojeada.lessons.tasks import LessonInput, TopicContext
from ojeada.photos.analysis import build_scene
from ojeada.photos.models import Photo, PhotoKind
from ojeada.photos.schemas import PhotoAnalysis
from ojeada.photos.service import get_readable_photo
from ojeada.quotas.budgets import count_generation, spend_model_calls
from ojeada.quotas.models import QuotaKind, QuotaReservation
from ojeada.quotas.service import reserve_quota
from ojeada.teaching.learner import build_learner_context
from ojeada.topics.service import get_lesson_topic
from ojeada.vocabulary.service import list_due_lemmas

REVIEW_WORD_COUNT = 5
TOPIC_WORD_COUNT = 8


async def find_requested_lesson(
    session: AsyncSession, user: User, lesson_id: UUID
) -> Lesson | None:
    """Return the lesson of a repeated request. Takes the user's lock for create_lesson."""
    await lock_user(session, user.id)
    if await session.get(Lesson, lesson_id):
        return await get_lesson(session, user, lesson_id)
    # A deleted lesson keeps its reservation, which must not pay for a second lesson.
    if await session.get(QuotaReservation, (user.id, QuotaKind.LESSON, lesson_id)):
        raise NotFoundError("That lesson has been deleted.")
    return None


async def create_lesson(session: AsyncSession, user: User, request: LessonRequest) -> Lesson:
    """Use the quota and commit a lesson in status `generating`."""
    photo, topic = await _get_subject(session, user, request)
    analysis = PhotoAnalysis.model_validate(photo.analysis)
    learner = build_learner_context(user)
    document = LessonInput(
        learner=learner,
        scene=build_scene(analysis),
        topic=topic,
        review_words=await list_due_lemmas(session, user, REVIEW_WORD_COUNT),
    )
    needs_translation = (
        photo.kind is PhotoKind.TOPIC and learner.native_language is not NativeLanguage.ENGLISH
    )
    objects = [] if needs_translation else analysis.objects
    lesson = Lesson(
        id=request.id,
        user_id=user.id,
        photo_id=photo.id,
        photo=photo,
        topic_id=request.topic_id,
        title=analysis.title,
        level=learner.level,
        language=learner.native_language,
        model_input=document.model_dump(mode="json"),
        objects=[item.model_dump(mode="json") for item in objects],
        counts_for_day=await reserve_quota(session, user, QuotaKind.LESSON, request.id),
    )
    session.add(lesson)
    await count_generation(session, user)
    await spend_model_calls(session, user, MODEL_CALL_COUNT)
    return lesson


async def _get_subject(
    session: AsyncSession, user: User, request: LessonRequest
) -> tuple[Photo, TopicContext | None]:
    topic = await get_lesson_topic(session, user, request.topic_id) if request.topic_id else None
    topic_photo_id = topic.photo_id if topic else None
    photo_id = request.photo_id or topic_photo_id
    if photo_id is None:
        raise InvalidInputError("This lesson needs a photo.", code="photo_required")
    photo = await get_readable_photo(session, user, photo_id)
    # A locked topic's photo is readable, but must not lead to a lesson without the topic's check.
    if photo.kind is not PhotoKind.SNAP and photo.id != topic_photo_id:
        raise NotFoundError("We couldn't find that photo.")
    if topic is None:
        return photo, None
    words = random.sample(topic.lemmas, min(TOPIC_WORD_COUNT, len(topic.lemmas)))
    return photo, TopicContext(title=topic.title, words=words)


async def cancel_lesson(session: AsyncSession, user: User, lesson_id: UUID) -> Lesson:
    """Fail and refund the lesson if it is still generating; otherwise return it unchanged."""
    lesson = await get_lesson(session, user, lesson_id, for_update=True)
    await fail_generation(session, lesson, LessonFailure.CANCELLED)
    await session.commit()
    return lesson


async def delete_lesson(session: AsyncSession, user: User, lesson_id: UUID) -> None:
    await session.delete(await get_lesson(session, user, lesson_id, for_update=True))
    await session.commit()
