import asyncio
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from ojeada.accounts.dependencies import CurrentUser
from ojeada.context import Context, DatabaseSession
from ojeada.errors import NotFoundError
from ojeada.media import IMMUTABLE_FILE_HEADERS
from ojeada.photos.schemas import PhotoAnalysis, UploadedPhoto
from ojeada.photos.service import create_snap, get_readable_photo
from ojeada.photos.storage import find_photo_file

router = APIRouter(prefix="/photos", tags=["photos"])


@router.post("")
async def upload_photo(
    file: UploadFile, context: Context, session: DatabaseSession, user: CurrentUser
) -> UploadedPhoto:
    photo = await create_snap(context, session, user, await file.read())
    return UploadedPhoto(
        id=photo.id,
        width=photo.width,
        height=photo.height,
        storage_key=photo.storage_key,
        analysis=PhotoAnalysis.model_validate(photo.analysis),
    )


@router.get("/{id}", response_class=FileResponse)
async def get_photo(
    id: UUID,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    size: Literal["full", "thumbnail"] = "full",
) -> FileResponse:
    photo = await get_readable_photo(session, user, id)
    path = await asyncio.to_thread(
        find_photo_file, context.settings.media_directory, photo.storage_key, size == "thumbnail"
    )
    if path is None:
        raise NotFoundError("We couldn't find that photo.")
    return FileResponse(path, media_type="image/jpeg", headers=IMMUTABLE_FILE_HEADERS)
