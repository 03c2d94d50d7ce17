from fastapi import APIRouter, BackgroundTasks

from ojeada.accounts.dependencies import CurrentUser
from ojeada.accounts.mails import build_deletion_mail
from ojeada.accounts.service import mark_user_deleted
from ojeada.billing.service import redeem_purchase
from ojeada.context import Context, DatabaseSession
from ojeada.mail import deliver_mail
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


@router.delete("", status_code=204)
async def delete_account(
    context: Context, session: DatabaseSession, user: CurrentUser, background_tasks: BackgroundTasks
) -> None:
    mail = build_deletion_mail(user.auth_subject)
    await mark_user_deleted(session, user)
    await session.commit()
    background_tasks.add_task(deliver_mail, context.services.mail_sender, mail)
