from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from ojeada.clock import get_current_time
from ojeada.context import AppContext


@dataclass(frozen=True)
class IntervalJob:
    """Every worker process runs every job, so `run` must be idempotent."""

    run: Callable[[AppContext], Awaitable[object]]
    interval: timedelta


def create_scheduler(context: AppContext, jobs: Iterable[IntervalJob]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            # A first run at start-up keeps frequent restarts from postponing a job forever.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
            coalesce=True,
        )
    return scheduler
