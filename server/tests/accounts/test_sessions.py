import asyncio
from datetime import timedelta

import jwt
import pytest
import time_machine

from ojeada.clock import get_current_time

CREDENTIALS = {"email": "ana@example.com", "password": "correct horse"}


def build_headers(response):
    return {"Authorization": f"Bearer {response.json()['token']}"}


async def sign_in(client, email, password):
    return await client.post("/auth/session", json={"email": email, "password": password})


async def test_sign_up_returns_a_token_for_an_account_without_a_profile(client):
    response = await client.post("/auth/account", json=CREDENTIALS)

    me = (await client.get("/me", headers=build_headers(response))).json()
    assert me["userId"] == response.json()["userId"]
    assert me["profile"] is None


async def test_email_ignores_case_and_surrounding_spaces(client):
    await client.post("/auth/account", json=CREDENTIALS | {"email": " Ana@Example.COM "})

    response = await sign_in(client, "ANA@example.com ", CREDENTIALS["password"])

    assert response.status_code == 200


async def test_concurrent_sign_ups_with_one_email_create_one_account(client):
    responses = await asyncio.gather(
        *(client.post("/auth/account", json=CREDENTIALS) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"), [("email", "ana"), ("password", "short"), ("password", "x" * 129)]
)
async def test_sign_up_names_the_invalid_field(client, field, value):
    response = await client.post("/auth/account", json=CREDENTIALS | {field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field}: ")


async def test_31st_sign_up_attempt_in_an_hour_is_rate_limited(client):
    for _ in range(30):
        await client.post("/auth/account", json=CREDENTIALS)

    response = await client.post("/auth/account", json=CREDENTIALS | {"email": "eva@example.com"})

    assert response.status_code == 429


async def test_wrong_password_and_unknown_email_get_the_same_response(client, learner):
    wrong_password = await sign_in(client, learner.email, "wrong password")
    unknown_email = await sign_in(client, "nobody@example.com", "wrong password")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_concurrent_failed_sign_ins_stop_at_ten(client, learner):
    responses = await asyncio.gather(*(sign_in(client, learner.email, "wrong") for _ in range(15)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


async def test_sign_in_throttle_ends_after_15_minutes(client, learner):
    for _ in range(10):
        await sign_in(client, learner.email, "wrong")

    throttled = await sign_in(client, learner.email, learner.password)
    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        accepted = await sign_in(client, learner.email, learner.password)

    assert throttled.status_code == 429
    assert 0 < int(throttled.headers["Retry-After"]) <= 900
    assert accepted.status_code == 200


async def test_successful_sign_ins_are_not_throttled(client, learner):
    responses = [await sign_in(client, learner.email, learner.password) for _ in range(11)]

    assert {response.status_code for response in responses} == {200}


async def test_sign_out_revokes_only_its_own_token(client, learner):
    other_phone_headers = build_headers(await sign_in(client, learner.email, learner.password))

    await client.delete("/auth/session", headers=learner.headers)

    assert (await client.get("/me", headers=learner.headers)).status_code == 401
    assert (await client.get("/me", headers=other_phone_headers)).status_code == 200


async def test_token_expires_after_a_year(client, learner):
    with time_machine.travel(get_current_time() + timedelta(days=366)):
        response = await client.get("/me", headers=learner.headers)

    assert response.status_code == 401


async def test_token_signed_with_another_secret_is_rejected(client, learner):
    claims = jwt.decode(learner.token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-secret-of-at-least-32-characters")

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_password_matches_in_either_unicode_composition(client):
    await client.post("/auth/account", json=CREDENTIALS | {"password": "contraseña"})

    response = await sign_in(client, CREDENTIALS["email"], "contrasen\u0303a")

    assert response.status_code == 200
