"""Normalizes the labels that operators type. LabelError messages are shown to the operator."""

import re
from dataclasses import dataclass

from ojeada.enums import Article, Gender
from ojeada.text import normalize_line

MAX_LABEL_LENGTH = 40

SPANISH_WORDS = re.compile(r"[a-záéíóúüñ]+([ -][a-záéíóúüñ]+)*")
ENGLISH_ARTICLE = re.compile(r"^(the|an?) ")

DEFINITE_ARTICLES = {article.value: article for article in Article} | {
    "un": Article.EL,
    "una": Article.LA,
    "unos": Article.LOS,
    "unas": Article.LAS,
}

# Feminine nouns that take "el" in the singular, because they start with a stressed "a": those
# ending in "a" with a written accent (águila) or two syllables (agua, aula), and two others.
STRESSED_A_NOUN = re.compile("h?á.+a|h?au?[^aeiouáéíóú]+[iu]?a|ave|hambre")

# The first match decides. None marks endings of both genders, for which the operator must choose.
ARTICLE_RULES = (
    (re.compile("mano|foto|moto|cama|rama|pluma|espuma|paloma|crema|goma"), Article.LA),
    (
        re.compile("(medio)?día|mapa|planeta|tranvía|gorila|koala|panda|yoga|tequila|vodka"),
        Article.EL,
    ),
    (re.compile("radio|modelo|cometa|cura|guía|policía|papa|poeta|pirata|guardia"), None),
    (re.compile("guarda.+|.*(ma|ista|uta|atleta)"), None),
    (re.compile(".*(a|ción|sión|dad|tad)"), Article.LA),
    (re.compile(".*(o|aje|dor)"), Article.EL),
)


class LabelError(ValueError):
    pass


@dataclass(frozen=True)
class Noun:
    article: Article
    lemma: str
    gender: Gender

    @property
    def label(self) -> str:
        return f"{self.article} {self.lemma}"


def normalize_field(text: str) -> str:
    """Return `text` as one line. Drops control characters, which form fields do not reject."""
    return normalize_line("".join(char for char in text if char.isprintable() or char.isspace()))


def normalize_label(text: str) -> str:
    return normalize_field(text).lower().strip(' .,;:¡!¿?"“”')


def check_name_length(name: str, language: str) -> None:
    if not name:
        raise LabelError(f"Name this object in {language}.")
    if len(name) > MAX_LABEL_LENGTH:
        raise LabelError(f"Use at most {MAX_LABEL_LENGTH} characters.")


def infer_article(lemma: str) -> Article:
    head_noun = lemma.split()[0]
    for pattern, article in ARTICLE_RULES:
        if pattern.fullmatch(head_noun):
            if article:
                return article
            break
    raise LabelError(f"Add the article (el, la, los or las) before “{lemma}”.")


def parse_spanish_label(text: str) -> Noun:
    """Accept a noun with a definite or indefinite article, or with an ending that implies one."""
    label = normalize_label(text)
    first_word, _, remainder = label.partition(" ")
    typed_article = DEFINITE_ARTICLES.get(first_word)
    lemma = remainder if typed_article else label
    check_name_length(lemma, "Spanish")
    if not SPANISH_WORDS.fullmatch(lemma):
        raise LabelError("Use only Spanish letters, such as “la taza”.")
    if STRESSED_A_NOUN.fullmatch(lemma.split()[0]):
        return Noun(Article.EL, lemma, Gender.FEMININE)
    article = typed_article or infer_article(lemma)
    is_masculine = article in (Article.EL, Article.LOS)
    return Noun(article, lemma, Gender.MASCULINE if is_masculine else Gender.FEMININE)


def parse_english_label(text: str) -> str:
    label = ENGLISH_ARTICLE.sub("", normalize_label(text))
    check_name_length(label, "English")
    return label
