from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from ojeada.admin import photos, schedule
from ojeada.admin.operators import save_operator
from ojeada.clock import get_current_time

GUARDED_OPERATIONS = [
    (method, "/admin" + route.path.replace("{photo_id}", str(uuid4())))
    for route in [*schedule.router.routes, *photos.router.routes]
    for method in route.methods
]


async def is_signed_in(browser):
    return (await browser.client.get("/admin/")).status_code == 200


@pytest.mark.parametrize(("method", "path"), GUARDED_OPERATIONS)
async def test_learner_token_is_redirected_to_sign_in(browser, learner, method, path):
    browser.client.headers.update(learner.headers)

    response = await (browser.client.get(path) if method == "GET" else browser.submit(path))

    assert response.headers["Location"] == "/admin/sign-in"


async def test_learner_credentials_are_refused(browser, learner):
    response = await browser.sign_in(email=learner.email, password=learner.password)

    assert response.status_code == 401
    assert not await is_signed_in(browser)


async def test_sign_in_sets_a_protected_cookie(browser):
    response = await browser.sign_in(email=" Operator@Example.com ")

    attributes = set(response.headers["Set-Cookie"].lower().split("; "))
    assert attributes >= {"httponly", "secure", "samesite=lax", "path=/admin"}
    assert await is_signed_in(browser)


async def test_sign_in_is_throttled_after_ten_failures(browser):
    for _ in range(10):
        await browser.sign_in(password="wrong")

    assert (await browser.sign_in()).status_code == 429


@pytest.mark.parametrize("fields", [{}, {"csrf_token": "wrong"}, {"csrf_token": "ñ"}])
async def test_form_without_the_csrf_token_is_refused(operator, fields):
    await operator.client.get("/admin/")

    response = await operator.client.post("/admin/sign-out", data=fields)

    assert response.status_code == 403
    assert await is_signed_in(operator)


async def test_sign_out_revokes_a_copy_of_the_cookie(operator):
    cookie = operator.client.cookies["ojeada_admin"]

    await operator.submit("/admin/sign-out")

    response = await operator.client.get("/admin/", headers={"Cookie": f"ojeada_admin={cookie}"})
    assert response.headers["Location"] == "/admin/sign-in"


async def test_new_password_ends_the_session(operator, session):
    await save_operator(session, operator.email, "another-password")
    await session.commit()

    assert not await is_signed_in(operator)


async def test_session_expires_after_14_days(operator):
    with time_machine.travel(get_current_time() + timedelta(days=14)):
        assert not await is_signed_in(operator)
