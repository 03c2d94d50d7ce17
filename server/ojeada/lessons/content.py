"""Turning the model's three answers into playable content, with options and tiles shuffled."""

from random import Random

from ojeada.enums import Level
from ojeada.lessons.schemas import (
    GapItem,
    GrammarTip,
    LessonContent,
    Reading,
    ReadingQuestion,
    SentenceItem,
)
from ojeada.lessons.tasks import (
    GAP,
    GapFillOutput,
    GapItemOutput,
    QuestionOutput,
    ReadingOutput,
    SentenceOutput,
    SpeakingOutput,
)
from ojeada.lessons.tiles import split_tiles
from ojeada.tutor.schemas import TutorUtterance

TURN_COUNTS = {Level.A1: 4, Level.A2: 4, Level.B1: 4, Level.B2: 5, Level.C1: 5, Level.C2: 5}
# A very short sentence can have every order accepted, so reshuffling must stop.
MAX_SHUFFLE_COUNT = 50


def build_lesson_content(
    gap_fill: GapFillOutput,
    reading: ReadingOutput,
    speaking: SpeakingOutput,
    level: Level,
    random: Random,
) -> LessonContent:
    return LessonContent(
        gap_fill=[_build_gap_item(item, random) for item in gap_fill.items],
        reading=Reading(
            title=reading.title,
            text=reading.text,
            questions=[_build_question(question, random) for question in reading.questions],
        ),
        sentences=[_build_sentence_item(sentence, random) for sentence in speaking.sentences],
        describe=TutorUtterance.model_validate(speaking.describe),
        opener=TutorUtterance.model_validate(speaking.opener),
        turn_count=TURN_COUNTS[level],
    )


def _shuffle_items(items: list[str], random: Random) -> list[str]:
    return random.sample(items, len(items))


def _build_gap_item(item: GapItemOutput, random: Random) -> GapItem:
    before, after = GAP.split(item.sentence)
    return GapItem(
        before=before,
        after=after,
        accepted_answers=list(dict.fromkeys(item.answers)),
        options=_shuffle_items([item.answers[0], *item.distractors], random),
        hint=item.hint,
        translation=item.translation,
    )


def _build_question(question: QuestionOutput, random: Random) -> ReadingQuestion:
    return ReadingQuestion(
        question=question.question,
        options=_shuffle_items([question.answer, *question.distractors], random),
        answer=question.answer,
    )


def _build_sentence_item(sentence: SentenceOutput, random: Random) -> SentenceItem:
    orders = [split_tiles(text) for text in (sentence.sentence, *sentence.other_orders)]
    for _ in range(MAX_SHUFFLE_COUNT):
        tiles = _shuffle_items(orders[0], random)
        if tiles not in orders:
            break
    return SentenceItem(
        sentence=sentence.sentence,
        translation=sentence.translation,
        tiles=tiles,
        accepted_orders=orders,
        tip=GrammarTip(title=sentence.tip_title, text=sentence.tip),
    )
