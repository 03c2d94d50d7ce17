"""Corrects agreement, accents, capitals and the final full stop of a learner's text."""

import re
import unicodedata
from dataclasses import dataclass

from dev.fake_model.spanish.agreement import GRAMMAR, find_agreement_errors
from dev.fake_model.spanish.lexicon import find_senses, restore_accents
from dev.fake_model.spanish.text import WORD_PATTERN, capitalize_first, split_words
from ojeada.enums import PartOfSpeech
from ojeada.tutor.tasks import MatchOutput

# The dictionary is small, so good Spanish can hold many words that it lacks.
MIN_KNOWN_WORD_SHARE = 0.4

_CLAUSE = re.compile(r"[^.,;:!?¿¡…«»()\n]+")
_SENTENCE = re.compile(r"(?:^|(?<=[.!?] ))[^.!?]+")


@dataclass(frozen=True)
class CorrectedText:
    text: str
    matches: list[MatchOutput]


def is_spanish(text: str) -> bool:
    words = split_words(text)
    foreign_count = sum(word in GRAMMAR.foreign_words for word in words)
    known_count = sum(bool(find_senses(restore_accents(word))) for word in words)
    return known_count > 2 * foreign_count and known_count >= MIN_KNOWN_WORD_SHARE * len(words)


def _restore_accents_in_context(word: str, next_word: str) -> str:
    """Also resolve `esta`, `el` and `tu`, which are words with and without their accent."""
    next_parts = {sense.part_of_speech for sense in find_senses(next_word)}
    if word == "esta" and PartOfSpeech.NOUN not in next_parts:
        is_predicate = next_word.endswith("ndo") or next_parts - {PartOfSpeech.VERB}
        return "está" if is_predicate and next_word not in GRAMMAR.preverbal_words else word
    is_before_finite_verb = next_parts == {PartOfSpeech.VERB} and not next_word.endswith(("r", "o"))
    if word in ("el", "tu") and is_before_finite_verb:
        return "él" if word == "el" else "tú"
    return restore_accents(word)


def _copy_capital(word: str, original: str) -> str:
    if word == original.lower():
        return original
    return capitalize_first(word) if original[0].isupper() else word


def _correct_clause(clause: str) -> CorrectedText:
    originals = WORD_PATTERN.findall(clause)
    lowercase_words = [original.lower() for original in originals]
    next_words = [*map(restore_accents, lowercase_words[1:]), ""]
    words = list(map(_restore_accents_in_context, lowercase_words, next_words))
    if words == ["si"]:
        words = ["sí"]
    matches = []
    for error in find_agreement_errors(words):
        original = originals[error.index]
        words[error.index] = error.expected_form
        replacement = _copy_capital(error.expected_form, original)
        matches.append(
            MatchOutput(original=original, replacement=replacement, message=error.message)
        )
    replacements = map(_copy_capital, words, originals)
    return CorrectedText(WORD_PATTERN.sub(lambda _: next(replacements), clause), matches)


def correct_text(text: str) -> CorrectedText:
    matches: list[MatchOutput] = []

    def replace_clause(clause: re.Match[str]) -> str:
        corrected_clause = _correct_clause(clause[0])
        matches.extend(corrected_clause.matches)
        return corrected_clause.text

    corrected = _CLAUSE.sub(replace_clause, unicodedata.normalize("NFC", text.strip()))
    corrected = _SENTENCE.sub(lambda sentence: capitalize_first(sentence[0]), corrected)
    return CorrectedText(f"{corrected}." if corrected[-1:].isalnum() else corrected, matches)
