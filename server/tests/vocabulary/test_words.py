import asyncio
from uuid import uuid4

import pytest

from ojeada.photos.models import Photo, PhotoKind

POSITION = {"x": 0.25, "y": 0.5}


@pytest.fixture
def insert_snap(session):
    async def insert(owner):
        photo = Photo(
            owner_id=owner.id, kind=PhotoKind.SNAP, storage_key="key", width=1280, height=960
        )
        session.add(photo)
        await session.commit()
        return str(photo.id)

    return insert


async def test_new_word_is_in_box_1_and_due_at_once(learner, save_word):
    word = (await save_word(learner)).json()

    assert (word["box"], word["dueAt"]) == (1, word["createdAt"])


async def test_translation_language_defaults_to_the_native_language(create_learner, save_word):
    response = await save_word(await create_learner(native_language="fr"))

    assert response.json()["translationLanguage"] == "fr"


async def test_word_saved_offline_keeps_its_time(learner, save_word):
    response = await save_word(learner, createdAt="2025-06-01T12:00:00Z")

    assert response.json()["createdAt"] == "2025-06-01T12:00:00Z"


async def test_saving_the_same_id_again_changes_nothing(learner, save_word):
    word = (await save_word(learner)).json()

    response = await save_word(learner, word["id"], translation="desk")

    assert response.json() == word


@pytest.mark.parametrize("lemma", ["árbol", " ÁRBOL ", "a\u0301rbol", "árbol\u200b"])
async def test_same_lemma_under_another_id_returns_the_stored_word(learner, save_word, lemma):
    word = (await save_word(learner, lemma="árbol")).json()

    assert (await save_word(learner, lemma=lemma)).json() == word


async def test_example_contains_its_form_whatever_the_unicode_composition(learner, save_word):
    response = await save_word(learner, example="Hay a\u0301rboles.", exampleForm="a\u0301rboles")

    assert response.json()["exampleForm"] in response.json()["example"]


async def test_concurrent_saves_of_one_lemma_leave_one_word(learner, save_word, list_words):
    responses = await asyncio.gather(*(save_word(learner) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len(await list_words(learner)) == 1


async def test_gender_and_part_of_speech_distinguish_words(learner, save_word, list_words):
    await save_word(learner, lemma="capital", gender="feminine")
    await save_word(learner, lemma="capital", gender="masculine")
    await save_word(learner, lemma="capital", partOfSpeech="adjective")

    assert len(await list_words(learner)) == 3


async def test_word_keeps_its_photo_and_marker(learner, insert_snap, save_word, list_words):
    photo_id = await insert_snap(learner)

    await save_word(learner, photoId=photo_id, position=POSITION)

    [word] = await list_words(learner)
    assert word["photo"] == {"id": photo_id, "width": 1280, "height": 960}
    assert word["position"] == POSITION


async def test_another_learners_photo_is_left_out(learner, create_learner, insert_snap, save_word):
    photo_id = await insert_snap(await create_learner())

    word = (await save_word(learner, photoId=photo_id, position=POSITION)).json()

    assert (word["photo"], word["position"]) == (None, None)


async def test_save_succeeds_after_its_photo_and_lesson_are_deleted(learner, save_word):
    response = await save_word(learner, photoId=str(uuid4()), sourceLessonId=str(uuid4()))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"lemma": "  "},
        {"lemma": "\u200b"},
        {"lemma": "a" * 101},
        {"translation": ""},
        {"example": "a\x00"},
        {"partOfSpeech": "thing"},
        {"position": {"x": 1.5, "y": 0}},
    ],
)
async def test_invalid_field_is_named(learner, save_word, fields):
    response = await save_word(learner, **fields)

    assert response.status_code == 422
    assert response.json()["message"].startswith(*fields)


async def test_meaning_can_be_edited(client, learner, save_word, list_words):
    word_id = (await save_word(learner)).json()["id"]

    await client.put(
        f"/words/{word_id}/translation", json={"translation": " desk 🪑 "}, headers=learner.headers
    )

    assert [word["translation"] for word in await list_words(learner)] == ["desk 🪑"]


async def test_deleting_a_missing_word_succeeds(client, learner):
    assert (await client.delete(f"/words/{uuid4()}", headers=learner.headers)).status_code == 204


async def test_another_learner_cannot_change_a_word(
    client, learner, create_learner, save_word, list_words
):
    word = (await save_word(learner)).json()
    other_learner = await create_learner()

    await save_word(other_learner, word["id"], lemma="silla")
    await client.delete(f"/words/{word['id']}", headers=other_learner.headers)

    assert await list_words(learner) == [word]


async def test_list_holds_only_the_learners_words(learner, create_learner, save_word, list_words):
    await save_word(await create_learner())

    assert await list_words(learner) == []


async def test_pages_cover_every_word_once(client, learner, save_word):
    word_ids = [(await save_word(learner, lemma=lemma)).json()["id"] for lemma in "abcd"]

    first_page = (await client.get("/words?limit=2", headers=learner.headers)).json()
    next_url = f"/words?limit=2&cursor={first_page['nextCursor']}"
    last_page = (await client.get(next_url, headers=learner.headers)).json()

    assert [word["id"] for word in first_page["items"] + last_page["items"]] == sorted(word_ids)
    assert last_page["nextCursor"] is None


async def test_words_need_a_session(client):
    assert (await client.get("/words")).status_code == 401
