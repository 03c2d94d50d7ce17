"""Normalization of text that people type or paste, or that the model writes."""

import re
import unicodedata

# Soft hyphen, zero-width space, word joiner and byte order mark. The zero-width joiner and
# non-joiner are kept, because they affect emoji, Arabic and Hindi.
INVISIBLE_CHARACTER = re.compile("[\u00ad\u200b\u2060\ufeff]")


def normalize_characters(text: str) -> str:
    """Return `text` in NFC, trimmed and without invisible characters. Keeps line breaks."""
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTER.sub("", text)).strip()


def normalize_line(text: str) -> str:
    """Return `text` like `normalize_characters`, with each run of whitespace as one space."""
    return " ".join(normalize_characters(text).split())
