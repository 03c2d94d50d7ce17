"""The sample dictionary, indexed by inflected form and by meaning."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from dev.fake_model.content_files import read_table
from dev.fake_model.spanish.conjugation import Verb, list_verb_forms
from dev.fake_model.spanish.inflection import list_adjective_forms, pluralize
from dev.fake_model.spanish.text import remove_accents, split_words
from ojeada.enums import Article, Gender, NativeLanguage, PartOfSpeech

_LEADING_ARTICLE = re.compile(r"^(el|la|los|las|un|una) ")
_ATTACHED_PRONOUNS = re.compile(r"(..+?)(?:me|te|se|nos|os)?(?:l[aeo]s?)?")


@dataclass(frozen=True)
class Sense:
    lemma: str
    part_of_speech: PartOfSpeech
    english: str
    french: str
    article: Article | None = None
    gender: Gender | None = None

    @property
    def display_text(self) -> str:
        return f"{self.article} {self.lemma}" if self.article else self.lemma

    def get_translation(self, language: NativeLanguage) -> str:
        return self.french if language is NativeLanguage.FRENCH else self.english


def _build_sense(
    row: dict[str, str],
    part_of_speech: PartOfSpeech,
    article: Article | None = None,
    gender: Gender | None = None,
) -> Sense:
    return Sense(row["lemma"], part_of_speech, row["english"], row["french"], article, gender)


def _build_verb(row: dict[str, str]) -> Verb:
    irregularities = {key: row[key] for key in row.keys() - {"lemma", "english", "french"}}
    return Verb(row["lemma"].removesuffix("se"), **irregularities)


@cache
def load_verbs() -> dict[str, Verb]:
    return {row["lemma"]: _build_verb(row) for row in read_table("dictionary/verbs.txt")}


def _read_entries() -> Iterator[tuple[Sense, set[str]]]:
    """Yield each sense with its inflected forms, the likelier parts of speech first."""
    for row in read_table("dictionary/other_words.txt"):
        yield _build_sense(row, PartOfSpeech(row["part_of_speech"])), {*row["other_forms"].split()}
    for row in read_table("dictionary/nouns.txt"):
        article = Article(row["article"])
        gender = Gender(row["gender"] or ("feminine" if article.startswith("la") else "masculine"))
        yield _build_sense(row, PartOfSpeech.NOUN, article, gender), {pluralize(row["lemma"])}
    for row in read_table("dictionary/adjectives.txt"):
        forms = {*list_adjective_forms(row["lemma"]), *row["short_form"].split()}
        yield _build_sense(row, PartOfSpeech.ADJECTIVE), forms
    for row in read_table("dictionary/verbs.txt"):
        yield _build_sense(row, PartOfSpeech.VERB), list_verb_forms(_build_verb(row))
    for row in read_table("dictionary/names.txt"):
        yield _build_sense(row, PartOfSpeech.NOUN), set()


@cache
def _index_by_form() -> dict[str, list[Sense]]:
    index = defaultdict(list)
    for sense, forms in _read_entries():
        for form in forms | {sense.lemma.lower()}:
            index[form].append(sense)
    return dict(index)


@cache
def _index_by_unaccented_form() -> dict[str, list[str]]:
    index = defaultdict(list)
    for form in _index_by_form():
        index[remove_accents(form)].append(form)
    return dict(index)


def _split_meanings(translation: str) -> list[str]:
    """Split "to miss, to lose (a key)" into "miss" and "lose"."""
    meanings = re.sub(r" ?\(.*?\)", "", translation).split(", ")
    return [" ".join(split_words(meaning)).removeprefix("to ") for meaning in meanings]


@cache
def _index_by_meaning() -> dict[str, Sense]:
    index: dict[str, Sense] = {}
    for form, senses in _index_by_form().items():
        for sense in (sense for sense in senses if sense.lemma == form):
            for meaning in _split_meanings(f"{sense.english}, {sense.french}"):
                index.setdefault(meaning, sense)
    return index


def _find_verb_with_pronouns(form: str) -> list[Sense]:
    match = _ATTACHED_PRONOUNS.fullmatch(form)
    if not match or match[1] == form:
        return []
    senses = _index_by_form().get(match[1]) or _index_by_form().get(remove_accents(match[1]), [])
    return [sense for sense in senses if sense.part_of_speech is PartOfSpeech.VERB]


def find_senses(text: str) -> list[Sense]:
    """Return the senses of a word in any inflection, with or without an article."""
    form = _LEADING_ARTICLE.sub("", " ".join(split_words(text)))
    return _index_by_form().get(form) or _find_verb_with_pronouns(form)


def find_sense(text: str, part_of_speech: PartOfSpeech) -> Sense | None:
    senses = find_senses(text)
    return next((sense for sense in senses if sense.part_of_speech is part_of_speech), None)


def select_sense(spanish: str, english: str = "") -> Sense | None:
    """Return the sense of `spanish` that shares most meanings with `english`, lemmas first."""
    meanings = set(_split_meanings(english))
    return max(
        find_senses(spanish),
        key=lambda sense: (
            len(meanings.intersection(_split_meanings(sense.english))),
            spanish in (sense.lemma, sense.display_text),
        ),
        default=None,
    )


def get_sense(lemma: str, english: str = "") -> Sense:
    """Return the sense of a `lemma` that the sample content uses, or raise KeyError."""
    sense = select_sense(lemma, english)
    if sense is None:
        raise KeyError(f"lemma {lemma!r} is missing from content/dictionary")
    return sense


def find_sense_by_meaning(meaning: str) -> Sense | None:
    """Return a Spanish sense for an English or French `meaning`."""
    return _index_by_meaning().get(_split_meanings(meaning)[0])


def restore_accents(word: str) -> str:
    """Return the accented spelling of a lower-case `word` if it has exactly one."""
    spellings = _index_by_unaccented_form().get(word, [])
    return spellings[0] if len(spellings) == 1 else word


def list_lemmas(text: str) -> set[str]:
    """Return the likeliest lemma of each known word of `text`."""
    senses_by_word = (find_senses(restore_accents(word)) for word in split_words(text))
    return {senses[0].lemma for senses in senses_by_word if senses}
