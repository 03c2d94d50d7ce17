"""Subject-verb and gender agreement checks on the words of one clause."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from pydantic import BaseModel

from dev.fake_model.content_files import read_toml
from dev.fake_model.spanish.conjugation import conjugate_present
from dev.fake_model.spanish.inflection import inflect_adjective, list_adjective_forms
from dev.fake_model.spanish.lexicon import Sense, find_sense, load_verbs
from ojeada.enums import Article, Gender, PartOfSpeech

THIRD_PERSON_SINGULAR = 2
THIRD_PERSON_PLURAL = 5
_COPULAS = {"es", "son", "está", "están"}
_OBJECT_PRONOUNS = {"la", "los", "las"}


class GrammarTable(BaseModel):
    verbs: list[str]
    adjectives: list[str]
    determiners: list[list[str]]
    unchecked_nouns: set[str]
    time_nouns: set[str]
    preverbal_words: set[str]
    foreign_words: set[str]
    subject_persons: dict[str, int]


GRAMMAR = read_toml("grammar.toml", GrammarTable)
_DETERMINER_FORMS = {form: forms for forms in GRAMMAR.determiners for form in forms}
_ADJECTIVE_LEMMAS = {
    form: lemma for lemma in GRAMMAR.adjectives for form in list_adjective_forms(lemma)
}


@dataclass(frozen=True)
class Agreement:
    """The form that the word at `index` must have, and the reason to show if it differs."""

    index: int
    expected_form: str
    message: str


@dataclass(frozen=True)
class _Noun:
    form: str
    sense: Sense

    @property
    def is_feminine(self) -> bool:
        return self.sense.gender is Gender.FEMININE

    @property
    def is_plural(self) -> bool:
        return self.form != self.sense.lemma or self.sense.article in (Article.LOS, Article.LAS)

    def explain(self, expected_form: str) -> str:
        number = " plural" if self.is_plural else ""
        return f"{self.form.capitalize()} is {self.sense.gender}{number}, so use {expected_form}."


@cache
def _index_infinitives() -> dict[str, str]:
    return {
        form: infinitive
        for infinitive in GRAMMAR.verbs
        for form in [infinitive, *conjugate_present(load_verbs()[infinitive])]
    }


def _get_word(words: list[str], index: int) -> str:
    return words[index] if 0 <= index < len(words) else ""


def _find_noun(word: str) -> _Noun | None:
    sense = find_sense(word, PartOfSpeech.NOUN)
    if sense is None or sense.gender is None or sense.lemma in GRAMMAR.unchecked_nouns:
        return None
    has_ambiguous_number = sense.lemma.endswith("s") and sense.article in (Article.EL, Article.LA)
    if has_ambiguous_number or word in _ADJECTIVE_LEMMAS or word in _index_infinitives():
        return None
    return _Noun(word, sense)


def _check_verb(words: list[str], index: int, subject: str, person: int) -> Iterator[Agreement]:
    """Check the first word from `index` that is not preverbal, if it is a listed verb."""
    while _get_word(words, index) in GRAMMAR.preverbal_words:
        index += 1
    if infinitive := _index_infinitives().get(_get_word(words, index)):
        form = conjugate_present(load_verbs()[infinitive])[person]
        yield Agreement(index, form, f"With {subject}, {infinitive} becomes {form}.")


def _check_pronoun(words: list[str], index: int) -> Iterator[Agreement]:
    pronoun, previous_word = words[index], _get_word(words, index - 1)
    if find_sense(previous_word, PartOfSpeech.PREPOSITION):
        return
    for agreement in _check_verb(words, index + 1, pronoun, GRAMMAR.subject_persons[pronoun]):
        # In "mi padre y yo comemos", the pronoun is only part of the subject.
        has_compound_subject = previous_word == "y" and words[agreement.index].endswith(
            ("mos", "n")
        )
        if not has_compound_subject:
            yield agreement


def _check_determiner(words: list[str], index: int, noun: _Noun) -> Iterator[Agreement]:
    determiner = words[index]
    if determiner in _OBJECT_PRONOUNS and find_sense(noun.form, PartOfSpeech.VERB):
        return
    if noun.is_feminine and noun.sense.article is Article.EL and not noun.is_plural:
        if determiner == "la":
            yield Agreement(index, "el", "A feminine noun that starts with a stressed a takes el.")
        return
    form = _DETERMINER_FORMS[determiner][noun.is_feminine + 2 * noun.is_plural]
    yield Agreement(index, form, noun.explain(form))


def _check_adjective(words: list[str], index: int, noun: _Noun) -> Iterator[Agreement]:
    if _get_word(words, index) == "muy":
        index += 1
    if lemma := _ADJECTIVE_LEMMAS.get(_get_word(words, index)):
        form = inflect_adjective(lemma, is_feminine=noun.is_feminine, is_plural=noun.is_plural)
        yield Agreement(index, form, noun.explain(form))


def _check_noun_phrase(words: list[str], index: int, noun: _Noun) -> Iterator[Agreement]:
    has_determiner = _get_word(words, index - 1) in _DETERMINER_FORMS
    start_index = index - 1 if has_determiner else index
    previous_word = _get_word(words, start_index - 1)
    if has_determiner:
        yield from _check_determiner(words, start_index, noun)
    # In "una taza de café roja", the adjective belongs to an earlier noun.
    if previous_word not in ("de", "del", "y"):
        yield from _check_adjective(words, index + 1, noun)
    if not has_determiner or start_index > 0 or noun.sense.lemma in GRAMMAR.time_nouns:
        return
    verb_index = index + 2 if _get_word(words, index + 1) in _ADJECTIVE_LEMMAS else index + 1
    # "como" after a noun is a comparison more often than a verb.
    if _get_word(words, verb_index) != "como":
        person = THIRD_PERSON_PLURAL if noun.is_plural else THIRD_PERSON_SINGULAR
        yield from _check_verb(words, verb_index, f"{words[0]} {noun.form}", person)
    if _get_word(words, verb_index) in _COPULAS:
        yield from _check_adjective(words, verb_index + 1, noun)


def _check_gustar(words: list[str], index: int) -> Iterator[Agreement]:
    noun = _find_noun(_get_word(words, index + 2))
    if noun and noun.is_plural and words[index + 1] in ("los", "las"):
        form = f"{words[index]}n"
        yield Agreement(index, form, f"The things liked are plural, so use {form}.")


def find_agreement_errors(words: list[str]) -> list[Agreement]:
    """Return the violated agreements in the lower-case `words` of a clause, in word order."""
    agreements: list[Agreement] = []
    for index, word in enumerate(words):
        if word in GRAMMAR.subject_persons:
            agreements += _check_pronoun(words, index)
        elif word in ("gusta", "encanta"):
            agreements += _check_gustar(words, index)
        elif noun := _find_noun(word):
            agreements += _check_noun_phrase(words, index, noun)
    errors = {item.index: item for item in agreements if item.expected_form != words[item.index]}
    return [errors[index] for index in sorted(errors)]
