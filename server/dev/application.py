import httpx
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_mail import FileMailSender
from dev.fake_model.application import FakeModel
from dev.fake_receipts import FakeReceiptVerifier
from dev.router import create_dev_router
from dev.settings import FAKE_MODEL_ORIGIN
from ojeada.application import create_app
from ojeada.context import Services, create_http_client
from ojeada.settings import Settings

# The browser preview, on this computer or opened from the local network.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?"
)


def create_dev_app(
    settings: Settings, fake_model: FakeModel, mail_sender: FileMailSender
) -> FastAPI:
    """Create the production app with fake services, and add the /dev routes."""
    fake_model_transport = httpx.ASGITransport(fake_model.application)
    services = Services(
        receipt_verifier=FakeReceiptVerifier(),
        mail_sender=mail_sender,
        http_client=create_http_client({FAKE_MODEL_ORIGIN: fake_model_transport}),
    )
    app = create_app(settings, services)
    app.include_router(create_dev_router(mail_sender), include_in_schema=False)
    app.include_router(fake_model.router, include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
