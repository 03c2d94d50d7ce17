from datetime import date, timedelta

from fastapi import APIRouter, Request, Response

from ojeada.admin.pages import redirect_to, render_page
from ojeada.clock import get_current_time
from ojeada.context import DatabaseSession
from ojeada.daily_photos.drafts import parse_date
from ojeada.daily_photos.publishing import list_publications

PAGE_DAY_COUNT = 14

router = APIRouter()


def list_page_dates(first_date: date) -> list[date]:
    return [first_date + timedelta(days=day_offset) for day_offset in range(PAGE_DAY_COUNT)]


def redirect_to_schedule(request: Request, shown_date: date, notice: str) -> Response:
    """Redirect to the schedule page that contains `shown_date`."""
    request.session["notice"] = notice
    days_into_page = (shown_date - get_current_time().date()).days % PAGE_DAY_COUNT
    return redirect_to(f"/?start={shown_date - timedelta(days=days_into_page)}")


@router.get("/")
async def show_schedule(request: Request, session: DatabaseSession, start: str = "") -> Response:
    today = get_current_time().date()
    dates = list_page_dates(parse_date(start) or today)
    upcoming_dates = list_page_dates(today)
    upcoming_publications = await list_publications(session, today, upcoming_dates[-1])
    return render_page(
        request,
        "schedule.html",
        today=today,
        dates=dates,
        publications=await list_publications(session, dates[0], dates[-1]),
        upcoming_dates=upcoming_dates,
        unscheduled_dates=[day for day in upcoming_dates if day not in upcoming_publications],
        previous_start=dates[0] - timedelta(days=PAGE_DAY_COUNT),
        next_start=dates[0] + timedelta(days=PAGE_DAY_COUNT),
    )
