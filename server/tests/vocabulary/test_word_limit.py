import asyncio
from uuid import uuid4

import pytest

from ojeada.vocabulary.models import SavedWord


@pytest.fixture
def insert_words(session):
    """Insert words past the limit check, as a learner who was premium would have them."""

    async def insert(learner, word_count):
        session.add_all(
            SavedWord(
                user_id=learner.id,
                id=uuid4(),
                lemma=f"palabra {index}",
                lemma_key=f"palabra {index}",
                part_of_speech="noun",
                translation="word",
                translation_language="en",
            )
            for index in range(word_count)
        )
        await session.commit()

    return insert


async def test_fifty_first_word_needs_premium(learner, insert_words, save_word, list_words):
    await insert_words(learner, 50)

    response = await save_word(learner)

    assert (response.status_code, response.json()["code"]) == (402, "saved_word_limit")
    assert len(await list_words(learner)) == 50


async def test_ten_concurrent_saves_onto_49_words_leave_50(
    learner, insert_words, save_word, list_words
):
    await insert_words(learner, 49)

    responses = await asyncio.gather(
        *(save_word(learner, lemma=f"mesa {index}") for index in range(10))
    )

    assert sorted(response.status_code for response in responses) == [200] + [402] * 9
    assert len(await list_words(learner)) == 50


async def test_saving_a_word_again_succeeds_at_the_limit(learner, insert_words, save_word):
    await insert_words(learner, 50)

    assert (await save_word(learner, lemma="palabra 7")).status_code == 200


async def test_save_succeeds_after_a_deletion_at_the_limit(
    client, learner, insert_words, save_word, list_words
):
    await insert_words(learner, 50)
    word_id = (await list_words(learner))[0]["id"]

    await client.delete(f"/words/{word_id}", headers=learner.headers)

    assert (await save_word(learner)).status_code == 200


async def test_premium_has_no_limit(premium_learner, insert_words, save_word):
    await insert_words(premium_learner, 50)

    assert (await save_word(premium_learner)).status_code == 200


async def test_downgraded_learner_practises_all_80_words(client, learner, insert_words, list_words):
    await insert_words(learner, 80)
    schedule = {"box": 2, "dueAt": "2026-06-03T12:00:00Z", "updatedAt": "2026-06-01T12:00:00Z"}

    for word in await list_words(learner):
        await client.put(f"/words/{word['id']}/schedule", json=schedule, headers=learner.headers)

    assert [word["box"] for word in await list_words(learner)] == [2] * 80


async def test_downgraded_learner_with_80_words_adds_none(learner, insert_words, save_word):
    await insert_words(learner, 80)

    assert (await save_word(learner)).status_code == 402
