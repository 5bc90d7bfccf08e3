"""In-process fakes of the App Store Server API and the Android Publisher API.

Each checks the caller's credentials, so a wrongly signed request fails the test.
"""

import json
import re
from datetime import timedelta
from urllib.parse import parse_qs

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from tests.billing.certificates import encode_private_key, issue_chain, issue_root, sign_payload
from wishfall.billing.settings import AppleSettings, GoogleSettings
from wishfall.billing.verifiers.apple import AppleVerifier
from wishfall.billing.verifiers.google import GoogleVerifier
from wishfall.clock import get_now

YEARLY_ID = "com.wishfall.pro.yearly"
MONTHLY_ID = "com.wishfall.pro.monthly"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_time_after(**duration):
    return get_now().replace(microsecond=0) + timedelta(**duration)


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


class FakeStore:
    def __init__(self):
        self.requests = []
        self.failure = None
        """A response or an exception that replaces every answer."""
        self.transport = httpx.MockTransport(self._handle_request)

    def _handle_request(self, request):
        self.requests.append(request)
        if isinstance(self.failure, Exception):
            raise self.failure
        return self.failure or self.answer_request(request)


class FakeAppStore(FakeStore):
    def __init__(self, directory):
        super().__init__()
        self.root = issue_root()
        self.chain = issue_chain(self.root)
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        self._last_transactions = {}
        (directory / "root.cer").write_bytes(self.root.encode_certificate())
        (directory / "key.p8").write_text(encode_private_key(self._api_key))
        self.settings = AppleSettings(
            root_certificate_file=directory / "root.cer",
            private_key_file=directory / "key.p8",
            key_id="KEY1",
            issuer_id="issuer-1",
        )
        self.verifier = AppleVerifier(self.settings, self.transport)

    def build_transaction(self, **fields):
        return {
            "originalTransactionId": "1000001",
            "bundleId": "com.wishfall.app",
            "productId": YEARLY_ID,
            "type": "Auto-Renewable Subscription",
            "environment": "Production",
            "signedDate": to_milliseconds(get_now()),
            "expiresDate": to_milliseconds(get_time_after(days=365)),
        } | fields

    def set_subscription(self, status=1, renewal_fields=None, **fields):
        """Create or replace the subscription, and return its signed transaction."""
        transaction = self.build_transaction(**fields)
        renewal = {"signedDate": transaction["signedDate"]} | (renewal_fields or {})
        receipt = sign_payload(transaction, self.chain)
        self._last_transactions[transaction["originalTransactionId"]] = {
            "originalTransactionId": transaction["originalTransactionId"],
            "status": status,
            "signedTransactionInfo": receipt,
            "signedRenewalInfo": sign_payload(renewal, self.chain),
        }
        return receipt

    def answer_request(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        key = self._api_key.public_key()
        claims = jwt.decode(token, key, ["ES256"], audience="appstoreconnect-v1", issuer="issuer-1")
        assert claims["bid"] == "com.wishfall.app"
        assert jwt.get_unverified_header(token)["kid"] == "KEY1"
        transaction_id = request.url.path.removeprefix("/inApps/v1/subscriptions/")
        if transaction_id not in self._last_transactions:
            return httpx.Response(404, json={"errorCode": 4040010})
        group = {"lastTransactions": list(self._last_transactions.values())}
        return httpx.Response(200, json={"data": [group]})


class FakeGooglePlay(FakeStore):
    TOKEN_URL = "https://oauth.example/token"
    PURCHASE_PATH = re.compile(
        r"/androidpublisher/v3/applications/com\.wishfall\.app/purchases/"
        r"(?:subscriptionsv2/tokens/(?P<read>.+)|subscriptions/[\w.]+/tokens/(.+):acknowledge)"
    )

    def __init__(self, directory):
        super().__init__()
        self.purchases = {}
        self.is_acknowledgement_down = False
        account = {
            "client_email": "billing@project.example",
            "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
            "token_uri": self.TOKEN_URL,
        }
        (directory / "account.json").write_text(json.dumps(account))
        self.settings = GoogleSettings(service_account_file=directory / "account.json")
        self.verifier = GoogleVerifier(self.settings, self.transport)

    def set_subscription(
        self, token="token-1", state="ACTIVE", product_id=YEARLY_ID, expires_at=None, **fields
    ):
        """Create or replace the subscription, and return its purchase token."""
        expiry_time = (expires_at or get_time_after(days=365)).isoformat()
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": product_id, "expiryTime": expiry_time}],
        } | fields
        return token

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def answer_request(self, request):
        if request.url == self.TOKEN_URL:
            return self._issue_access_token(parse_qs(request.content.decode()))
        assert request.headers["Authorization"] == "Bearer access-token"
        match = self.PURCHASE_PATH.fullmatch(request.url.path)
        purchase = self.purchases.get(match["read"] or match[2])
        if purchase is None:
            return httpx.Response(400, json={"error": {"message": "Invalid Value"}})
        if request.method == "GET":
            return httpx.Response(200, json=purchase)
        if self.is_acknowledgement_down:
            return httpx.Response(503)
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return httpx.Response(204)

    def _issue_access_token(self, form):
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        key = SERVICE_ACCOUNT_KEY.public_key()
        claims = jwt.decode(form["assertion"][0], key, ["RS256"], audience=self.TOKEN_URL)
        assert claims["iss"] == "billing@project.example"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3600})
