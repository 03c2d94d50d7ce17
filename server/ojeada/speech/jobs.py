import asyncio
from datetime import timedelta

from sqlmodel import col, delete, select

from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.scheduler import IntervalJob
from ojeada.speech.models import CachedAudio
from ojeada.speech.service import get_audio_path

AUDIO_RETENTION = timedelta(days=30)
SWEEP_BATCH_SIZE = 500


async def delete_unused_audio(context: AppContext) -> None:
    unused_keys = (
        select(CachedAudio.key)
        .where(CachedAudio.last_used_at < get_current_time() - AUDIO_RETENTION)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory() as session:
        while keys := (await session.exec(unused_keys)).all():
            # Files go first: after a crash, a row without its file is synthesized or swept again.
            for key in keys:
                path = get_audio_path(context.settings.media_directory, key)
                await asyncio.to_thread(path.unlink, missing_ok=True)
            await session.exec(delete(CachedAudio).where(col(CachedAudio.key).in_(keys)))
            await session.commit()


JOBS = [IntervalJob(delete_unused_audio, timedelta(hours=6))]
