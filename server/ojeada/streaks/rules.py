from collections.abc import Iterable
from datetime import date, datetime


def get_activity_date(occurred_at: datetime, now: datetime) -> date:
    """Return the date at the UTC offset of `occurred_at`, which is clamped to `now`."""
    if occurred_at > now:
        return now.astimezone(occurred_at.tzinfo).date()
    return occurred_at.date()


def measure_run_lengths(active_dates: Iterable[date]) -> list[int]:
    """Return the length of each run of consecutive dates, oldest run first."""
    run_lengths: list[int] = []
    previous_date = None
    for active_date in sorted(set(active_dates)):
        if previous_date and (active_date - previous_date).days == 1:
            run_lengths[-1] += 1
        else:
            run_lengths.append(1)
        previous_date = active_date
    return run_lengths


def is_streak_broken(last_active_date: date, today: date) -> bool:
    return (today - last_active_date).days > 1
