import asyncio
import hashlib
from datetime import date
from pathlib import Path
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.errors import NotFoundError
from ojeada.llm.claims import hold_claim
from ojeada.llm.client import get_model_client
from ojeada.media import write_file_atomically
from ojeada.photos.analysis import analyze_photo
from ojeada.photos.images import NormalizedImage, normalize_image_in_thread
from ojeada.photos.models import Photo, PhotoKind
from ojeada.photos.schemas import PhotoAnalysis, PhotoReference
from ojeada.photos.storage import build_storage_key
from ojeada.quotas.budgets import spend_model_calls
from ojeada.quotas.models import QuotaKind
from ojeada.quotas.service import check_quota
from ojeada.teaching.learner import build_learner_context


async def create_snap(context: AppContext, session: AsyncSession, user: User, data: bytes) -> Photo:
    """Analyze and store an upload. A repeated or concurrent upload of `data` gets the same photo.

    Nothing is stored unless the analysis accepts the photo.
    """
    await check_quota(session, user, QuotaKind.LESSON, user.local_date)
    learner = build_learner_context(user)
    # The analysis holds translations, so it cannot be reused after a change of language.
    upload_hash = hashlib.sha256(
        f"{user.id}:{learner.native_language}:".encode() + data
    ).hexdigest()
    async with hold_claim(session, upload_hash, context.settings.llm_timeout_seconds):
        previous = select(Photo).where(Photo.owner_id == user.id, Photo.upload_hash == upload_hash)
        if photo := (await session.exec(previous)).first():
            # Keeps the snap sweep away from it until its lesson is created.
            photo.created_at = get_current_time()
            return photo
        await spend_model_calls(session, user)
        image = await normalize_image_in_thread(data)
        analysis = await analyze_photo(get_model_client(context), learner, image.jpeg)
        return await store_photo(
            session,
            context.settings.media_directory,
            image,
            kind=PhotoKind.SNAP,
            analysis=analysis,
            owner_id=user.id,
            upload_hash=upload_hash,
        )


async def store_photo(
    session: AsyncSession,
    media_directory: Path,
    image: NormalizedImage,
    *,
    kind: PhotoKind,
    analysis: PhotoAnalysis | None = None,
    available_on: date | None = None,
    owner_id: UUID | None = None,
    upload_hash: str | None = None,
) -> Photo:
    """Insert the row and write the file. Does not commit."""
    photo_id = uuid4()
    photo = Photo(
        id=photo_id,
        owner_id=owner_id,
        kind=kind,
        storage_key=build_storage_key(photo_id),
        width=image.width,
        height=image.height,
        analysis=analysis.model_dump(mode="json") if analysis else None,
        upload_hash=upload_hash,
        available_on=available_on,
    )
    session.add(photo)
    await session.flush()
    await asyncio.to_thread(write_file_atomically, media_directory / photo.storage_key, image.jpeg)
    return photo


async def get_readable_photo(session: AsyncSession, user: User, photo_id: UUID) -> Photo:
    photo = await session.get(Photo, photo_id)
    if photo is None or not _is_readable(photo, user):
        raise NotFoundError("We couldn't find that photo.")
    return photo


def _is_readable(photo: Photo, user: User) -> bool:
    if photo.kind is PhotoKind.DAILY:
        return photo.available_on is not None and photo.available_on <= user.local_date
    return photo.kind is PhotoKind.TOPIC or photo.owner_id == user.id


def build_photo_reference(photo: Photo) -> PhotoReference:
    return PhotoReference(id=photo.id, width=photo.width, height=photo.height)
