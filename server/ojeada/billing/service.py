from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import Entitlement, Tier, User
from ojeada.accounts.service import lock_user
from ojeada.billing.models import Purchase
from ojeada.billing.receipts import InvalidReceiptError, VerifiedPurchase
from ojeada.clock import get_current_time


async def grant_premium(
    session: AsyncSession, user: User, source: str, expires_at: datetime
) -> Entitlement:
    """Make `user` premium until `expires_at`, unless their entitlement already lasts longer."""
    await lock_user(session, user.id)
    await session.refresh(user, ["entitlement"])
    if user.entitlement is None or user.entitlement.expires_at < expires_at:
        user.entitlement = await session.merge(
            Entitlement(user_id=user.id, tier=Tier.PREMIUM, source=source, expires_at=expires_at)
        )
    return user.entitlement


async def redeem_purchase(session: AsyncSession, user: User, purchase: VerifiedPurchase) -> None:
    if purchase.expires_at <= get_current_time():
        raise InvalidReceiptError("This subscription has expired.", code="receipt_expired")
    deleted_user_ids = select(User.id).where(col(User.deleted_at).is_not(None))
    statement = (
        insert(Purchase)
        .values(source=purchase.source, purchase_id=purchase.purchase_id, user_id=user.id)
        .on_conflict_do_update(
            index_elements=["source", "purchase_id"],
            set_={"user_id": user.id},
            where=(col(Purchase.user_id) == user.id) | col(Purchase.user_id).in_(deleted_user_ids),
        )
    )
    if (await session.exec(statement)).rowcount == 0:
        raise InvalidReceiptError(
            "This subscription belongs to another Ojeada account.", code="receipt_in_use"
        )
    await grant_premium(session, user, purchase.source, purchase.expires_at)
