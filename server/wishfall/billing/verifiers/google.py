"""Google Play subscriptions, read from the Android Publisher API."""

from datetime import timedelta
from urllib.parse import quote

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, Field

from wishfall.billing.models import StoreEnvironment
from wishfall.billing.settings import GoogleSettings
from wishfall.billing.verifiers.interface import SubscriptionReference, SubscriptionState
from wishfall.billing.verifiers.store_api import (
    StoreModel,
    parse_purchase_response,
    parse_response,
    require_success,
    send_request,
)
from wishfall.clock import get_now

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=1)

# A cancelled subscription does not renew, but runs until its expiry.
ACTIVE_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class ServiceAccount(BaseModel):
    client_email: str
    private_key: str = Field(repr=False)
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(StoreModel):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(StoreModel):
    line_items: list[LineItem] = Field(min_length=1)
    subscription_state: str
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    def get_account_id(self) -> str | None:
        """A resubscription made in the Play Store names the expired subscription's account."""
        expired = self.out_of_app_purchase_context.expired_external_account_identifiers
        current = self.external_account_identifiers
        return current.obfuscated_external_account_id or expired.obfuscated_external_account_id


class GoogleVerifier:
    def __init__(
        self, settings: GoogleSettings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._transport = transport
        self._purchases_url = f"{API_URL}/applications/{settings.package_name}/purchases"
        self._account = ServiceAccount.model_validate_json(
            settings.service_account_file.read_bytes()
        )
        self._access_token: str | None = None
        self._token_renewal_time = get_now()

    def read_receipt(self, receipt: str) -> SubscriptionReference:
        return SubscriptionReference(receipt)

    async def fetch_state(self, reference: SubscriptionReference) -> SubscriptionState:
        token = quote(reference.identifier, safe="")
        response = await self._call_api("GET", f"subscriptionsv2/tokens/{token}")
        purchase = parse_purchase_response(response, SubscriptionPurchase)
        now = get_now()
        # A deferred plan change lists two items; the one that starts later has no expiry yet.
        item = max(purchase.line_items, key=lambda i: (bool(i.expiry_time), i.expiry_time or now))
        is_test = purchase.test_purchase is not None
        return SubscriptionState(
            product_id=item.product_id,
            environment=StoreEnvironment.SANDBOX if is_test else StoreEnvironment.PRODUCTION,
            is_active=purchase.subscription_state in ACTIVE_STATES,
            expires_at=item.expiry_time or now,
            account_id=purchase.get_account_id(),
            replaced_identifier=purchase.linked_purchase_token,
            needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    async def acknowledge(self, reference: SubscriptionReference, product_id: str) -> None:
        token = quote(reference.identifier, safe="")
        path = f"subscriptions/{product_id}/tokens/{token}:acknowledge"
        require_success(await self._call_api("POST", path, body={}))

    async def _call_api(
        self, method: str, path: str, body: dict[str, object] | None = None
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {await self._get_access_token()}"}
        request = httpx.Request(method, f"{self._purchases_url}/{path}", headers=headers, json=body)
        return await send_request(self._transport, request)

    async def _get_access_token(self) -> str:
        now = get_now()
        if self._access_token is None or now >= self._token_renewal_time:
            token = await self._fetch_access_token()
            self._access_token = token.access_token
            lifetime = timedelta(seconds=token.expires_in)
            self._token_renewal_time = now + lifetime - TOKEN_RENEWAL_MARGIN
        return self._access_token

    async def _fetch_access_token(self) -> TokenResponse:
        now = get_now()
        claims = {
            "iss": self._account.client_email,
            "aud": self._account.token_uri,
            "scope": API_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._account.private_key, "RS256"),
        }
        request = httpx.Request("POST", self._account.token_uri, data=form)
        return parse_response(await send_request(self._transport, request), TokenResponse)
