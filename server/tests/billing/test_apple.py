from datetime import UTC, datetime

import pytest

from tests.billing.certificates import issue_chain, issue_root, sign_payload
from tests.billing.fake_stores import get_time_after, to_milliseconds
from tests.billing.purchases import (
    GRANTED,
    NOT_GRANTED,
    OWNED_BY_ANOTHER,
    REFUSED,
    get_plan,
    submit_receipt,
)

PAST = datetime(2021, 1, 1, tzinfo=UTC)


@pytest.fixture
def transaction(app_store):
    """The payload of a subscription that the store reports as active."""
    app_store.set_subscription()
    return app_store.build_transaction()


async def test_a_purchase_grants_pro_until_its_expiry(owner, app_store):
    expires_at = get_time_after(days=30)
    receipt = app_store.set_subscription(expiresDate=to_milliseconds(expires_at))

    response = await owner.post("/billing/purchases", json={"store": "apple", "receipt": receipt})

    account = response.json()
    assert (account["plan"], account["itemLimit"]) == ("pro", None)
    assert datetime.fromisoformat(account["proExpiresAt"]) == expires_at


@pytest.mark.parametrize(
    ("environment", "host"),
    [("Production", "api.storekit.apple.com"), ("Sandbox", "api.storekit-sandbox.apple.com")],
)
async def test_the_signed_environment_selects_the_api(owner, app_store, environment, host):
    receipt = app_store.set_subscription(environment=environment)

    assert await submit_receipt(owner, "apple", receipt) == GRANTED
    assert [request.url.host for request in app_store.requests] == [host]


@pytest.mark.parametrize("receipt", ["not a JWS", "e30.e30.", "żółć.ą.ę"])
async def test_a_malformed_receipt_is_refused(owner, receipt):
    assert await submit_receipt(owner, "apple", receipt) == REFUSED


async def test_another_algorithm_is_refused(owner, app_store, transaction):
    receipt = sign_payload(transaction, app_store.chain, "s" * 32, "HS256")

    assert await submit_receipt(owner, "apple", receipt) == REFUSED


async def test_a_chain_of_two_certificates_is_refused(owner, app_store, transaction):
    receipt = sign_payload(transaction, app_store.chain[:2])

    assert await submit_receipt(owner, "apple", receipt) == REFUSED


async def test_a_chain_to_another_root_is_refused(owner, transaction):
    receipt = sign_payload(transaction, issue_chain(issue_root()))

    assert await submit_receipt(owner, "apple", receipt) == REFUSED


async def test_a_signature_by_another_key_is_refused(owner, app_store, transaction):
    receipt = sign_payload(transaction, app_store.chain, issue_root().key)

    assert await submit_receipt(owner, "apple", receipt) == REFUSED


@pytest.mark.parametrize(
    "chain_options",
    [
        {"leaf_options": {"oid": None}},
        {"leaf_options": {"valid_until": PAST}},
        {"intermediate_options": {"oid": None}},
        {"intermediate_options": {"valid_until": PAST}},
        {"intermediate_options": {"is_authority": False}},
    ],
    ids=str,
)
async def test_a_defective_certificate_is_refused(owner, app_store, transaction, chain_options):
    receipt = sign_payload(transaction, issue_chain(app_store.root, **chain_options))

    assert await submit_receipt(owner, "apple", receipt) == REFUSED


async def test_a_certificate_that_expired_after_signing_is_accepted(owner, app_store, transaction):
    chain = issue_chain(app_store.root, leaf_options={"valid_until": get_time_after(days=-1)})
    transaction["signedDate"] = to_milliseconds(get_time_after(days=-2))

    assert await submit_receipt(owner, "apple", sign_payload(transaction, chain)) == GRANTED


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"productId": "com.wishfall.other"},
        {"type": "Consumable"},
    ],
    ids=str,
)
async def test_a_transaction_that_is_not_our_subscription_is_refused(owner, app_store, fields):
    assert await submit_receipt(owner, "apple", app_store.set_subscription(**fields)) == REFUSED


async def test_a_transaction_unknown_to_the_api_is_refused(owner, app_store):
    receipt = sign_payload(app_store.build_transaction(), app_store.chain)

    assert await submit_receipt(owner, "apple", receipt) == REFUSED


@pytest.mark.parametrize(
    "current_state",
    [
        {"status": 2},
        {"status": 3},
        {"status": 5},
        {"expiresDate": to_milliseconds(PAST)},
        {"revocationDate": to_milliseconds(PAST)},
        {"isUpgraded": True},
    ],
    ids=str,
)
async def test_a_receipt_signed_before_the_end_grants_nothing(owner, app_store, current_state):
    receipt = app_store.set_subscription()
    app_store.set_subscription(**current_state)

    assert await submit_receipt(owner, "apple", receipt) == NOT_GRANTED


@pytest.mark.parametrize(("grace_days", "expected"), [(5, GRANTED), (-1, NOT_GRANTED)])
async def test_the_grace_period_grants_until_its_end(owner, app_store, grace_days, expected):
    receipt = app_store.set_subscription(
        status=4,
        expiresDate=to_milliseconds(get_time_after(days=-2)),
        renewal_fields={"gracePeriodExpiresDate": to_milliseconds(get_time_after(days=grace_days))},
    )

    assert await submit_receipt(owner, "apple", receipt) == expected


async def test_a_purchase_made_for_another_account_is_refused(owner, other_user, app_store):
    receipt = app_store.set_subscription(appAccountToken=str(other_user.user.id))

    assert await submit_receipt(owner, "apple", receipt) == OWNED_BY_ANOTHER


async def test_subscribing_again_from_another_account_moves_pro(owner, other_user, app_store):
    first_receipt = app_store.set_subscription(appAccountToken=str(other_user.user.id))
    await submit_receipt(other_user, "apple", first_receipt)

    second_receipt = app_store.set_subscription(appAccountToken=str(owner.user.id))

    assert await submit_receipt(owner, "apple", second_receipt) == GRANTED
    assert await get_plan(other_user) == "free"
