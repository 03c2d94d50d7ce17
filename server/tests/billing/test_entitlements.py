import asyncio
from datetime import timedelta

import httpx
import pytest
import time_machine

from ojeada.application import create_app
from ojeada.clock import get_current_time
from ojeada.context import create_production_services

RECEIPT = "fake:monthly:purchase-1"


async def redeem_receipt(client, learner, receipt=RECEIPT):
    return await client.post("/me/entitlement", json={"receipt": receipt}, headers=learner.headers)


async def get_tier(client, learner):
    return (await client.get("/me", headers=learner.headers)).json()["entitlement"]["tier"]


async def test_verified_receipt_removes_every_limit(client, learner):
    me = (await redeem_receipt(client, learner)).json()

    assert me["entitlement"]["tier"] == "premium"
    assert {value for name, value in me["quota"].items() if name != "localDate"} == {None}


async def test_premium_ends_when_the_subscription_expires(client, learner):
    await redeem_receipt(client, learner)

    with time_machine.travel(get_current_time() + timedelta(days=30)):
        assert await get_tier(client, learner) == "free"


async def test_same_account_can_restore_its_receipt(client, learner):
    await redeem_receipt(client, learner)

    assert (await redeem_receipt(client, learner)).status_code == 200


async def test_receipt_binds_to_one_of_two_concurrent_accounts(client, create_learner):
    learners = [await create_learner(), await create_learner()]

    responses = await asyncio.gather(*(redeem_receipt(client, learner) for learner in learners))

    assert {response.json().get("code") for response in responses} == {None, "receipt_in_use"}
    assert {await get_tier(client, learner) for learner in learners} == {"free", "premium"}


async def test_receipt_of_a_deleted_account_can_be_restored(client, learner, create_learner):
    await redeem_receipt(client, learner)
    await client.delete("/me", headers=learner.headers)

    assert (await redeem_receipt(client, await create_learner())).status_code == 200


async def test_shorter_subscription_does_not_shorten_the_entitlement(client, learner):
    yearly = (await redeem_receipt(client, learner, "fake:yearly:purchase-2")).json()

    monthly = (await redeem_receipt(client, learner)).json()

    assert monthly["entitlement"] == yearly["entitlement"]


async def test_expired_subscription_is_refused(client, learner, monkeypatch):
    monkeypatch.setattr("dev.fake_receipts.PLAN_DURATIONS", {"monthly": timedelta(days=-1)})

    assert (await redeem_receipt(client, learner)).json()["code"] == "receipt_expired"


@pytest.mark.parametrize("body", [{"tier": "premium"}, {"receipt": "premium", "tier": "premium"}])
async def test_request_cannot_set_the_tier(client, learner, body):
    response = await client.post("/me/entitlement", json=body, headers=learner.headers)

    assert response.status_code == 422
    assert await get_tier(client, learner) == "free"


@pytest.fixture
async def production_client(settings):
    app = create_app(settings, create_production_services(settings))
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client
    await app.state.context.close()


async def test_production_refuses_the_fake_receipt(production_client, learner):
    response = await redeem_receipt(production_client, learner)

    assert response.json()["code"] == "invalid_receipt"


async def test_production_has_no_dev_routes(production_client):
    response = await production_client.post("/dev/learners", json={"tier": "premium"})

    assert response.status_code == 404
