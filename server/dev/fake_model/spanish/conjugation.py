"""Verb conjugation from an infinitive and its irregularities."""

import re
from dataclasses import dataclass

from dev.fake_model.spanish.inflection import list_adjective_forms

# Six endings a tense, in the order yo, tú, él, nosotros, vosotros, ellos.
_PRESENT = {"ar": "o as a amos áis an", "er": "o es e emos éis en", "ir": "o es e imos ís en"}
_SUBJUNCTIVE = {"ar": "e es e emos éis en", "er": "a as a amos áis an"}
_PRETERITE = {"ar": "é aste ó amos asteis aron", "er": "í iste ió imos isteis ieron"}
_IMPERFECT = {"ar": "aba abas aba ábamos abais aban", "er": "ía ías ía íamos íais ían"}
_STRONG_PRETERITE = "e iste o imos isteis ieron"
_FUTURE_AND_CONDITIONAL = "é ás á emos éis án ía ías ía íamos íais ían"
_PAST_SUBJUNCTIVE = "ra ras ramos rais ran se ses semos seis sen"

_STEM_STRESSED_PERSONS = {0, 1, 2, 5}
_THIRD_PERSONS = {2, 5}
_STEM_CHANGE_VOWELS = {"ie": "ei", "ue": "ou", "i": "e", "í": "i", "ú": "u"}
_RAISED_VOWELS = {"ie": "i", "i": "i", "ue": "u"}

# (pattern on "stem+ending", replacement): spelling changes that keep the stem's sound.
_AR_SPELLING_RULES = [(r"c\+(?=[eé])", "qu"), (r"g\+(?=[eé])", "gu"), (r"z\+(?=[eé])", "c")]
_ER_IR_SPELLING_RULES = [
    (r"gu\+(?=[aáo])", "g"),
    (r"g\+(?=[aáo])", "j"),
    (r"(?<=[aeiou])c\+(?=[aáo])", "zc"),
    (r"c\+(?=[aáo])", "z"),
    (r"(?<=[^g]u)\+(?=[aáeo])", "y"),
    (r"(?:(?<=[aeo])|(?<=[^g]u))\+i(?=[eó])", "y"),
    (r"(?<=[aeo])\+i", "í"),
    (r"(?<=[ijñ])\+i(?=[eó])", ""),
]


@dataclass(frozen=True)
class Verb:
    """An infinitive without `se`, and the parts of it that do not follow the regular pattern."""

    infinitive: str
    stem_change: str = ""
    first_person: str = ""
    present: str = ""
    preterite_stem: str = ""
    future_stem: str = ""
    participle: str = ""
    other_forms: str = ""

    @property
    def stem(self) -> str:
        return self.infinitive[:-2]

    @property
    def suffix(self) -> str:
        return self.infinitive[-2:].replace("í", "i")

    @property
    def ending_group(self) -> str:
        """-er and -ir verbs share their endings outside the present indicative."""
        return "ar" if self.suffix == "ar" else "er"


def _attach_ending(verb: Verb, stem: str, ending: str) -> str:
    form = f"{stem}+{ending}"
    for pattern, replacement in (
        _AR_SPELLING_RULES if verb.suffix == "ar" else _ER_IR_SPELLING_RULES
    ):
        form = re.sub(pattern, replacement, form)
    return form.replace("+", "")


def _replace_stem_vowel(verb: Verb, replacement: str) -> str:
    vowels = _STEM_CHANGE_VOWELS[verb.stem_change]
    index = max(verb.stem.removesuffix("gu").rfind(vowel) for vowel in vowels)
    changed_stem = verb.stem[:index] + replacement + verb.stem[index + 1 :]
    return re.sub(r"^ue", "hue", changed_stem)


def _get_stressed_stem(verb: Verb) -> str:
    return _replace_stem_vowel(verb, verb.stem_change) if verb.stem_change else verb.stem


def _get_raised_stem(verb: Verb) -> str:
    """Return the stem of `pidió` or `durmiendo`: only stem-changing -ir verbs have one."""
    if verb.suffix == "ir" and verb.stem_change in _RAISED_VOWELS:
        return _replace_stem_vowel(verb, _RAISED_VOWELS[verb.stem_change])
    return verb.stem


def _conjugate_tense(verb: Verb, endings: str, stems: list[str]) -> list[str]:
    return [
        _attach_ending(verb, stem, ending)
        for stem, ending in zip(stems, endings.split(), strict=True)
    ]


def _select_stems(persons: set[int], changed_stem: str, default_stem: str) -> list[str]:
    return [changed_stem if person in persons else default_stem for person in range(6)]


def conjugate_present(verb: Verb) -> list[str]:
    """Return the six present indicative forms of `verb`."""
    if verb.present:
        return verb.present.split()
    stems = _select_stems(_STEM_STRESSED_PERSONS, _get_stressed_stem(verb), verb.stem)
    forms = _conjugate_tense(verb, _PRESENT[verb.suffix], stems)
    return [verb.first_person or forms[0], *forms[1:]]


def _conjugate_subjunctive(verb: Verb) -> list[str]:
    endings = _SUBJUNCTIVE[verb.ending_group]
    if verb.first_person:
        return [verb.first_person[:-1] + ending for ending in endings.split()]
    stems = _select_stems(_STEM_STRESSED_PERSONS, _get_stressed_stem(verb), _get_raised_stem(verb))
    return _conjugate_tense(verb, endings, stems)


def _conjugate_preterite(verb: Verb) -> list[str]:
    if verb.preterite_stem:
        forms = [verb.preterite_stem + ending for ending in _STRONG_PRETERITE.split()]
        return [form.replace("jie", "je").replace("hico", "hizo") for form in forms]
    stems = _select_stems(_THIRD_PERSONS, _get_raised_stem(verb), verb.stem)
    return _conjugate_tense(verb, _PRETERITE[verb.ending_group], stems)


def _conjugate_past_subjunctive(preterite: list[str]) -> list[str]:
    stem = preterite[5].removesuffix("ron")
    accented_stem = stem[:-1] + ("á" if stem.endswith("a") else "é")
    return [
        (accented_stem if ending.endswith("mos") else stem) + ending
        for ending in _PAST_SUBJUNCTIVE.split()
    ]


def list_verb_forms(verb: Verb) -> set[str]:
    """Return the simple tenses and non-finite forms of `verb`.

    The endings cannot derive a verb that lists its whole `present` (ser, ir, estar), so such a
    verb lists its subjunctive, preterite and imperfect in `other_forms`.
    """
    is_ar_verb = verb.suffix == "ar"
    participle = verb.participle or _attach_ending(verb, verb.stem, "ado" if is_ar_verb else "ido")
    forms = {
        verb.infinitive,
        verb.infinitive[:-1] + "d",
        *conjugate_present(verb),
        *list_adjective_forms(participle),
        *verb.other_forms.split(),
        *(
            (verb.future_stem or verb.stem + verb.suffix) + ending
            for ending in _FUTURE_AND_CONDITIONAL.split()
        ),
    }
    if verb.present:
        return forms
    preterite = _conjugate_preterite(verb)
    return forms | {
        _attach_ending(verb, _get_raised_stem(verb), "ando" if is_ar_verb else "iendo"),
        *preterite,
        *_conjugate_subjunctive(verb),
        *(verb.stem + ending for ending in _IMPERFECT[verb.ending_group].split()),
        *_conjugate_past_subjunctive(preterite),
    }
