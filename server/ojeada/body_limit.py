from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 256 * 1024
# A 5 MB photo, plus the multipart framing and the form's other fields.
MAX_UPLOAD_BODY_BYTES = 5 * 1024 * 1024 + MAX_JSON_BODY_BYTES
UPLOAD_PATH_PREFIXES = ("/photos", "/admin/photos")


class BodyLimitMiddleware:
    """Stops reading a request body at its limit, whether or not Content-Length is sent.

    Starlette's RequestBodyLimitMiddleware answers in plain text, not as `{code, message}`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if scope["path"].startswith(UPLOAD_PATH_PREFIXES):
            remaining_bytes, detail = MAX_UPLOAD_BODY_BYTES, "This photo is larger than 5 MB."
        else:
            remaining_bytes, detail = MAX_JSON_BODY_BYTES, "The request is larger than 256 KB."

        async def receive_within_limit() -> Message:
            nonlocal remaining_bytes
            message = await receive()
            remaining_bytes -= len(message.get("body", b""))
            if remaining_bytes < 0:
                # FastAPI replaces any other exception type raised here with a generic 400.
                raise HTTPException(413, detail)
            return message

        await self.app(scope, receive_within_limit, send)
