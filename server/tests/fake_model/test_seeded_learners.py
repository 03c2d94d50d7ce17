import pytest

from dev.seed.accounts import ACCOUNTS, seed_accounts


@pytest.fixture
async def fetch_as(context, client):
    await seed_accounts(context)

    async def fetch_json(account_name, path):
        token = (await client.post("/auth/session", json=ACCOUNTS[account_name])).json()["token"]
        return (await client.get(path, headers={"Authorization": f"Bearer {token}"})).json()

    return fetch_json


async def test_free_account_has_12_words_an_unused_quota_and_no_streak(fetch_as):
    me = await fetch_as("free", "/me")
    words = await fetch_as("free", "/words")

    assert len(words["items"]) == 12
    assert (me["quota"]["remainingLessonCount"], me["streak"]["current"]) == (1, 0)


async def test_premium_words_cover_every_state(fetch_as):
    words = (await fetch_as("premium", "/words"))["items"]

    assert len(words) == 40
    assert {word["box"] for word in words} == {1, 2, 3, 4, 5}
    assert any(word["lapseCount"] >= 3 for word in words)
    assert {(bool(word["photo"]), bool(word["position"])) for word in words} == {
        (True, True),
        (False, False),
    }


async def test_premium_lessons_are_completed_before_today(fetch_as):
    me = await fetch_as("premium", "/me")
    lessons = (await fetch_as("premium", "/lessons"))["items"]

    assert [lesson["status"] for lesson in lessons] == ["completed"] * 6
    assert me["streak"]["current"] == 12
    assert me["streak"]["lastActiveDate"] < me["quota"]["localDate"]


async def test_seeding_again_adds_nothing(context, fetch_as):
    words = await fetch_as("premium", "/words")

    await seed_accounts(context)

    assert await fetch_as("premium", "/words") == words
