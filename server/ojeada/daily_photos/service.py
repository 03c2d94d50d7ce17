from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.daily_photos.models import DailyPhoto
from ojeada.errors import NotFoundError


async def find_current_daily_photo(session: AsyncSession, local_date: date) -> DailyPhoto | None:
    """Return the photo of `local_date`, else the latest earlier one."""
    statement = (
        select(DailyPhoto)
        .where(DailyPhoto.date <= local_date)
        .order_by(col(DailyPhoto.date).desc())
        .limit(1)
    )
    return (await session.exec(statement)).first()


async def get_visible_daily_photo(
    session: AsyncSession, daily_id: UUID, local_date: date
) -> DailyPhoto:
    """Raise NotFoundError if the photo is missing or its date is after `local_date`."""
    daily_photo = await session.get(DailyPhoto, daily_id)
    if daily_photo is None or daily_photo.date > local_date:
        raise NotFoundError("This Photo of the Day isn't available.")
    return daily_photo
