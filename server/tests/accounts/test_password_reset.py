import re
from datetime import timedelta

import pytest
import time_machine

from dev.fake_mail import FileMailSender
from ojeada.clock import get_current_time

NEW_PASSWORD = "a new password"


async def request_code(client, email):
    return await client.post("/auth/password-reset-code", json={"email": email})


async def reset_password(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/password-reset", json=body)


@pytest.fixture
async def code(client, learner, mail_sender):
    await request_code(client, learner.email)
    return re.search(r"\d{6}", mail_sender.list_mails(learner.email)[0].body).group()


async def test_emailed_code_replaces_the_password(client, learner, code):
    await reset_password(client, learner.email, f" {code} ")

    old, new = [
        await client.post("/auth/session", json={"email": learner.email, "password": password})
        for password in (learner.password, NEW_PASSWORD)
    ]
    assert (old.status_code, new.status_code) == (401, 200)


async def test_reset_revokes_earlier_tokens_and_returns_a_new_one(client, learner, code):
    token = (await reset_password(client, learner.email, code)).json()["token"]

    assert (await client.get("/me", headers=learner.headers)).status_code == 401
    assert (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).is_success


async def test_code_is_single_use(client, learner, code):
    await reset_password(client, learner.email, code)

    response = await reset_password(client, learner.email, code)

    assert response.json()["code"] == "invalid_reset_code"


async def test_code_expires_after_15_minutes(client, learner, code):
    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        response = await reset_password(client, learner.email, code)

    assert response.json()["code"] == "invalid_reset_code"


async def test_code_does_not_reset_another_account(client, create_learner, code):
    other_learner = await create_learner()

    response = await reset_password(client, other_learner.email, code)

    assert response.json()["code"] == "invalid_reset_code"


async def test_correct_code_is_refused_after_ten_wrong_ones(client, learner, code):
    for _ in range(10):
        await reset_password(client, learner.email, "wrong")

    assert (await reset_password(client, learner.email, code)).status_code == 429


async def test_eleventh_mail_in_15_minutes_is_refused(client, learner, mail_sender):
    responses = [await request_code(client, learner.email) for _ in range(11)]

    assert responses[-1].status_code == 429
    assert len(mail_sender.list_mails(learner.email)) == 10


async def test_unknown_email_gets_a_success_response_and_no_mail(client, mail_sender):
    response = await request_code(client, "nobody@example.com")

    assert response.status_code == 204
    assert mail_sender.list_mails("nobody@example.com") == []


async def test_mail_failure_is_logged_without_the_address(client, learner, monkeypatch, caplog):
    def refuse_mail(_, mail):
        raise ConnectionRefusedError(mail.to)

    monkeypatch.setattr(FileMailSender, "send", refuse_mail)

    response = await request_code(client, learner.email)

    assert response.status_code == 204
    assert "ConnectionRefusedError" in caplog.text
    assert learner.email not in caplog.text
