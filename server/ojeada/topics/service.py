"""Listing, access checks and deletion of topics."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import defer
from sqlmodel import col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import Profile, User
from ojeada.errors import ConflictError, NotFoundError, PremiumRequiredError
from ojeada.photos.models import Photo
from ojeada.photos.service import build_photo_reference
from ojeada.topics.models import Topic, TopicStatus
from ojeada.topics.schemas import TopicContent, TopicSummary


class TopicNotFoundError(NotFoundError):
    message = "We couldn't find that topic."


@dataclass(frozen=True)
class LessonTopic:
    """What a lesson needs from its topic. A custom topic has no `photo_id`."""

    title: str
    photo_id: UUID | None
    lemmas: list[str]


async def list_topics(session: AsyncSession, user: User) -> list[TopicSummary]:
    """Return the user's custom topics, newest first, then the built-in ones by relevance."""
    statement = (
        select(Topic, Photo)
        .outerjoin(Photo)
        .where(or_(col(Topic.owner_id).is_(None), col(Topic.owner_id) == user.id))
        .options(defer(Topic.content, raiseload=True))  # type: ignore[arg-type]
        .order_by(col(Topic.display_order), col(Topic.created_at).desc())
    )
    profile = user.effective_profile
    rows = sorted(
        await session.exec(statement),
        key=lambda row: (row[0].owner_id is None, -_count_matches(row[0], profile)),
    )
    return [build_topic_summary(topic, photo) for topic, photo in rows]


def _count_matches(topic: Topic, profile: Profile) -> int:
    matching_goals = set(topic.goals) & set(profile.goals)
    matching_interests = set(topic.interests) & set(profile.interests)
    return len(matching_goals) + len(matching_interests)


def build_topic_summary(topic: Topic, photo: Photo | None = None) -> TopicSummary:
    return TopicSummary(
        id=topic.id,
        title=topic.title,
        spanish_title=topic.spanish_title,
        description=topic.description,
        is_free=topic.is_free,
        is_custom=topic.owner_id is not None,
        status=topic.status,
        failure_message=topic.failure_message,
        photo=build_photo_reference(photo) if photo else None,
    )


async def get_unlocked_topic(session: AsyncSession, user: User, topic_id: UUID) -> Topic:
    """Raise TopicNotFoundError for another user's topic, and PremiumRequiredError if locked."""
    topic = await session.get(Topic, topic_id)
    if topic is None or topic.owner_id not in (None, user.id):
        raise TopicNotFoundError
    if not topic.is_free and not user.is_premium:
        raise PremiumRequiredError("This topic is part of Ojeada Premium.", code="topic_locked")
    return topic


async def get_lesson_topic(session: AsyncSession, user: User, topic_id: UUID) -> LessonTopic:
    """Raise like `get_unlocked_topic`, and ConflictError if the topic is not ready."""
    topic = await get_unlocked_topic(session, user, topic_id)
    if topic.status is not TopicStatus.READY:
        raise ConflictError("This topic isn't ready yet.", code="topic_not_ready")
    words = TopicContent.model_validate(topic.content).words
    return LessonTopic(topic.title, topic.photo_id, [word.lemma for word in words])


async def delete_custom_topic(session: AsyncSession, user: User, topic_id: UUID) -> None:
    """Delete the topic if `user` owns it, whatever their tier. Any other id changes nothing."""
    await session.exec(
        delete(Topic).where(col(Topic.id) == topic_id, col(Topic.owner_id) == user.id)
    )
