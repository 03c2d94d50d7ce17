from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from ojeada.accounts.jobs import JOBS as ACCOUNT_JOBS
from ojeada.accounts.router import router as accounts_router
from ojeada.admin.application import create_admin_app
from ojeada.admin.jobs import JOBS as ADMIN_JOBS
from ojeada.admin.pages import ADMIN_PATH
from ojeada.body_limit import BodyLimitMiddleware
from ojeada.context import AppContext, Services, create_context
from ojeada.daily_photos.router import router as daily_photos_router
from ojeada.dictionary.router import router as dictionary_router
from ojeada.errors import ErrorResponse, register_error_handlers
from ojeada.health import router as health_router
from ojeada.lessons.jobs import JOBS as LESSON_JOBS
from ojeada.lessons.router import router as lessons_router
from ojeada.me.jobs import JOBS as DELETION_JOBS
from ojeada.me.router import router as me_router
from ojeada.photos.jobs import JOBS as PHOTO_JOBS
from ojeada.photos.router import router as photos_router
from ojeada.scheduler import create_scheduler
from ojeada.settings import Settings
from ojeada.speech.jobs import JOBS as SPEECH_JOBS
from ojeada.speech.router import router as speech_router
from ojeada.topics.jobs import JOBS as TOPIC_JOBS
from ojeada.topics.router import router as topics_router
from ojeada.topics.startup import install_built_in_topics
from ojeada.tutor.router import router as tutor_router
from ojeada.vocabulary.router import router as vocabulary_router

ROUTERS = (
    health_router,
    accounts_router,
    me_router,
    photos_router,
    lessons_router,
    tutor_router,
    dictionary_router,
    speech_router,
    vocabulary_router,
    topics_router,
    daily_photos_router,
)

JOBS = (
    *ACCOUNT_JOBS,
    *ADMIN_JOBS,
    *DELETION_JOBS,
    *LESSON_JOBS,
    *PHOTO_JOBS,
    *SPEECH_JOBS,
    *TOPIC_JOBS,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    await install_built_in_topics(context)
    scheduler = create_scheduler(context, JOBS)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        await context.close()


def create_routed_app() -> FastAPI:
    """Create the app without settings or services, which is enough to export its OpenAPI file."""
    app = FastAPI(
        title="Ojeada API",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_routed_app()
    app.state.context = create_context(settings, services)
    app.mount(ADMIN_PATH, create_admin_app(app.state.context))
    return app
