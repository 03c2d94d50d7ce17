"""`check-model`: run the configured model through the pipeline, with no database."""

import asyncio
import time
from collections.abc import Awaitable
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, TypeVar

import httpx
import typer
from pydantic import BaseModel, ValidationError

from ojeada.context import create_http_client
from ojeada.enums import Goal, Interest, Level, NativeLanguage, VoiceId
from ojeada.errors import ApiError
from ojeada.lessons.generation import generate_content
from ojeada.lessons.tasks import LessonInput
from ojeada.llm.client import ModelClient
from ojeada.photos.analysis import analyze_photo, build_scene
from ojeada.photos.images import normalize_image
from ojeada.settings import ModelSettings, load_settings
from ojeada.teaching.learner import LearnerContext
from ojeada.tutor.assessment import build_assessment
from ojeada.tutor.schemas import Assessment
from ojeada.tutor.tasks import CORRECTION_TASK, CorrectionInput
from ojeada.voices import DEFAULT_VOICE_ID, VOICES

commands = typer.Typer()

SAMPLE_DESCRIPTION = "yo tiene un gato y la foto es muy bonito"

ResultT = TypeVar("ResultT", bound=BaseModel)


class _Usage(BaseModel):
    prompt_tokens: int
    completion_tokens: int


class _UsageReport(BaseModel):
    usage: _Usage


@dataclass
class UsageCounter:
    """Totals of the responses since the last stage began, retries included."""

    call_count: int = 0
    prompt_token_count: int = 0
    completion_token_count: int = 0

    async def count_response(self, response: httpx.Response) -> None:
        self.call_count += 1
        await response.aread()
        if not response.is_success:
            typer.echo(f"HTTP status {response.status_code}: {response.text[:500]}")
        try:
            usage = _UsageReport.model_validate_json(response.content).usage
        except ValidationError:
            return  # Error responses, and some servers, report no usage.
        self.prompt_token_count += usage.prompt_tokens
        self.completion_token_count += usage.completion_tokens


@commands.command()
def check_model(
    photos: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    level: Level = Level.A2,
    language: NativeLanguage = NativeLanguage.ENGLISH,
    voice: VoiceId = DEFAULT_VOICE_ID,
    text: Annotated[str, typer.Option(help="The description to correct.")] = SAMPLE_DESCRIPTION,
) -> None:
    """Run the model through analysis, a lesson and a correction for each of PHOTOS."""
    settings = load_settings(ModelSettings)
    learner = LearnerContext(
        level=level,
        native_language=language,
        variety=VOICES[voice].locale,
        goals=[Goal.TRAVEL],
        interests=[Interest.FOOD],
    )
    failure_count = asyncio.run(
        check_photos(ModelClient(settings, create_http_client()), learner, photos, text)
    )
    if failure_count:
        raise typer.Exit(1)


async def check_photos(
    model: ModelClient, learner: LearnerContext, paths: list[Path], text: str
) -> int:
    """Print each photo's results, close the model's HTTP client and return the failure count."""
    failure_count = 0
    async with model.http_client:
        for path in paths:
            typer.echo(f"=== {path}")
            try:
                await _check_photo(model, learner, await asyncio.to_thread(path.read_bytes), text)
            except* ApiError as errors:
                failure_count += 1
                typer.echo(f"Failed: {errors.exceptions[0]}")
    typer.echo(f"{len(paths) - failure_count} of {len(paths)} photos passed.")
    return failure_count


async def _check_photo(model: ModelClient, learner: LearnerContext, data: bytes, text: str) -> None:
    jpeg = normalize_image(data).jpeg
    scene = build_scene(await _run_stage(model, "Analysis", analyze_photo(model, learner, jpeg)))
    lesson_input = LessonInput(learner=learner, scene=scene, topic=None, review_words=[])
    content = await _run_stage(model, "Lesson", generate_content(model, lesson_input))
    document = CorrectionInput(learner=learner, scene=scene, task=content.describe.text, text=text)
    await _run_stage(model, "Correction", _assess_text(model, document))


async def _assess_text(model: ModelClient, document: CorrectionInput) -> Assessment:
    output = await model.generate(CORRECTION_TASK, document)
    return build_assessment(document.text, output)


async def _run_stage(model: ModelClient, name: str, stage: Awaitable[ResultT]) -> ResultT:
    counter = UsageCounter()
    model.http_client.event_hooks = {"response": [counter.count_response]}
    started_at = time.perf_counter()
    result = await stage
    typer.echo(
        f"--- {name}: {time.perf_counter() - started_at:.1f} s, {counter.call_count} call(s), "
        f"{counter.prompt_token_count} input and {counter.completion_token_count} output tokens"
    )
    typer.echo(result.model_dump_json(indent=2))
    return result
