import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from ojeada.tutor.assessment import build_assessment
from ojeada.tutor.tasks import AssessmentOutput
from tests.pipeline import outputs


def assess_text(text, corrected, *changes, **overrides):
    matches = [outputs.build_match(original, replacement) for original, replacement in changes]
    output = outputs.build_assessment(corrected=corrected, matches=matches, **overrides)
    return build_assessment(text, AssessmentOutput.model_validate(output))


def mark_notes(assessment):
    """Return the text with each note as [original>replacement], indexing as JavaScript does."""
    units = assessment.original.encode("utf-16-le")
    for note in reversed(assessment.notes):
        start, end = 2 * note.offset, 2 * (note.offset + note.length)
        closing = f">{note.replacement}]".encode("utf-16-le")
        units = units[:start] + "[".encode("utf-16-le") + units[start:end] + closing + units[end:]
    return units.decode("utf-16-le")


# Per case: the text, the corrected text, the model's matches and the expected marks.
LOCATION_CASES = {
    "after an emoji": (
        "😀 yo tiene un gato",
        "😀 Yo tengo un gato.",
        [("tiene", "tengo")],
        "😀 yo [tiene>tengo] un gato",
    ),
    "repeated word": (
        "Ella tiene un perro y yo tiene un gato",
        "Ella tiene un perro y yo tengo un gato.",
        [("tiene", "tengo")],
        "Ella tiene un perro y yo [tiene>tengo] un gato",
    ),
    "same error twice": (
        "la mesa, la gato y la perro",
        "La mesa, el gato y el perro.",
        [("la", "el"), ("la", "el")],
        "la mesa, [la>el] gato y [la>el] perro",
    ),
    "matches out of order": (
        "la gato y la casas",
        "El gato y las casas",
        [("la", "las"), ("la", "el")],
        "[la>el] gato y [la>las] casas",
    ),
    "part of another word": (
        "mesa es aquí",
        "mesa está aquí",
        [("es", "está")],
        "mesa [es>está] aquí",
    ),
    "quote with context": (
        "yo tiene un gato",
        "Yo tengo un gato",
        [("Yo tiene un", "Yo tengo un")],
        "yo [tiene>tengo] un gato",
    ),
    "missing word": (
        "mi hijo mira mi madre",
        "Mi hijo mira a mi madre",
        [("mi", "a mi")],
        "mi hijo mira [mi>a mi] madre",
    ),
    "missing word with no quote": ("veo Ana", "Veo a Ana", [("", "a")], "veo [Ana>a Ana]"),
    "missing last word": ("me gusta el", "Me gusta el té", [("", "té")], "me gusta [el>el té]"),
    "surplus word": ("busco por mi gato", "Busco mi gato", [("por", "")], "busco [por>] mi gato"),
    "misquoted word": ("yo tene sed", "Yo tengo sed", [("tiene", "tengo")], "yo [tene>tengo] sed"),
    "accent, capital and punctuation": (
        "el nino esta aqui",
        "El niño está aquí.",
        [("el", "El"), ("nino", "niño"), ("esta", "está"), ("aqui", "aquí.")],
        "el nino esta aqui",
    ),
    "invented error": ("Tengo un gato.", "Tengo un gato.", [("perra", "perro")], "Tengo un gato."),
    "duplicate match": (
        "ella tiene y yo tiene",
        "Ella tiene y yo tengo",
        [("tiene", "tengo"), ("tiene", "tengo")],
        "ella tiene y yo [tiene>tengo]",
    ),
}


@pytest.mark.parametrize("case", LOCATION_CASES.values(), ids=LOCATION_CASES)
def test_match_is_located(case):
    text, corrected, changes, expected_marks = case

    assert mark_notes(assess_text(text, corrected, *changes)) == expected_marks


phrases = st.lists(st.sampled_from(["la", "el", "Él", "gato", "😀", ",", "\n"]), max_size=10).map(
    " ".join
)


@given(text=phrases, corrected=phrases, changes=st.lists(st.tuples(phrases, phrases), max_size=4))
def test_notes_are_ordered_disjoint_and_inside_the_text(text, corrected, changes):
    previous_end = 0
    for note in assess_text(text, corrected, *changes).notes:
        assert note.offset >= previous_end
        assert note.length > 0
        previous_end = note.offset + note.length

    assert previous_end <= len(text.encode("utf-16-le")) // 2


@pytest.mark.parametrize(("model_score", "expected_score"), [(100, 90), (82.4, 72), (7, 0)])
def test_each_match_costs_five_points_down_to_zero(model_score, expected_score):
    changes = [("tiene", "tengo"), ("una", "un"), ("yo", "Yo")]

    assessment = assess_text("yo tiene una gato", "Yo tengo un gato", *changes, score=model_score)

    assert assessment.score == expected_score


def test_text_that_is_not_spanish_scores_zero():
    assessment = assess_text("I has a cat", "I have a cat", ("has", "have"), is_spanish=False)

    assert (assessment.score, assessment.notes, assessment.corrected) == (0, [], "I has a cat")


@pytest.mark.parametrize("model_score", [-1, 101])
def test_score_outside_the_range_is_rejected(model_score):
    with pytest.raises(ValidationError):
        assess_text("Hola", "Hola", score=model_score)
