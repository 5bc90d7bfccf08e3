from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from wishfall.billing.models import StoreEnvironment


@dataclass(frozen=True)
class SubscriptionReference:
    """Enough to ask a store for the state of one subscription."""

    identifier: str
    environment: StoreEnvironment = StoreEnvironment.PRODUCTION


@dataclass(frozen=True)
class SubscriptionState:
    """What a store currently says about a subscription."""

    product_id: str
    environment: StoreEnvironment
    is_active: bool
    """Whether the subscription gives access until `expires_at`."""
    expires_at: datetime
    account_id: str | None = None
    """The user identifier that the app attached to the purchase."""
    replaced_identifier: str | None = None
    needs_acknowledgement: bool = False


class ReceiptVerifier(Protocol):
    """Methods raise `PurchaseRefusedError`, or `AppStoreUnavailableError` when a retry can help."""

    def read_receipt(self, receipt: str) -> SubscriptionReference: ...

    async def fetch_state(self, reference: SubscriptionReference) -> SubscriptionState: ...

    async def acknowledge(self, reference: SubscriptionReference, product_id: str) -> None: ...
