import asyncio
from datetime import timedelta

from sqlmodel import col, delete, select

from ojeada.accounts.models import User
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.photos.models import Photo
from ojeada.photos.storage import delete_photo_files
from ojeada.scheduler import IntervalJob

# Lets requests and background tasks that started before the deletion finish their writes.
DELETION_DELAY = timedelta(hours=1)


async def erase_deleted_users(context: AppContext) -> None:
    """Remove each deleted user's photo files and row. Foreign keys cascade to all other rows."""
    next_user_id = (
        select(User.id)
        .where(col(User.deleted_at) <= get_current_time() - DELETION_DELAY)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    media_directory = context.settings.media_directory
    async with context.session_factory() as session:
        while user_id := (await session.exec(next_user_id)).first():
            storage_keys = await session.exec(
                select(Photo.storage_key).where(Photo.owner_id == user_id)
            )
            # Files go first: after a crash the rows remain, and the next run repeats the work.
            for storage_key in storage_keys:
                await asyncio.to_thread(delete_photo_files, media_directory, storage_key)
            await session.exec(delete(User).where(col(User.id) == user_id))
            await session.commit()


JOBS = [IntervalJob(erase_deleted_users, timedelta(hours=1))]
