"""Operators' changes. An uploaded photo is hidden from learners until a DailyPhoto uses it."""

import asyncio
from datetime import date
from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.daily_photos.drafts import Draft, DraftError, ValidDraft, validate_draft
from ojeada.daily_photos.models import DailyPhoto
from ojeada.errors import NotFoundError
from ojeada.photos.images import normalize_image_in_thread
from ojeada.photos.models import Photo, PhotoKind
from ojeada.photos.service import store_photo
from ojeada.photos.storage import delete_photo_files

DATE_TAKEN_ERRORS = {"date": "This date already has a photo. Choose another."}


async def store_upload(session: AsyncSession, media_directory: Path, data: bytes) -> Photo:
    image = await normalize_image_in_thread(data)
    return await store_photo(session, media_directory, image, kind=PhotoKind.DAILY)


async def get_upload(session: AsyncSession, photo_id: UUID) -> Photo:
    """Return a photo that an operator uploaded. Learners' snaps are never returned."""
    photo = await session.get(Photo, photo_id)
    if photo is None or photo.kind is not PhotoKind.DAILY:
        raise NotFoundError("This photo doesn't exist. It may have been deleted.")
    return photo


async def find_publication(session: AsyncSession, photo: Photo) -> DailyPhoto | None:
    return (await session.exec(select(DailyPhoto).where(DailyPhoto.photo_id == photo.id))).first()


async def list_publications(
    session: AsyncSession, first_date: date, last_date: date
) -> dict[date, DailyPhoto]:
    statement = select(DailyPhoto).where(col(DailyPhoto.date).between(first_date, last_date))
    return {daily_photo.date: daily_photo for daily_photo in await session.exec(statement)}


async def check_draft(session: AsyncSession, photo: Photo, draft: Draft) -> ValidDraft:
    """Raise DraftError if `draft` is invalid or another photo has its date."""
    content = await asyncio.to_thread(validate_draft, draft)
    publications = await list_publications(session, content.date, content.date)
    if any(publication.photo_id != photo.id for publication in publications.values()):
        raise DraftError(DATE_TAKEN_ERRORS)
    return content


async def publish_photo(session: AsyncSession, photo: Photo, content: ValidDraft) -> None:
    """Create or update the DailyPhoto of `photo`. Raises DraftError if the date is taken."""
    values = {"date": content.date, "title": content.title, "objects": content.objects}
    statement = (
        insert(DailyPhoto)
        .values(photo_id=photo.id, **values)
        .on_conflict_do_update(index_elements=["photo_id"], set_=values)
    )
    try:
        async with session.begin_nested():
            await session.exec(statement)
    except IntegrityError as error:
        raise DraftError(DATE_TAKEN_ERRORS) from error
    photo.available_on = content.date


async def delete_upload(session: AsyncSession, media_directory: Path, photo: Photo) -> None:
    """Delete `photo`, its publication and its files. Commits."""
    await session.exec(delete(DailyPhoto).where(col(DailyPhoto.photo_id) == photo.id))
    await session.exec(delete(Photo).where(col(Photo.id) == photo.id))
    await session.commit()
    await asyncio.to_thread(delete_photo_files, media_directory, photo.storage_key)
