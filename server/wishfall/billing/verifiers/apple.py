"""StoreKit 2 signed transactions, checked against the App Store Server API."""

from datetime import timedelta
from enum import IntEnum
from typing import Literal

import httpx
import jwt
from cryptography import x509
from pydantic import AwareDatetime

from wishfall.billing.errors import PurchaseRefusedError
from wishfall.billing.models import StoreEnvironment
from wishfall.billing.settings import AppleSettings
from wishfall.billing.verifiers.apple_signatures import (
    ALGORITHM,
    SignedPayload,
    decode_signed_payload,
)
from wishfall.billing.verifiers.interface import SubscriptionReference, SubscriptionState
from wishfall.billing.verifiers.store_api import StoreModel, parse_purchase_response, send_request
from wishfall.clock import get_now

API_URLS = {
    StoreEnvironment.PRODUCTION: "https://api.storekit.apple.com",
    StoreEnvironment.SANDBOX: "https://api.storekit-sandbox.apple.com",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)


class AppleStatus(IntEnum):
    """The statuses that give access. 2 (expired), 3 (billing retry) and 5 (revoked) do not."""

    ACTIVE = 1
    GRACE_PERIOD = 4


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    type: Literal["Auto-Renewable Subscription"]
    # App Review buys in Sandbox. Transactions from Xcode are not signed by Apple.
    environment: Literal["Production", "Sandbox"]
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False
    app_account_token: str | None = None


class RenewalInfo(SignedPayload):
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class AppleVerifier:
    def __init__(
        self, settings: AppleSettings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._settings = settings
        self._transport = transport
        self._root = x509.load_der_x509_certificate(settings.root_certificate_file.read_bytes())
        self._private_key = settings.private_key_file.read_text()

    def read_receipt(self, receipt: str) -> SubscriptionReference:
        transaction = self._decode_transaction(receipt)
        environment = StoreEnvironment(transaction.environment.lower())
        return SubscriptionReference(transaction.original_transaction_id, environment)

    async def fetch_state(self, reference: SubscriptionReference) -> SubscriptionState:
        # A transaction signed before a refund still verifies, so only the API's answer counts.
        latest = await self._fetch_last_transaction(reference)
        transaction = self._decode_transaction(latest.signed_transaction_info)
        expires_at = transaction.expires_date
        if latest.status == AppleStatus.GRACE_PERIOD:
            renewal = decode_signed_payload(latest.signed_renewal_info, self._root, RenewalInfo)
            expires_at = renewal.grace_period_expires_date or expires_at
        is_withdrawn = transaction.revocation_date is not None or transaction.is_upgraded
        return SubscriptionState(
            product_id=transaction.product_id,
            environment=reference.environment,
            is_active=latest.status in set(AppleStatus) and not is_withdrawn,
            expires_at=expires_at,
            account_id=transaction.app_account_token,
        )

    async def acknowledge(self, reference: SubscriptionReference, product_id: str) -> None:
        """The App Store has no server-side acknowledgement; the app finishes the transaction."""

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = decode_signed_payload(jws, self._root, Transaction)
        if transaction.bundle_id != self._settings.bundle_id:
            raise PurchaseRefusedError(f"bundleId {transaction.bundle_id!r} is another app's")
        return transaction

    async def _fetch_last_transaction(self, reference: SubscriptionReference) -> LastTransaction:
        request = httpx.Request(
            "GET",
            f"{API_URLS[reference.environment]}/inApps/v1/subscriptions/{reference.identifier}",
            headers={"Authorization": f"Bearer {self._create_api_token()}"},
        )
        response = await send_request(self._transport, request)
        for group in parse_purchase_response(response, StatusResponse).data:
            for transaction in group.last_transactions:
                if transaction.original_transaction_id == reference.identifier:
                    return transaction
        raise PurchaseRefusedError("The App Store lists no subscription for this transaction")

    def _create_api_token(self) -> str:
        now = get_now()
        claims = {
            "iss": self._settings.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, ALGORITHM, {"kid": self._settings.key_id})
