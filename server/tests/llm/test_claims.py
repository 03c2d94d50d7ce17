from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from ojeada.clock import get_current_time
from ojeada.llm.claims import delete_expired_claims, hold_claim
from ojeada.llm.errors import ModelTimeoutError
from ojeada.llm.models import WorkClaim


async def add_claim(session, key, remaining_minutes):
    expires_at = get_current_time() + timedelta(minutes=remaining_minutes)
    session.add(WorkClaim(key=key, token=uuid4(), expires_at=expires_at))
    await session.commit()


async def test_waiting_for_a_held_claim_times_out(session):
    await add_claim(session, "held", remaining_minutes=1)

    with pytest.raises(ModelTimeoutError):
        async with hold_claim(session, "held", timeout_seconds=0):
            pass


async def test_sweep_deletes_only_expired_claims(context, session):
    await add_claim(session, "held", remaining_minutes=1)
    await add_claim(session, "expired", remaining_minutes=-1)

    await delete_expired_claims(context)

    assert (await session.exec(select(WorkClaim.key))).all() == ["held"]
