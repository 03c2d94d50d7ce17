"""A long learning history, made of copies of the sample resources."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import SQLModel, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_api.resources import SampleResources
from ojeada.lessons.models import Lesson
from ojeada.photos.models import Photo
from ojeada.tutor.models import ChatMessage, ChatThread
from ojeada.vocabulary.models import SavedWord

WORDS_PER_LESSON = 50
MESSAGES_PER_LESSON = 10


async def add_history(session: AsyncSession, resources: SampleResources, lesson_count: int) -> None:
    """Add `lesson_count` lessons, each with its own photo, saved words and chat messages."""
    photo = await session.get_one(Photo, UUID(resources.photo_id))
    lesson = await session.get_one(Lesson, UUID(resources.lesson_id))
    word = await session.get_one(SavedWord, (resources.learner.id, UUID(resources.word_id)))
    thread = await session.get_one(ChatThread, UUID(resources.thread_id))
    message = (await session.exec(select(ChatMessage).filter_by(thread_id=thread.id))).all()[0]
    photo_ids = [uuid4() for _ in range(lesson_count)]
    lesson_changes = [
        {"photo_id": photo_id, "started_at": lesson.started_at - timedelta(hours=index + 1)}
        for index, photo_id in enumerate(photo_ids)
    ]
    word_changes = [
        {"photo_id": photo_id, "lemma_key": f"{photo_id}:{index}"}
        for photo_id in photo_ids
        for index in range(WORDS_PER_LESSON)
    ]
    message_count = lesson_count * MESSAGES_PER_LESSON
    message_changes = [{"sequence": thread.message_count + index} for index in range(message_count)]
    await _insert_copies(session, photo, [{"id": id, "upload_hash": None} for id in photo_ids])
    await _insert_copies(session, lesson, lesson_changes)
    await _insert_copies(session, word, word_changes)
    await _insert_copies(session, message, message_changes)
    thread.message_count += message_count
    await session.commit()


async def _insert_copies(
    session: AsyncSession, row: SQLModel, changes: list[dict[str, Any]]
) -> None:
    """Insert one copy of `row` for each item of `changes`, with a new id."""
    values = row.model_dump()
    copies = [values | {"id": uuid4()} | change for change in changes]
    await session.exec(insert(type(row)), params=copies)
