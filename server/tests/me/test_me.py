import asyncio

import pytest

PROFILE = {
    "nativeLanguage": "fr",
    "level": "B1",
    "goals": ["work", "moving_abroad"],
    "interests": ["music"],
    "voiceId": "diego",
    "speechRate": 0.6,
    "reminderOn": True,
    "reminderTime": "21:00",
    "timezone": "Asia/Calcutta",
    "pushToken": "push-token",
}


async def test_new_learner_has_no_streak_and_one_free_lesson(client, learner):
    me = (await client.get("/me", headers=learner.headers)).json()

    assert me["entitlement"] == {"tier": "free", "expiresAt": None}
    assert me["streak"]["current"] == 0
    assert me["quota"]["remainingLessonCount"] == 1


async def put_profile(client, learner, **overrides):
    return await client.put("/me/profile", json=PROFILE | overrides, headers=learner.headers)


@pytest.mark.parametrize("has_profile", [False, True])
async def test_saved_profile_is_returned(client, create_learner, has_profile):
    learner = await create_learner(has_profile=has_profile)

    await put_profile(client, learner)

    assert (await client.get("/me", headers=learner.headers)).json()["profile"] == PROFILE


async def test_concurrent_first_profile_saves_all_succeed(client, create_learner):
    learner = await create_learner(has_profile=False)

    responses = await asyncio.gather(*(put_profile(client, learner) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}


async def test_duplicate_goals_are_stored_once(client, learner):
    response = await put_profile(client, learner, goals=["work", "study", "work"])

    assert response.json()["profile"]["goals"] == ["work", "study"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timezone", "Europe/Atlantis"),
        ("timezone", "Europe"),
        ("speechRate", 0.5),
        ("reminderTime", "24:00"),
        ("interests", []),
        ("level", "D1"),
        ("nativeLanguage", "es"),
        ("pushToken", "a\x00b"),
    ],
)
async def test_invalid_profile_field_is_named(client, learner, field, value):
    response = await put_profile(client, learner, **{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(field)
