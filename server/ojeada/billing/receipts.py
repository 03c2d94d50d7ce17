from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from ojeada.errors import InvalidInputError


@dataclass(frozen=True)
class VerifiedPurchase:
    """`purchase_id` identifies a subscription within `source`, and survives its renewals."""

    source: str
    purchase_id: str
    expires_at: datetime


class InvalidReceiptError(InvalidInputError):
    code = "invalid_receipt"
    message = "We couldn't confirm this purchase with the store."


class ReceiptVerifier(Protocol):
    async def verify(self, receipt: str) -> VerifiedPurchase:
        """Ask the store about `receipt`, and raise InvalidReceiptError if it is not genuine."""


class RejectingReceiptVerifier:
    """The verifier of a deployment that is connected to no app store."""

    async def verify(self, receipt: str) -> VerifiedPurchase:
        raise InvalidReceiptError
