"""The sample data of the seeded learners, as stored in `learners.toml`."""

import tomllib
from pathlib import Path

from pydantic import BaseModel


class SampleWord(BaseModel):
    """A word from a photo takes its example from the photo's analysis."""

    lemma: str
    example: str = ""
    box: int
    due_in_days: int
    lapse_count: int = 0


class SampleAttempt(BaseModel):
    """What the learner did in a lesson. `correct_counts` are those of steps 1 to 3."""

    correct_counts: tuple[int, int, int]
    description: str
    answers: list[str]


class SamplePhoto(BaseModel):
    scene: str
    days_ago: int
    words: list[SampleWord]
    attempt: SampleAttempt | None = None


class SampleLearner(BaseModel):
    words_without_photo: list[SampleWord]
    photos: list[SamplePhoto]


def load_sample_learner(name: str) -> SampleLearner:
    with Path(__file__).with_name("learners.toml").open("rb") as file:
        return SampleLearner.model_validate(tomllib.load(file)[name])
