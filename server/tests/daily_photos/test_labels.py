import pytest
from hypothesis import given, reject
from hypothesis import strategies as st

from ojeada.daily_photos.labels import LabelError, parse_english_label, parse_spanish_label


@pytest.mark.parametrize(
    ("typed", "expected_label", "expected_gender"),
    [
        ("La Taza ", "la taza", "feminine"),
        ("taza", "la taza", "feminine"),
        ("una  taza.", "la taza", "feminine"),
        ("\u200bEL\u00a0RI\u0301O", "el río", "masculine"),
        ("mano", "la mano", "feminine"),
        ("mapa", "el mapa", "masculine"),
        ("estación", "la estación", "feminine"),
        ("molinillo de café", "el molinillo de café", "masculine"),
        ("las gafas", "las gafas", "feminine"),
        ("el cometa", "el cometa", "masculine"),
        ("el agua", "el agua", "feminine"),
        ("una águila", "el águila", "feminine"),
        ("aspa", "el aspa", "feminine"),
        ("el aula", "el aula", "feminine"),
        ("las alas", "las alas", "feminine"),
        ("araña", "la araña", "feminine"),
        ("harina", "la harina", "feminine"),
        ("el árbol", "el árbol", "masculine"),
        ("mediodía", "el mediodía", "masculine"),
    ],
)
def test_spanish_label_is_normalized(typed, expected_label, expected_gender):
    noun = parse_spanish_label(typed)

    assert (noun.label, noun.gender) == (expected_label, expected_gender)


@pytest.mark.parametrize(
    "typed", ["puente", "flor", "gafas", "sofá", "problema", "guardarropa", "turista"]
)
def test_noun_with_an_ambiguous_ending_needs_its_article(typed):
    with pytest.raises(LabelError, match="Add the article"):
        parse_spanish_label(typed)


@pytest.mark.parametrize("typed", ["", "  ", "la", "la ☕", "<b>taza</b>", "la " + "a" * 41])
def test_unusable_spanish_label_is_refused(typed):
    with pytest.raises(LabelError):
        parse_spanish_label(typed)


def test_english_label_loses_its_article_and_capitals():
    assert parse_english_label(" The Wine  Glass ") == "wine glass"


@given(st.sampled_from(["", "el ", "Una ", "los "]), st.text("aoáñl .", max_size=42))
def test_normalized_label_parses_to_the_same_noun(article, text):
    try:
        noun = parse_spanish_label(article + text)
    except LabelError:
        reject()

    assert parse_spanish_label(noun.label) == noun


def test_longest_label_stays_valid_with_its_inferred_article():
    noun = parse_spanish_label("a" * 40)

    assert parse_spanish_label(noun.label) == noun
