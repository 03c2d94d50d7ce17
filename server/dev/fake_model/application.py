"""The sample tutor: a fake model that answers over HTTP from the files in `content/`."""

import asyncio
from collections import Counter

from fastapi import APIRouter, FastAPI, Request, Response

from dev.fake_model.answers.dispatch import HANDLERS
from dev.fake_model.answers.photo import UNSAFE_ANALYSIS
from dev.fake_model.protocol import (
    PLAIN_TEXT_TASK_NAME,
    CompletionRequest,
    SpeechRequest,
    build_completion,
    build_error,
    create_silent_wav,
    estimate_token_count,
)
from dev.fake_model.switches import Mode, ModelStatus, Switches
from dev.settings import FAKE_MODEL_BASE_URL
from ojeada.lessons.tasks import GAP_FILL_TASK, READING_TASK, SPEAKING_TASK
from ojeada.photos.tasks import PHOTO_ANALYSIS_TASK

SPEECH_TASK_NAME = "Speech"
# Fixed lengths make timings comparable across photos and levels.
FIXED_TOKEN_COUNTS = {
    PHOTO_ANALYSIS_TASK.name: 350,
    GAP_FILL_TASK.name: 250,
    READING_TASK.name: 500,
    SPEAKING_TASK.name: 400,
}


def _write_content(request: CompletionRequest, mode: Mode) -> tuple[str, int]:
    """Return the answer and its token count. Plain text fills `max_completion_tokens`."""
    if request.task_name == PLAIN_TEXT_TASK_NAME:
        return "hola " * request.max_completion_tokens, request.max_completion_tokens
    is_refused = mode == "refuse_photo" and request.task_name == PHOTO_ANALYSIS_TASK.name
    output = UNSAFE_ANALYSIS if is_refused else HANDLERS[request.task_name](request)
    content = output.model_dump_json()
    token_count = FIXED_TOKEN_COUNTS.get(request.task_name, estimate_token_count(content))
    return content[:-1] if mode == "invalid_json" else content, token_count


class FakeModel:
    """`application` serves the model protocol under /v1; `router` joins the API as /dev/model."""

    def __init__(self, switches: Switches | None = None) -> None:
        self.switches = switches.model_copy() if switches else Switches()
        self.call_counts: Counter[str] = Counter()
        self._switches_changed = asyncio.Event()

        self.router = APIRouter(prefix="/dev/model")
        self.router.get("")(self._get_status)
        self.router.put("")(self._update_switches)

        self.application = FastAPI()
        self.application.post("/v1/chat/completions")(self._create_completion)
        self.application.post("/v1/audio/speech")(self._create_speech)
        self.application.include_router(self.router)

    async def _get_status(self, request: Request) -> ModelStatus:
        is_sample_tutor = (
            request.app is self.application
            or request.app.state.context.settings.llm_base_url == FAKE_MODEL_BASE_URL
        )
        return ModelStatus(
            **self.switches.model_dump(),
            is_sample_tutor=is_sample_tutor,
            call_counts=self.call_counts,
        )

    async def _update_switches(self, changes: Switches, request: Request) -> ModelStatus:
        """Change the switches that the body names, and release calls that no longer hang."""
        self.switches = self.switches.model_copy(update=changes.model_dump(exclude_unset=True))
        self._switches_changed.set()
        self._switches_changed.clear()
        return await self._get_status(request)

    async def _start_call(self, task_name: str) -> Mode:
        """Count the call, wait for as long as its mode is `hang`, and return its mode."""
        self.call_counts[task_name] += 1
        while self.switches.get_mode(task_name) == "hang":
            await self._switches_changed.wait()
        return self.switches.get_mode(task_name)

    async def _create_completion(self, request: CompletionRequest) -> Response:
        if request.task_name not in (*HANDLERS, PLAIN_TEXT_TASK_NAME):
            return build_error(400, f"No sample answer for json_schema.name {request.task_name!r}")
        mode = await self._start_call(request.task_name)
        if mode == "error":
            return build_error(500, "The fake model's mode is 'error'")
        content, token_count = await asyncio.to_thread(_write_content, request, mode)
        await asyncio.sleep(self.switches.get_delay_seconds(token_count))
        return build_completion(request, content, token_count)

    async def _create_speech(self, _request: SpeechRequest) -> Response:
        if await self._start_call(SPEECH_TASK_NAME) == "error":
            return build_error(500, "The fake model's mode is 'error'")
        return Response(create_silent_wav(), media_type="audio/wav")
