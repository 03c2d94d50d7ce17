import secrets
from datetime import date
from pathlib import Path
from typing import Any

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, FileSystemLoader, StrictUndefined

ADMIN_PATH = "/admin"
ADMIN_DIRECTORY = Path(__file__).parent

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def format_long_date(value: date) -> str:
    return f"{value:%A} {value.day} {value:%B %Y}"


def format_short_date(value: date) -> str:
    return f"{value.day} {value:%b}"


environment = Environment(
    loader=FileSystemLoader(ADMIN_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals["admin_path"] = ADMIN_PATH
environment.filters.update(long_date=format_long_date, short_date=format_short_date)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request, template_name: str, status_code: int = 200, **values: Any
) -> HTMLResponse:
    common_values = {
        "csrf_token": request.session.setdefault("csrf_token", secrets.token_urlsafe(32)),
        "notice": request.session.pop("notice", None),
        "operator_email": getattr(request.state, "operator_email", None),
    }
    return templates.TemplateResponse(
        request, template_name, common_values | values, status_code, PAGE_HEADERS
    )


def redirect_to(path: str) -> RedirectResponse:
    return RedirectResponse(ADMIN_PATH + path, status_code=303)
