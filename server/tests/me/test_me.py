async def test_new_learner_has_no_streak_and_one_free_lesson(client, learner):
    me = (await client.get("/me", headers=learner.headers)).json()

    assert me["entitlement"] == {"tier": "free", "expiresAt": None}
    assert me["streak"]["current"] == 0
    assert me["quota"]["remainingLessonCount"] == 1
