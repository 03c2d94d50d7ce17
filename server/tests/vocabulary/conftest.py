from uuid import uuid4

import pytest


@pytest.fixture
def save_word(client):
    """Send PUT /words/{id}. Keyword arguments override the JSON body's fields."""

    async def save(learner, word_id=None, **fields):
        body = {"lemma": "mesa", "partOfSpeech": "noun", "translation": "table", "example": ""}
        return await client.put(
            f"/words/{word_id or uuid4()}", json=body | fields, headers=learner.headers
        )

    return save


@pytest.fixture
def list_words(client):
    async def list_items(learner):
        return (await client.get("/words", headers=learner.headers)).json()["items"]

    return list_items
