from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.billing.models import Entitlement, Purchase, Tier
from ojeada.billing.receipts import InvalidReceiptError, VerifiedPurchase
from ojeada.clock import get_current_time


async def find_entitlement(session: AsyncSession, user: User) -> Entitlement | None:
    return await session.get(Entitlement, user.id, populate_existing=True)


async def get_tier(session: AsyncSession, user: User) -> Tier:
    entitlement = await find_entitlement(session, user)
    return entitlement.effective_tier if entitlement else Tier.FREE


async def is_premium(session: AsyncSession, user: User) -> bool:
    return await get_tier(session, user) is Tier.PREMIUM


async def grant_premium(
    session: AsyncSession, user: User, source: str, expires_at: datetime
) -> Entitlement:
    """Make `user` premium until `expires_at`, unless their entitlement already lasts longer."""
    await lock_user(session, user.id)
    current = await find_entitlement(session, user)
    if current and current.expires_at >= expires_at:
        return current
    return await session.merge(
        Entitlement(user_id=user.id, tier=Tier.PREMIUM, source=source, expires_at=expires_at)
    )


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
