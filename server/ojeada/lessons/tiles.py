"""Splitting a sentence into word tiles."""

import re

# Letters and digits, joined by the marks that occur inside one word or number: "3,50", "7:30".
_WORD = re.compile(r"\w+(?:[-'’]\w+|(?<=\d)[.,:]\d+)*")


def split_tiles(sentence: str) -> list[str]:
    """Return the words of `sentence` in lower case, so that nothing reveals their order."""
    return _WORD.findall(sentence.lower())
