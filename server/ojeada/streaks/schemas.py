from datetime import date

from ojeada.schemas import ApiModel


class StreakSummary(ApiModel):
    """`current` is 0 once a whole day has been missed."""

    current: int
    longest: int
    last_active_date: date | None
    recent_active_dates: list[date]
