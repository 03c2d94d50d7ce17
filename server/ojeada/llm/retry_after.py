from datetime import UTC, datetime
from email.utils import parsedate_to_datetime

DEFAULT_RETRY_DELAY_SECONDS = 0.25


def parse_retry_after(header: str | None) -> float:
    """Return the seconds to wait for a Retry-After `header`: a number, an HTTP date or absent."""
    if header is None:
        return DEFAULT_RETRY_DELAY_SECONDS
    try:
        return max(0.0, float(header))
    except ValueError:
        pass
    try:
        retry_at = parsedate_to_datetime(header)
    except ValueError:
        return DEFAULT_RETRY_DELAY_SECONDS
    return max(
        0.0, (retry_at.replace(tzinfo=retry_at.tzinfo or UTC) - datetime.now(UTC)).total_seconds()
    )
