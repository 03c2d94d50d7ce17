import asyncio
import hashlib
from pathlib import Path

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.context import AppContext
from ojeada.media import write_file_atomically
from ojeada.photos.images import normalize_image, normalize_image_in_thread
from ojeada.photos.models import Photo, PhotoKind
from ojeada.photos.service import store_photo
from ojeada.topics.built_in import BuiltInTopic, load_built_in_topics
from ojeada.topics.models import Topic, TopicStatus
from ojeada.topics.schemas import TopicContent

CONTENT_FIELDS = set(TopicContent.model_fields)


async def install_built_in_topics(context: AppContext) -> None:
    """Insert or update the built-in topics. Every worker process calls this at start-up."""
    async with context.session_factory() as session:
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(__name__))))
        for built_in in load_built_in_topics():
            photo = await _install_photo(session, context.settings.media_directory, built_in)
            definition = built_in.definition
            columns = definition.model_dump(exclude={*CONTENT_FIELDS, "photo"})
            content = definition.model_dump(mode="json", include=CONTENT_FIELDS)
            topic = await session.get(Topic, built_in.id) or Topic(
                id=built_in.id, title=definition.title, status=TopicStatus.READY
            )
            session.add(
                topic.sqlmodel_update({**columns, "content": content, "photo_id": photo.id})
            )
        await session.commit()


async def _install_photo(
    session: AsyncSession, media_directory: Path, built_in: BuiltInTopic
) -> Photo:
    """Return the topic's photo, storing a new one if its bytes or analysis have changed.

    A replaced photo stays, because lessons and saved words refer to it.
    """
    analysis = built_in.definition.photo
    source_hash = hashlib.sha256(analysis.model_dump_json().encode() + built_in.jpeg).hexdigest()
    statement = select(Photo).join(Topic).where(Topic.id == built_in.id)
    photo = (await session.exec(statement.where(Photo.upload_hash == source_hash))).first()
    if photo is None:
        return await store_photo(
            session,
            media_directory,
            await normalize_image_in_thread(built_in.jpeg),
            kind=PhotoKind.TOPIC,
            analysis=analysis,
            upload_hash=source_hash,
        )
    await asyncio.to_thread(_restore_missing_file, media_directory / photo.storage_key, built_in)
    return photo


def _restore_missing_file(path: Path, built_in: BuiltInTopic) -> None:
    if not path.exists():
        write_file_atomically(path, normalize_image(built_in.jpeg).jpeg)
