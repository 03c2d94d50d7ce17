from fractions import Fraction
from math import floor
from random import Random

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from ojeada.enums import Level
from ojeada.lessons.content import build_lesson_content
from ojeada.lessons.scoring import compute_mean_score, compute_percentage
from ojeada.lessons.tasks import GapFillOutput, ReadingOutput, SpeakingOutput
from ojeada.lessons.tiles import split_tiles
from tests.pipeline.outputs import (
    build_gap_fill,
    build_gap_item,
    build_question,
    build_reading,
    build_sentence,
    build_speaking,
)


def build_content(seed=0, gap_fill=None, reading=None, speaking=None):
    return build_lesson_content(
        GapFillOutput.model_validate(gap_fill or build_gap_fill()),
        ReadingOutput.model_validate(reading or build_reading()),
        SpeakingOutput.model_validate(speaking or build_speaking()),
        Level.A2,
        Random(seed),
    )


def replace_gap_items(**overrides):
    return {"gap_fill": build_gap_fill(items=[build_gap_item(**overrides)] * 4)}


def replace_sentences(**overrides):
    return {"speaking": build_speaking(sentences=[build_sentence(**overrides)] * 3)}


UNPLAYABLE_PARTS = {
    "three gap items": {"gap_fill": build_gap_fill(items=[build_gap_item()] * 3)},
    "no gap": replace_gap_items(sentence="Bebo café."),
    "two gaps": replace_gap_items(sentence="___ café en una ___."),
    "no answer": replace_gap_items(answers=[]),
    "accepted answer as distractor": replace_gap_items(answers=["taza", "Mesa"]),
    "duplicate distractors": replace_gap_items(distractors=["mesa", "mesa"]),
    "short reading": {"reading": build_reading(text="Ana bebe café.")},
    "long reading": {"reading": build_reading(text="café " * 300)},
    "two questions": {"reading": build_reading(questions=[build_question()] * 2)},
    "answer as distractor": {"reading": build_reading(questions=[build_question(answer="té")] * 3)},
    "two tiles": replace_sentences(sentence="Está caliente.", other_orders=[]),
    "order with other tiles": replace_sentences(other_orders=["El café aún está caliente."]),
}


@pytest.mark.parametrize("parts", UNPLAYABLE_PARTS.values(), ids=UNPLAYABLE_PARTS)
def test_unplayable_content_is_rejected(parts):
    with pytest.raises(ValidationError):
        build_content(**parts)


def test_invalid_item_is_dropped_when_enough_remain():
    items = [build_gap_item(sentence="Sin hueco."), *[build_gap_item()] * 4]

    assert len(build_content(gap_fill=build_gap_fill(items=items)).gap_fill) == 4


def test_distractor_that_is_an_accepted_answer_is_dropped():
    parts = replace_gap_items(answers=["taza", "jarra"], distractors=["Jarra", "mesa", "silla"])

    assert sorted(build_content(**parts).gap_fill[0].options) == ["mesa", "silla", "taza"]


def test_decomposed_accents_do_not_split_a_tile():
    parts = replace_sentences(sentence="El nin\u0303o esta\u0301 solo.", other_orders=[])

    assert sorted(build_content(**parts).sentences[0].tiles) == ["el", "está", "niño", "solo"]


def test_surplus_items_are_trimmed():
    content = build_content(
        gap_fill=build_gap_fill(items=[build_gap_item()] * 9),
        reading=build_reading(questions=[build_question()] * 5),
        speaking=build_speaking(sentences=[build_sentence()] * 4),
    )

    assert [len(content.gap_fill), len(content.reading.questions), len(content.sentences)] == [
        6,
        3,
        3,
    ]


def test_gap_item_offers_exactly_one_of_its_accepted_answers():
    item = build_content(**replace_gap_items(answers=["taza", "tacita"])).gap_fill[0]

    assert (item.before, item.after) == ("Bebo café en una ", ".")
    assert item.accepted_answers == ["taza", "tacita"]
    assert sorted(item.options) == ["mesa", "taza", "ventana"]


def test_answer_appears_at_every_option_index():
    contents = [build_content(seed) for seed in range(20)]

    assert {content.gap_fill[0].options.index("taza") for content in contents} == {0, 1, 2}
    assert {content.reading.questions[0].options.index("Café") for content in contents} == {0, 1, 2}


@given(seed=st.integers())
def test_tiles_never_start_in_an_accepted_order(seed):
    parts = replace_sentences(sentence="Hoy bebo café.", other_orders=["Bebo café hoy."])

    item = build_content(seed, **parts).sentences[0]

    assert sorted(item.tiles) == ["bebo", "café", "hoy"]
    assert item.tiles not in item.accepted_orders


def test_tiles_have_no_capital_or_punctuation():
    tiles = split_tiles("¿Él, a las 7:30, toma café franco-suizo?")

    assert tiles == ["él", "a", "las", "7:30", "toma", "café", "franco-suizo"]


@pytest.mark.parametrize(
    ("correct_count", "total", "expected"), [(1, 8, 13), (2, 3, 67), (0, 5, 0)]
)
def test_percentage_rounds_half_up(correct_count, total, expected):
    assert compute_percentage(correct_count, total) == expected


@given(scores=st.lists(st.integers(0, 100), min_size=1, max_size=6))
def test_mean_rounds_half_up(scores):
    assert compute_mean_score(scores) == floor(Fraction(sum(scores), len(scores)) + Fraction(1, 2))
