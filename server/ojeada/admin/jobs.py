from datetime import timedelta

from sqlmodel import col, delete, select

from ojeada.admin.models import OperatorSession
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.daily_photos.publishing import delete_upload
from ojeada.photos.models import Photo, PhotoKind
from ojeada.scheduler import IntervalJob

UNPUBLISHED_UPLOAD_RETENTION = timedelta(days=7)


async def delete_unpublished_uploads(context: AppContext) -> None:
    next_upload = (
        select(Photo)
        .where(
            Photo.kind == PhotoKind.DAILY,
            col(Photo.available_on).is_(None),
            Photo.created_at < get_current_time() - UNPUBLISHED_UPLOAD_RETENTION,
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory() as session:
        while photo := (await session.exec(next_upload)).first():
            await delete_upload(session, context.settings.media_directory, photo)


async def delete_expired_operator_sessions(context: AppContext) -> None:
    async with context.session_factory() as session:
        is_expired = col(OperatorSession.expires_at) <= get_current_time()
        await session.exec(delete(OperatorSession).where(is_expired))
        await session.commit()


JOBS = [
    IntervalJob(delete_unpublished_uploads, timedelta(days=1)),
    IntervalJob(delete_expired_operator_sessions, timedelta(days=1)),
]
