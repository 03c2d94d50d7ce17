"""The model calls that assess a learner's Spanish and reply to it."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, BeforeValidator

from ojeada.llm.task import ModelOutput, ModelTask, OptionalText, Text
from ojeada.teaching.learner import LearnerInput, Scene

MAX_STARTER_COUNT = 3


def _round_score(score: object) -> object:
    return round(score) if isinstance(score, float) and 0 <= score <= 100 else score


def _check_score(score: int) -> int:
    if not 0 <= score <= 100:
        raise ValueError("score must be between 0 and 100")
    return score


def _trim_starters(starters: list[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, starters)))[:MAX_STARTER_COUNT]


Score = Annotated[int, BeforeValidator(_round_score), AfterValidator(_check_score)]


class UtteranceOutput(ModelOutput):
    """What the tutor says, with the first words of answers that the learner could give."""

    text: Text
    translation: Text
    starters: Annotated[list[OptionalText], AfterValidator(_trim_starters)]


class MatchOutput(ModelOutput):
    """One grammar error. `original` is quoted from the learner's text."""

    original: OptionalText
    replacement: OptionalText
    message: Text


class AssessmentOutput(ModelOutput):
    is_spanish: bool
    corrected: OptionalText
    matches: list[MatchOutput]
    improved: Text
    score: Score


class CorrectionInput(LearnerInput):
    scene: Scene
    task: str | None
    text: str


class CorrectionOutput(AssessmentOutput):
    feedback: Text


class HistoryMessage(BaseModel):
    role: Literal["tutor", "learner"]
    text: str


class TurnInput(LearnerInput):
    scene: Scene
    history: list[HistoryMessage]
    text: str
    is_final_turn: bool


class TurnOutput(AssessmentOutput):
    reply: UtteranceOutput


class ChatLesson(BaseModel):
    """The lesson from which the learner opened the chat."""

    scene: Scene
    current_step: str
    material: list[str]


class ChatInput(LearnerInput):
    lesson: ChatLesson | None
    last_photo: Scene | None
    history: list[HistoryMessage]
    text: str


class ChatOutput(ModelOutput):
    better_version: OptionalText | None
    reply: UtteranceOutput


CORRECTION_TASK = ModelTask("tutor/prompts/correction.md", CorrectionInput, CorrectionOutput)
TURN_TASK = ModelTask("tutor/prompts/turn.md", TurnInput, TurnOutput)
CHAT_TASK = ModelTask("tutor/prompts/chat.md", ChatInput, ChatOutput)
