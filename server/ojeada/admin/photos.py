"""Upload, editor, preview, publication and deletion of one photo."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response, UploadFile
from fastapi.responses import FileResponse

from ojeada.admin.forms import SubmittedDraft
from ojeada.admin.pages import format_long_date, redirect_to, render_page
from ojeada.admin.schedule import redirect_to_schedule
from ojeada.clock import get_current_time
from ojeada.context import Context, DatabaseSession
from ojeada.daily_photos import publishing
from ojeada.daily_photos.drafts import Draft, DraftError, FieldErrors, build_draft, parse_date
from ojeada.daily_photos.geometry import sort_largest_first
from ojeada.errors import InvalidInputError, NotFoundError, PayloadTooLargeError
from ojeada.media import IMMUTABLE_FILE_HEADERS
from ojeada.photos.images import MAX_UPLOAD_BYTES
from ojeada.photos.models import Photo
from ojeada.photos.storage import find_photo_file

router = APIRouter(prefix="/photos")


async def get_path_photo(photo_id: UUID, session: DatabaseSession) -> Photo:
    return await publishing.get_upload(session, photo_id)


PathPhoto = Annotated[Photo, Depends(get_path_photo, scope="function")]


def render_upload_page(
    request: Request, date: str, status_code: int = 200, error: str | None = None
) -> Response:
    return render_page(
        request,
        "upload.html",
        status_code,
        date=parse_date(date) or get_current_time().date(),
        error=error,
        max_upload_bytes=MAX_UPLOAD_BYTES,
    )


def render_editor(request: Request, photo: Photo, draft: Draft, errors: FieldErrors) -> Response:
    status_code = 422 if errors else 200
    return render_page(request, "editor.html", status_code, photo=photo, draft=draft, errors=errors)


@router.get("/new")
async def show_upload_form(request: Request, date: str = "") -> Response:
    return render_upload_page(request, date)


@router.post("/new")
async def upload_photo(
    request: Request, context: Context, session: DatabaseSession, file: UploadFile, date: str = ""
) -> Response:
    media_directory = context.settings.media_directory
    try:
        photo = await publishing.store_upload(session, media_directory, await file.read())
    except (InvalidInputError, PayloadTooLargeError) as error:
        return render_upload_page(request, date, error.status_code, error.message)
    await session.commit()
    return redirect_to(f"/photos/{photo.id}?date={parse_date(date) or ''}")


@router.get("/{photo_id}")
async def show_editor(
    request: Request, session: DatabaseSession, photo: PathPhoto, date: str = ""
) -> Response:
    publication = await publishing.find_publication(session, photo)
    draft = build_draft(publication) if publication else Draft(date)
    return render_editor(request, photo, draft, errors={})


@router.post("/{photo_id}")
async def resume_editing(request: Request, photo: PathPhoto, draft: SubmittedDraft) -> Response:
    return render_editor(request, photo, draft, errors={})


@router.post("/{photo_id}/preview")
async def show_preview(
    request: Request, session: DatabaseSession, photo: PathPhoto, draft: SubmittedDraft
) -> Response:
    try:
        content = await publishing.check_draft(session, photo, draft)
    except DraftError as error:
        return render_editor(request, photo, draft, error.field_errors)
    stacking_order = sort_largest_first([draft_object.polygon for draft_object in draft.objects])
    return render_page(
        request, "preview.html", photo=photo, content=content, stacking_order=stacking_order
    )


@router.post("/{photo_id}/publish")
async def publish_photo(
    request: Request, session: DatabaseSession, photo: PathPhoto, draft: SubmittedDraft
) -> Response:
    try:
        content = await publishing.check_draft(session, photo, draft)
        await publishing.publish_photo(session, photo, content)
    except DraftError as error:
        return render_editor(request, photo, draft, error.field_errors)
    await session.commit()
    notice = f"“{content.title}” is published for {format_long_date(content.date)}."
    return redirect_to_schedule(request, content.date, notice)


@router.post("/{photo_id}/delete")
async def delete_photo(
    request: Request, context: Context, session: DatabaseSession, photo: PathPhoto
) -> Response:
    shown_date = photo.available_on or get_current_time().date()
    await publishing.delete_upload(session, context.settings.media_directory, photo)
    return redirect_to_schedule(request, shown_date, "The photo is deleted.")


@router.get("/{photo_id}/image")
async def get_image(context: Context, photo: PathPhoto, thumbnail: bool = False) -> Response:
    path = await asyncio.to_thread(
        find_photo_file, context.settings.media_directory, photo.storage_key, thumbnail
    )
    if path is None:
        raise NotFoundError("This photo's file is missing from the media directory.")
    return FileResponse(path, media_type="image/jpeg", headers=IMMUTABLE_FILE_HEADERS)
