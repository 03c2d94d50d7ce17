import pytest
from hypothesis import given
from hypothesis import strategies as st

from ojeada.text import normalize_characters, normalize_line


@pytest.mark.parametrize(
    "text", ["el a\u0301rbol", "\ufeffel ár\u00adbol\u200b", " el\u00a0\n árbol "]
)
def test_equivalent_lines_are_equal(text):
    assert normalize_line(text) == "el árbol"


def test_joined_emoji_is_unchanged():
    assert normalize_line("👩\u200d🍳") == "👩\u200d🍳"


def test_character_normalization_keeps_paragraphs():
    assert normalize_characters(" Si\u0301.\n\nNo. ") == "Sí.\n\nNo."


@given(st.text())
def test_line_normalization_is_idempotent(text):
    assert normalize_line(normalize_line(text)) == normalize_line(text)
