"""A verifier for the receipts of the app's Billing fake: `fake:<product id>:<purchase id>`."""

from datetime import timedelta

from wishfall.billing.errors import PurchaseRefusedError
from wishfall.billing.models import PERIOD_BY_PRODUCT_ID, AppStore, BillingPeriod, StoreEnvironment
from wishfall.billing.verifiers import ReceiptVerifiers
from wishfall.billing.verifiers.interface import SubscriptionReference, SubscriptionState
from wishfall.clock import get_now

MAX_RECEIPT_LENGTH = 200
PERIOD_LENGTHS = {
    BillingPeriod.MONTHLY: timedelta(days=30),
    BillingPeriod.YEARLY: timedelta(days=365),
}


class FakeReceiptVerifier:
    """Refuses any other receipt. An accepted subscription renews for ever."""

    def read_receipt(self, receipt: str) -> SubscriptionReference:
        match receipt[:MAX_RECEIPT_LENGTH].split(":"):
            case ["fake", product_id, purchase_id] if product_id in PERIOD_BY_PRODUCT_ID:
                return SubscriptionReference(
                    f"{product_id}:{purchase_id}", StoreEnvironment.SANDBOX
                )
        raise PurchaseRefusedError("The receipt is not fake:<product id>:<purchase id>.")

    async def fetch_state(self, reference: SubscriptionReference) -> SubscriptionState:
        product_id = reference.identifier.partition(":")[0]
        return SubscriptionState(
            product_id=product_id,
            environment=reference.environment,
            is_active=True,
            expires_at=get_now() + PERIOD_LENGTHS[PERIOD_BY_PRODUCT_ID[product_id]],
        )

    async def acknowledge(self, reference: SubscriptionReference, product_id: str) -> None:
        pass


def create_dev_receipt_verifiers() -> ReceiptVerifiers:
    return dict.fromkeys(AppStore, FakeReceiptVerifier())
