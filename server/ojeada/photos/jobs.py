import asyncio
from datetime import timedelta

from sqlalchemy import ColumnElement, exists
from sqlmodel import SQLModel, col, delete, select

from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.llm.claims import delete_expired_claims
from ojeada.photos.models import Photo, PhotoKind
from ojeada.photos.storage import delete_photo_files
from ojeada.scheduler import IntervalJob

UNUSED_SNAP_RETENTION = timedelta(days=1)
SWEEP_BATCH_SIZE = 200


def build_unreferenced_conditions() -> list[ColumnElement[bool]]:
    """Return one condition per foreign key to `photo`, so that a new table cannot be missed."""
    return [
        ~exists().where(foreign_key.parent == col(Photo.id))
        for table in SQLModel.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "photo.id"
    ]


async def delete_unused_snaps(context: AppContext) -> None:
    unused_snaps = (
        select(Photo.id, Photo.storage_key)
        .where(
            Photo.kind == PhotoKind.SNAP,
            Photo.created_at < get_current_time() - UNUSED_SNAP_RETENTION,
            *build_unreferenced_conditions(),
        )
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory() as session:
        while storage_keys := dict((await session.exec(unused_snaps)).all()):
            await session.exec(delete(Photo).where(col(Photo.id).in_(storage_keys)))
            # Files go before the commit: after a crash the rows remain, and are swept again.
            for storage_key in storage_keys.values():
                await asyncio.to_thread(
                    delete_photo_files, context.settings.media_directory, storage_key
                )
            await session.commit()


JOBS = [
    IntervalJob(delete_unused_snaps, timedelta(hours=1)),
    IntervalJob(delete_expired_claims, timedelta(hours=1)),
]
