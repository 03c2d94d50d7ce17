"""Word-level helpers for Spanish text."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[^\W\d_]+")

_ACCENT_REMOVAL = str.maketrans("áéíóúüñ", "aeiouun")


def split_words(text: str) -> list[str]:
    """Return the lower-case words of `text`, in order."""
    return WORD_PATTERN.findall(unicodedata.normalize("NFC", text).lower())


def remove_accents(lowercase_text: str) -> str:
    return lowercase_text.translate(_ACCENT_REMOVAL)


def capitalize_first(text: str) -> str:
    """Upper-case the first letter of `text`, skipping opening punctuation such as `¿`."""
    return re.sub(r"^(\W*)(\w)", lambda match: match[1] + match[2].upper(), text)
