import tomllib
from datetime import date, timedelta
from pathlib import Path
from typing import Any

from sqlmodel import func, select

from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.daily_photos.drafts import Draft, DraftObject, validate_draft
from ojeada.daily_photos.geometry import Point
from ojeada.daily_photos.models import DailyPhoto
from ojeada.daily_photos.publishing import list_publications, publish_photo, store_upload
from ojeada.settings import SERVER_DIRECTORY

PHOTO_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "photos"
SAMPLES = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))["photos"]


def parse_points(points: str) -> list[Point]:
    pairs = (point.split(",") for point in points.split())
    return [(int(x) / 1000, int(y) / 1000) for x, y in pairs]


def build_sample_draft(sample: dict[str, Any], publication_date: date) -> Draft:
    objects = [
        DraftObject(tagged["label_es"], tagged["label_en"], parse_points(tagged["points"]))
        for tagged in sample["objects"]
    ]
    return Draft(publication_date.isoformat(), sample["title"], objects)


async def seed_daily_photos(context: AppContext) -> None:
    """Publish a sample on each free date from yesterday (UTC) to four days ahead."""
    yesterday = get_current_time().date() - timedelta(days=1)
    dates = [yesterday + timedelta(days=day_offset) for day_offset in range(len(SAMPLES))]
    async with context.session_factory() as session:
        publications = await list_publications(session, dates[0], dates[-1])
        # Counting from the first published date continues the rotation on later runs.
        rotation_start = (await session.exec(select(func.min(DailyPhoto.date)))).one() or yesterday
        for free_date in (day for day in dates if day not in publications):
            sample = SAMPLES[(free_date - rotation_start).days % len(SAMPLES)]
            data = (PHOTO_DIRECTORY / sample["photo"]).read_bytes()
            photo = await store_upload(session, context.settings.media_directory, data)
            content = validate_draft(build_sample_draft(sample, free_date))
            await publish_photo(session, photo, content)
        await session.commit()
