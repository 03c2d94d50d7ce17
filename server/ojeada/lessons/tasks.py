"""The three concurrent model calls that write a lesson.

Validators drop surplus and invalid items, and reject an answer only if it cannot be played.
"""

import re
from collections.abc import Sequence
from typing import Annotated, Self

from pydantic import BaseModel, field_validator, model_validator

from ojeada.lessons.tiles import split_tiles
from ojeada.llm.task import ModelOutput, ModelTask, Text, keep_valid_items, trim_items
from ojeada.teaching.learner import LearnerInput, Scene
from ojeada.tutor.tasks import UtteranceOutput

GAP = re.compile(r"_{2,}")
MIN_READING_WORD_COUNT = 45
MAX_READING_WORD_COUNT = 250
MAX_TILE_COUNT = 20


def _select_distractors(answers: Sequence[str], distractors: Sequence[str]) -> list[str]:
    """Return two or three `distractors` that differ from each other and from every answer."""
    used_options = {answer.casefold() for answer in answers}
    selected = []
    for distractor in distractors:
        if distractor.casefold() not in used_options:
            used_options.add(distractor.casefold())
            selected.append(distractor)
    if len(selected) < 2:
        raise ValueError("distractors must differ from each other and from every answer")
    return selected[:3]


class TopicContext(BaseModel):
    title: str
    words: list[str]


class LessonInput(LearnerInput):
    scene: Scene
    topic: TopicContext | None
    review_words: list[str]


class GapItemOutput(ModelOutput):
    sentence: Text
    answers: list[Text]
    distractors: list[Text]
    hint: Text
    translation: Text

    @model_validator(mode="after")
    def require_playable_item(self) -> Self:
        if len(GAP.findall(self.sentence)) != 1:
            raise ValueError("sentence must contain exactly one ___")
        self.answers = trim_items(self.answers, 1, 6)
        self.distractors = _select_distractors(self.answers, self.distractors)
        return self


class GapFillOutput(ModelOutput):
    items: Annotated[list[GapItemOutput], keep_valid_items(4, 6)]


class QuestionOutput(ModelOutput):
    question: Text
    answer: Text
    distractors: list[Text]

    @model_validator(mode="after")
    def require_playable_question(self) -> Self:
        self.distractors = _select_distractors([self.answer], self.distractors)
        return self


class ReadingOutput(ModelOutput):
    title: Text
    text: Text
    questions: Annotated[list[QuestionOutput], keep_valid_items(3, 3)]

    @field_validator("text")
    @classmethod
    def check_word_count(cls, text: str) -> str:
        word_count = len(text.split())
        if not MIN_READING_WORD_COUNT <= word_count <= MAX_READING_WORD_COUNT:
            raise ValueError(f"text must have 60 to 200 words, got {word_count}")
        return text


class SentenceOutput(ModelOutput):
    sentence: Text
    other_orders: list[Text]
    translation: Text
    tip_title: Text
    tip: Text

    @model_validator(mode="after")
    def require_playable_tiles(self) -> Self:
        tiles = sorted(split_tiles(self.sentence))
        if len(set(tiles)) < 3 or len(tiles) > MAX_TILE_COUNT:
            raise ValueError(f"sentence must have 3 to {MAX_TILE_COUNT} words")
        if any(sorted(split_tiles(order)) != tiles for order in self.other_orders):
            raise ValueError("other_orders must use exactly the words of sentence")
        return self


class SpeakingOutput(ModelOutput):
    sentences: Annotated[list[SentenceOutput], keep_valid_items(3, 3)]
    describe: UtteranceOutput
    opener: UtteranceOutput


GAP_FILL_TASK = ModelTask("lessons/prompts/gap_fill.md", LessonInput, GapFillOutput)
READING_TASK = ModelTask("lessons/prompts/reading.md", LessonInput, ReadingOutput)
SPEAKING_TASK = ModelTask("lessons/prompts/speaking.md", LessonInput, SpeakingOutput)
