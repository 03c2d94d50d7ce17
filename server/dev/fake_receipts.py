from datetime import timedelta

from ojeada.billing.receipts import InvalidReceiptError, VerifiedPurchase
from ojeada.clock import get_current_time

PLAN_DURATIONS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}


class FakeReceiptVerifier:
    """Accepts `fake:<planId>:<purchase id>` as a subscription that has just been renewed."""

    async def verify(self, receipt: str) -> VerifiedPurchase:
        match receipt.split(":", 2):
            case ["fake", plan_id, purchase_id] if plan_id in PLAN_DURATIONS and purchase_id:
                expires_at = get_current_time() + PLAN_DURATIONS[plan_id]
                return VerifiedPurchase("fake_store", purchase_id, expires_at)
        raise InvalidReceiptError
