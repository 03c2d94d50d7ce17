from fastapi import APIRouter

from ojeada.accounts.dependencies import CurrentUser
from ojeada.billing.service import redeem_purchase
from ojeada.context import Context, DatabaseSession
from ojeada.me.schemas import LearnerProfile, Me, ReceiptSubmission
from ojeada.me.service import build_me, save_profile

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_me(session: DatabaseSession, user: CurrentUser) -> Me:
    return await build_me(session, user)


@router.put("/profile")
async def put_profile(profile: LearnerProfile, session: DatabaseSession, user: CurrentUser) -> Me:
    await save_profile(session, user, profile)
    await session.commit()
    return await build_me(session, user)


@router.post("/entitlement")
async def redeem_receipt(
    submission: ReceiptSubmission, context: Context, session: DatabaseSession, user: CurrentUser
) -> Me:
    # Releases the connection before the call to the store.
    await session.commit()
    purchase = await context.services.receipt_verifier.verify(submission.receipt)
    await redeem_purchase(session, user, purchase)
    await session.commit()
    return await build_me(session, user)
