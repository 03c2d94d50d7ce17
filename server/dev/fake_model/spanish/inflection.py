"""Plural and feminine forms of nouns and adjectives."""

import re

from dev.fake_model.spanish.text import remove_accents

_IRREGULAR_PLURALS = {
    "joven": "jóvenes",
    "imagen": "imágenes",
    "examen": "exámenes",
    "origen": "orígenes",
    "volumen": "volúmenes",
    "orden": "órdenes",
    "país": "países",
    "raíz": "raíces",
    "puf": "pufs",
    "robot": "robots",
}
_INVARIABLE_ADJECTIVES = {"mejor", "peor", "mayor", "menor", "marrón"}


def _remove_final_stress_mark(word: str) -> str:
    return re.sub(r"[áéíóú](?=[ns]$)", lambda match: remove_accents(match[0]), word)


def pluralize(word: str) -> str:
    if word in _IRREGULAR_PLURALS:
        return _IRREGULAR_PLURALS[word]
    if word[-1] in "aeiouáéóú":
        return word + "s"
    if word.endswith("z"):
        return word[:-1] + "ces"
    is_unstressed_final_s = re.search(r"[aeiouáéíóú][^aeiou]*[aeiou]+s$", word)
    if is_unstressed_final_s:
        return word
    return _remove_final_stress_mark(word) + "es"


def feminize(adjective: str) -> str:
    if adjective.endswith("o"):
        return adjective[:-1] + "a"
    if adjective in _INVARIABLE_ADJECTIVES or adjective.endswith("ior"):
        return adjective
    if adjective.endswith(("or", "ol", "ón", "án", "és")):
        return _remove_final_stress_mark(adjective) + "a"
    return adjective


def inflect_adjective(adjective: str, *, is_feminine: bool, is_plural: bool) -> str:
    singular = feminize(adjective) if is_feminine else adjective
    return pluralize(singular) if is_plural else singular


def list_adjective_forms(adjective: str) -> set[str]:
    feminine = feminize(adjective)
    return {adjective, feminine, pluralize(adjective), pluralize(feminine)}
