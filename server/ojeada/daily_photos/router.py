from fastapi import APIRouter, BackgroundTasks

from ojeada.accounts.dependencies import CurrentUser
from ojeada.context import Context, DatabaseSession
from ojeada.daily_photos.objects import translate_objects
from ojeada.daily_photos.schemas import DailyPhotoDetail
from ojeada.daily_photos.service import find_current_daily_photo
from ojeada.photos.service import build_photo_reference, get_readable_photo
from ojeada.tutor.corrections import find_daily_correction

router = APIRouter(tags=["daily photo"])


@router.get("/daily-photo")
async def get_daily_photo(
    context: Context, session: DatabaseSession, user: CurrentUser, background_tasks: BackgroundTasks
) -> DailyPhotoDetail | None:
    """The photo of the learner's local date, else the latest earlier one, else null."""
    daily_photo = await find_current_daily_photo(session, user.local_date)
    if daily_photo is None:
        return None
    photo = await get_readable_photo(session, user, daily_photo.photo_id)
    correction = await find_daily_correction(session, user.id, daily_photo.id)
    # Releases the connection before the translation, which may call the model.
    await session.commit()
    language, objects = await translate_objects(
        context, user, daily_photo.objects, background_tasks
    )
    return DailyPhotoDetail(
        id=daily_photo.id,
        date=daily_photo.date,
        title=daily_photo.title,
        photo=build_photo_reference(photo),
        language=language,
        objects=objects,
        correction=correction,
    )
