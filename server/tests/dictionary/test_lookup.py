import asyncio
from itertools import product

import pytest
from sqlmodel import select

from ojeada.dictionary.models import DictionaryEntry
from ojeada.dictionary.service import BATCH_SIZE
from ojeada.dictionary.tasks import TranslationSource
from ojeada.dictionary.translation import translate_texts
from ojeada.enums import NativeLanguage
from ojeada.llm.errors import ModelError
from tests.pipeline.outputs import build_dictionary
from tests.pipeline.scripted_model import build_completion

DICTIONARY = "DictionaryOutput"
TRANSLATION = "TranslationOutput"
MANY_FORMS = ["".join(letters) for letters in product("abcdefg", repeat=3)]
GLASS = TranslationSource(english="glass", spanish="el vaso")


async def look_up(client, learner, *forms):
    return await client.post("/dictionary/lookup", json={"forms": forms}, headers=learner.headers)


def map_translations(response):
    return {
        entry["form"]: [sense["translation"] for sense in entry["senses"]]
        for entry in response.raise_for_status().json()["entries"]
    }


async def test_forms_are_normalized_and_deduplicated(client, learner):
    response = await look_up(client, learner, " Café ", "cafe\u0301", "CAFÉ")

    assert map_translations(response) == {"café": ["en:café"]}


async def test_only_uncached_forms_reach_the_model(client, learner, premium_learner, model):
    await look_up(client, learner, "taza")

    await look_up(client, premium_learner, "taza", "mesa")
    await look_up(client, learner, "mesa", "taza")

    assert model.count_requests(DICTIONARY) == 2
    assert model.get_last_document(DICTIONARY)["forms"] == ["mesa"]


async def test_each_native_language_has_its_own_entries(client, learner, create_learner):
    await look_up(client, learner, "taza")

    response = await look_up(client, await create_learner(native_language="fr"), "taza")

    assert map_translations(response) == {"taza": ["fr:taza"]}


@pytest.mark.parametrize("form", ["vivo en la calle mayor", "ana@example.com", "123", "😀", ""])
async def test_text_that_is_not_a_word_never_reaches_the_model(client, learner, model, form):
    assert map_translations(await look_up(client, learner, form)) == {form: []}
    assert model.count_requests(DICTIONARY) == 0


async def test_entry_that_was_not_requested_is_not_cached(client, learner, model, session):
    model.queue_answers(DICTIONARY, {"entries": [{"form": "mesa", "senses": []}]})

    assert map_translations(await look_up(client, learner, "taza")) == {}
    assert (await session.exec(select(DictionaryEntry))).all() == []


async def test_senses_are_trimmed_and_only_nouns_keep_an_article(client, learner, model):
    noun = {"lemma": "el vino", "part_of_speech": "noun", "article": "el", "gender": "masculine"}
    verb = noun | {"lemma": "venir", "part_of_speech": "verb"}
    senses = [sense | {"translation": "x"} for sense in (noun, verb, verb, verb)]
    model.queue_answers(DICTIONARY, {"entries": [{"form": "vino", "senses": senses}]})

    [entry] = (await look_up(client, learner, "vino")).json()["entries"]

    lemmas = [(sense["article"], sense["lemma"]) for sense in entry["senses"]]
    assert lemmas == [("el", "vino"), (None, "venir"), (None, "venir")]


async def test_failed_batch_does_not_lose_the_others(client, learner, model):
    model.queue_answers(DICTIONARY, build_completion(None, refusal="No."))

    response = await look_up(client, learner, *MANY_FORMS[: 3 * BATCH_SIZE])

    assert len(map_translations(response)) == 2 * BATCH_SIZE


async def test_lookup_fails_when_nothing_can_be_defined(client, learner, model):
    model.fail_next_call(DICTIONARY)

    assert (await look_up(client, learner, "taza")).status_code == 502


@pytest.mark.parametrize("forms", [MANY_FORMS[:301], ["a" * 41]], ids=["301 forms", "41 letters"])
async def test_oversized_lookup_is_refused(client, learner, forms):
    assert (await look_up(client, learner, *forms)).status_code == 422


async def test_english_needs_no_translation(context, learner, model):
    assert await translate_texts(context, learner.user, [GLASS], NativeLanguage.ENGLISH) == [
        "glass"
    ]
    assert model.count_requests(TRANSLATION) == 0


async def test_text_is_translated_once_for_all_learners(context, learner, premium_learner, model):
    await translate_texts(context, learner.user, [GLASS], NativeLanguage.FRENCH)

    texts = await translate_texts(context, premium_learner.user, [GLASS] * 2, NativeLanguage.FRENCH)

    assert texts == ["fr:glass", "fr:glass"]
    assert model.count_requests(TRANSLATION) == 1


async def test_concurrent_requests_share_one_translation(context, learner, model):
    await asyncio.gather(
        *(translate_texts(context, learner.user, [GLASS], NativeLanguage.FRENCH) for _ in range(5))
    )

    assert model.count_requests(TRANSLATION) == 1


async def test_invalid_entry_does_not_lose_the_rest_of_its_batch(client, learner, model):
    answer = build_dictionary({"native_language": "en", "forms": ["el", "taza"]})
    answer["entries"][0]["senses"][0]["part_of_speech"] = "article"
    model.queue_answers(DICTIONARY, answer)

    response = await look_up(client, learner, "el", "taza")

    assert [entry["form"] for entry in response.json()["entries"]] == ["taza"]


async def test_two_senses_of_one_english_word_are_cached_apart(context, learner, model):
    sources = [GLASS, TranslationSource(english="glass", spanish="el vidrio")]
    model.queue_answers(TRANSLATION, {"translations": ["verre à boire", "verre"]})

    texts = await translate_texts(context, learner.user, sources, NativeLanguage.FRENCH)

    assert texts == ["verre à boire", "verre"]


async def test_failed_translation_raises(context, learner, model):
    model.fail_next_call(TRANSLATION)

    with pytest.raises(ModelError):
        await translate_texts(context, learner.user, [GLASS], NativeLanguage.FRENCH)
