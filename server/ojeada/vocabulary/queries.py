"""Reads saved words, joined with their photos' dimensions, as API models."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.photos.models import Photo
from ojeada.photos.schemas import PhotoReference, Position
from ojeada.vocabulary.models import SavedWord
from ojeada.vocabulary.schemas import Word, WordPage


async def list_words(
    session: AsyncSession, user: User, cursor: UUID | None, limit: int
) -> WordPage:
    """Return up to `limit` words in order of id, starting after the id `cursor`."""
    statement = (
        select(SavedWord)
        .where(SavedWord.user_id == user.id)
        .order_by(col(SavedWord.id))
        .limit(limit + 1)
    )
    if cursor:
        statement = statement.where(SavedWord.id > cursor)
    words = list(await session.exec(statement))
    return WordPage(
        items=await serialize_words(session, words[:limit]),
        next_cursor=words[limit - 1].id if len(words) > limit else None,
    )


async def serialize_words(session: AsyncSession, words: list[SavedWord]) -> list[Word]:
    photo_ids = {word.photo_id for word in words if word.photo_id}
    statement = select(Photo.id, Photo.width, Photo.height).where(col(Photo.id).in_(photo_ids))
    photos: dict[UUID | None, PhotoReference] = {
        photo_id: PhotoReference(id=photo_id, width=width, height=height)
        for photo_id, width, height in await session.exec(statement)
    }
    return [build_word(word, photos.get(word.photo_id)) for word in words]


async def serialize_word(session: AsyncSession, word: SavedWord) -> Word:
    return (await serialize_words(session, [word]))[0]


def build_word(word: SavedWord, photo: PhotoReference | None) -> Word:
    position = None
    if photo and word.position_x is not None and word.position_y is not None:
        position = Position(x=word.position_x, y=word.position_y)
    return Word(**word.model_dump(), photo=photo, position=position)
