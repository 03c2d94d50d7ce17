import json
import re
import tomllib
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.fake_model.answers.assessment import assess_answer
from dev.fake_model.content_files import CONTENT_DIRECTORY
from dev.fake_model.spanish.corrector import correct_text, is_spanish
from dev.fake_model.spanish.lexicon import find_senses
from dev.fake_model.spanish.text import split_words
from ojeada.settings import SERVER_DIRECTORY
from ojeada.tutor.starters import _INTEREST_STARTERS

SPANISH_KEYS = {
    *("answer", "answer_opening", "answers", "description", "description_extension", "distractors"),
    *("example", "label_es", "lemma", "lemmas", "other_orders", "question", "sentence"),
    *("spanish_title", "spanishTitle", "starters", "text", "title"),
}
# English quotations and format placeholders.
NON_SPANISH_SPAN = re.compile(r"“.*?”|\{\w+\}")
TOPICS = [
    json.loads(path.read_bytes())
    for path in (SERVER_DIRECTORY / "ojeada/topics/content").glob("*.json")
]


def list_spanish_texts(value, key=""):
    if isinstance(value, dict):
        return [text for name, item in value.items() for text in list_spanish_texts(item, name)]
    if isinstance(value, list):
        return [text for item in value for text in list_spanish_texts(item, key)]
    return [NON_SPANISH_SPAN.sub("", value)] if key in SPANISH_KEYS else []


def read_toml_texts(directory: Path):
    documents = [tomllib.loads(path.read_text("utf-8")) for path in directory.rglob("*.toml")]
    return list_spanish_texts(documents)


def read_common_words():
    source = (SERVER_DIRECTORY.parent / "modules/practice/logic/commonWords.ts").read_text("utf-8")
    return re.findall(r"^  (\w+): '", source, re.MULTILINE)


TEXTS_BY_SOURCE = {
    "sample tutor": read_toml_texts(CONTENT_DIRECTORY),
    "seed": read_toml_texts(SERVER_DIRECTORY / "dev/seed"),
    # A topic's own title and description are English.
    "topics": list_spanish_texts([topic | {"title": "", "description": ""} for topic in TOPICS]),
    "chat starters": [text for _, *texts in _INTEREST_STARTERS.values() for text in texts],
    "common words": read_common_words(),
}


@pytest.mark.parametrize("source", TEXTS_BY_SOURCE)
def test_dictionary_has_english_and_french_for_every_displayed_word(source):
    words = {word for text in TEXTS_BY_SOURCE[source] for word in split_words(text)}

    assert len(words) > 40
    assert [word for word in words if not find_senses(word)] == []
    assert all(sense.english and sense.french for word in words for sense in find_senses(word))


def test_dictionary_agrees_with_the_grammar_of_topic_words():
    words = [word for topic in TOPICS for word in topic["words"] + topic["photo"]["objects"]]

    for word in words:
        assert (word["lemma"], word["partOfSpeech"], word["article"], word["gender"]) in [
            (sense.lemma, sense.part_of_speech, sense.article, sense.gender)
            for sense in find_senses(word["lemma"])
        ]


@pytest.mark.parametrize(
    ("form", "expected_lemma"),
    [
        ("Tazas", "taza"),
        ("las luces", "luz"),
        ("limones", "limón"),
        ("japonesa", "japonés"),
        ("gran", "grande"),
        ("juegan", "jugar"),
        ("pidió", "pedir"),
        ("conozco", "conocer"),
        ("construyendo", "construir"),
        ("saqué", "sacar"),
        ("trajeron", "traer"),
        ("lleváramos", "llevar"),
        ("quitárselo", "quitar"),
        ("mudé", "mudarse"),
    ],
)
def test_inflected_form_leads_to_its_lemma(form, expected_lemma):
    assert find_senses(form)[0].lemma == expected_lemma


@pytest.mark.parametrize("form", ["teno", "jugo", "hacido", "sabo"])
def test_regularized_form_of_an_irregular_verb_is_not_a_verb(form):
    assert "verb" not in [sense.part_of_speech for sense in find_senses(form)]


@pytest.mark.parametrize(
    ("text", "expected_text", "expected_originals"),
    [
        ("yo tiene un gato", "Yo tengo un gato.", ["tiene"]),
        ("Nosotros no vivir aquí.", "Nosotros no vivimos aquí.", ["vivir"]),
        ("si, y yo vive aqui", "Sí, y yo vivo aquí.", ["vive"]),
        ("los perros es grande", "Los perros son grandes.", ["es", "grande"]),
        ("veo un gato blanca", "Veo un gato blanco.", ["blanca"]),
        ("El taza es muy rojo", "La taza es muy roja.", ["El", "rojo"]),
        ("bebo la agua fría", "Bebo el agua fría.", ["la"]),
        ("me gusta los gatos", "Me gustan los gatos.", ["gusta"]),
        ("el cafe esta en la mesa. es pequeno", "El café está en la mesa. Es pequeño.", []),
        ("😀 tu tienes una lampara", "😀 Tú tienes una lámpara.", []),
    ],
)
def test_corrects_agreement_and_restores_accents(text, expected_text, expected_originals):
    corrected = correct_text(text)

    assert corrected.text == expected_text
    assert [match.original for match in corrected.matches] == expected_originals


@pytest.mark.parametrize("source", ["sample tutor", "topics"])
def test_correct_spanish_keeps_its_words(source):
    for text in TEXTS_BY_SOURCE[source]:
        assert split_words(correct_text(text).text) == split_words(text)


@pytest.mark.parametrize("text", ["I have a cat", "Il y a un chat sur la table", "asdf", "🙂", "4"])
def test_other_text_is_not_spanish(text):
    assert not is_spanish(text)


@given(st.lists(st.sampled_from(["yo", "el", "gusta", "los", "gato", "es", "."]) | st.text()))
def test_any_text_gets_a_score(fragments):
    assert 0 <= assess_answer(" ".join(fragments), "A").score <= 100
