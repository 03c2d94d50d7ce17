"""Locating the model's grammar matches in the learner's text.

Models miscount characters, so a match only quotes the wrong words. A word diff against the
corrected text decides which occurrence of a repeated quote is meant.
"""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher
from os.path import commonprefix

from ojeada.tutor.schemas import CorrectionNote
from ojeada.tutor.tasks import MatchOutput

_WORD = re.compile(r"\w[\w\u0300-\u036f]*")


@dataclass(frozen=True)
class _Words:
    """The words of `text`. `keys` ignores case and accents; `spans` indexes code points."""

    text: str
    keys: list[str]
    spans: list[tuple[int, int]]

    def get_span(self, indexes: range) -> tuple[int, int]:
        return (self.spans[indexes[0]][0], self.spans[indexes[-1]][1]) if indexes else (0, 0)

    def get_text(self, indexes: range) -> str:
        return self.text[slice(*self.get_span(indexes))]


@dataclass(frozen=True)
class _Edit:
    """The words at `indexes` become `keys`. An insertion has an empty range at its position."""

    indexes: range
    keys: list[str]


def locate_matches(
    text: str, corrected: str, matches: Sequence[MatchOutput]
) -> list[CorrectionNote]:
    """Return a note for each match found in `text`, ordered by offset and never overlapping.

    A match that changes only accents, case or punctuation, or that cannot be found, is dropped.
    """
    words = _split_words(text)
    edits = _diff_words(words, _split_words(corrected))
    used_indexes: set[int] = set()
    notes = []
    for match in matches:
        for indexes, replacement in _find_candidates(words, edits, match):
            if indexes and used_indexes.isdisjoint(indexes):
                used_indexes.update(indexes)
                start, end = words.get_span(indexes)
                notes.append(
                    CorrectionNote(
                        offset=_count_utf16_units(text[:start]),
                        length=_count_utf16_units(text[start:end]),
                        replacement=replacement,
                        message=match.message,
                    )
                )
                break
    return sorted(notes, key=lambda note: note.offset)


def _find_candidates(
    words: _Words, edits: list[_Edit], match: MatchOutput
) -> Iterator[tuple[range, str]]:
    """Yield the word ranges that `match` may mean, the likeliest first, with the replacement."""
    quote, replacement = _split_words(match.original), _split_words(match.replacement)
    if quote.keys == replacement.keys:
        return
    removed, added = _trim_common_words(quote.keys, replacement.keys)
    added_keys = replacement.keys[added.start : added.stop]
    starts = _find_occurrences(words.keys, quote.keys)

    def shift_range(start: int) -> range:
        return range(start + removed.start, start + removed.stop)

    def rank_occurrence(start: int) -> int:
        whole_quote = range(start, start + len(quote.keys))
        touching = [edit for edit in edits if _is_touching(edit.indexes, shift_range(start))]
        if any(set(added_keys) <= set(edit.keys) for edit in touching):
            return 3
        if touching:
            return 2
        return int(any(_is_touching(edit.indexes, whole_quote) for edit in edits))

    ranks = {start: rank_occurrence(start) for start in starts}
    for start in sorted(starts, key=lambda start: -ranks[start]):
        if ranks[start] == 0 and len(starts) > 1:
            break
        if removed:
            yield shift_range(start), replacement.get_text(added)
        else:
            yield range(start, start + len(quote.keys)), match.replacement
    if not starts and added_keys:
        yield from _find_by_replacement(words, edits, added_keys, replacement.get_text(added))


def _find_by_replacement(
    words: _Words, edits: list[_Edit], added_keys: list[str], added_text: str
) -> Iterator[tuple[range, str]]:
    """Yield the edits that add `added_keys`, for a match whose quote is empty or misspelled."""
    for edit in edits:
        if not set(added_keys) <= set(edit.keys):
            continue
        position = edit.indexes.start
        if edit.indexes:
            yield edit.indexes, added_text
        elif position < len(words.keys):
            following = range(position, position + 1)
            yield following, f"{added_text} {words.get_text(following)}"
        elif position > 0:
            preceding = range(position - 1, position)
            yield preceding, f"{words.get_text(preceding)} {added_text}"


def _split_words(text: str) -> _Words:
    found = list(_WORD.finditer(text))
    return _Words(text, [_fold_word(word[0]) for word in found], [word.span() for word in found])


def _fold_word(word: str) -> str:
    decomposed = unicodedata.normalize("NFD", word.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def _diff_words(original: _Words, corrected: _Words) -> list[_Edit]:
    opcodes = SequenceMatcher(None, original.keys, corrected.keys, autojunk=False).get_opcodes()
    return [
        _Edit(range(start, stop), corrected.keys[new_start:new_stop])
        for tag, start, stop, new_start, new_stop in opcodes
        if tag != "equal"
    ]


def _trim_common_words(before: list[str], after: list[str]) -> tuple[range, range]:
    """Return the ranges of `before` and `after` left without their common prefix and suffix."""
    prefix_count = len(commonprefix([before, after]))
    suffix_count = len(commonprefix([before[prefix_count:][::-1], after[prefix_count:][::-1]]))
    return (
        range(prefix_count, len(before) - suffix_count),
        range(prefix_count, len(after) - suffix_count),
    )


def _find_occurrences(keys: list[str], quote: list[str]) -> list[int]:
    if not quote:
        return []
    return [start for start in range(len(keys)) if keys[start : start + len(quote)] == quote]


def _is_touching(first: range, second: range) -> bool:
    """Return whether the ranges overlap; an empty range also touches the words beside it."""
    if first and second:
        return first.start < second.stop and second.start < first.stop
    return first.start <= second.stop and second.start <= first.stop


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
