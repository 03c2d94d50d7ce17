import hmac

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException
from starlette.middleware.sessions import SessionMiddleware

from ojeada.admin import access, photos, schedule
from ojeada.admin.operators import OPERATOR_SESSION_LIFETIME
from ojeada.admin.pages import ADMIN_DIRECTORY, ADMIN_PATH, redirect_to, render_page
from ojeada.context import AppContext
from ojeada.errors import ApiError, UnauthorizedError, describe_validation_error


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(UnauthorizedError)
    async def redirect_to_sign_in(request: Request, error: UnauthorizedError) -> Response:
        return redirect_to("/sign-in")

    @app.exception_handler(ApiError)
    async def show_api_error(request: Request, error: ApiError) -> Response:
        return render_page(request, "error.html", error.status_code, message=error.message)

    @app.exception_handler(RequestValidationError)
    async def show_validation_error(request: Request, error: RequestValidationError) -> Response:
        return render_page(request, "error.html", 422, message=describe_validation_error(error))

    @app.exception_handler(HTTPException)
    async def show_http_exception(request: Request, error: HTTPException) -> Response:
        message = "There's no page at this address." if error.status_code == 404 else error.detail
        return render_page(request, "error.html", error.status_code, message=message)


def create_admin_app(context: AppContext) -> FastAPI:
    """Create the operators' site: a separate app, with cookie sessions and HTML errors."""
    app = FastAPI(openapi_url=None, dependencies=[Depends(access.verify_csrf_token)])
    app.state.context = context
    jwt_secret = context.settings.jwt_secret.get_secret_value().encode()
    app.add_middleware(
        SessionMiddleware,
        # A derived key keeps cookie signatures and learners' tokens independent.
        secret_key=hmac.digest(jwt_secret, b"admin-cookie", "sha256").hex(),
        session_cookie="ojeada_admin",
        max_age=int(OPERATOR_SESSION_LIFETIME.total_seconds()),
        path=ADMIN_PATH,
        https_only=context.settings.admin_requires_https,
    )
    register_error_pages(app)
    app.include_router(access.router)
    for router in (schedule.router, photos.router):
        app.include_router(
            router, dependencies=[Depends(access.require_operator, scope="function")]
        )
    app.mount("/static", StaticFiles(directory=ADMIN_DIRECTORY / "static"))
    return app
