import pytest
from sqlmodel import select

from tests.billing.fake_stores import MONTHLY_ID, YEARLY_ID, get_time_after
from tests.billing.purchases import (
    GRANTED,
    NOT_GRANTED,
    OWNED_BY_ANOTHER,
    REFUSED,
    get_plan,
    submit_receipt,
)
from wishfall.billing.models import Subscription


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
async def test_a_state_with_access_is_granted_and_acknowledged(owner, google_play, state):
    token = google_play.set_subscription(state=state)

    assert await submit_receipt(owner, "google", token) == GRANTED
    assert google_play.is_acknowledged(token)


@pytest.mark.parametrize(
    "state", ["PENDING", "ON_HOLD", "PAUSED", "EXPIRED", "UNSPECIFIED", "PENDING_PURCHASE_CANCELED"]
)
async def test_any_other_state_is_neither_granted_nor_acknowledged(owner, google_play, state):
    token = google_play.set_subscription(state=state)

    assert await submit_receipt(owner, "google", token) == NOT_GRANTED
    assert not google_play.is_acknowledged(token)


async def test_a_cancelled_subscription_grants_nothing_after_expiry(owner, google_play):
    token = google_play.set_subscription(state="CANCELED", expires_at=get_time_after(hours=-1))

    assert await submit_receipt(owner, "google", token) == NOT_GRANTED


@pytest.mark.parametrize("token", ["unknown", "token-1?alt=json", "token-1#", "żółć"])
async def test_an_unknown_token_is_refused(owner, google_play, token):
    google_play.set_subscription("token-1")

    assert await submit_receipt(owner, "google", token) == REFUSED


async def test_another_product_is_refused(owner, google_play):
    token = google_play.set_subscription(product_id="com.wishfall.other")

    assert await submit_receipt(owner, "google", token) == REFUSED


async def test_a_purchase_made_for_another_account_is_refused(owner, other_user, google_play):
    identifiers = {"obfuscatedExternalAccountId": str(other_user.user.id)}
    token = google_play.set_subscription(externalAccountIdentifiers=identifiers)

    assert await submit_receipt(owner, "google", token) == OWNED_BY_ANOTHER


async def test_a_resubscription_belongs_to_the_expired_account(owner, other_user, google_play):
    identifiers = {"obfuscatedExternalAccountId": str(other_user.user.id)}
    context = {"expiredExternalAccountIdentifiers": identifiers}
    token = google_play.set_subscription(outOfAppPurchaseContext=context)

    assert await submit_receipt(owner, "google", token) == OWNED_BY_ANOTHER
    assert await get_plan(other_user) == "pro"


async def test_a_replaced_token_never_grants_again(owner, google_play):
    old_token = google_play.set_subscription("old")
    await submit_receipt(owner, "google", old_token)
    new_token = google_play.set_subscription("new", linkedPurchaseToken=old_token)
    await submit_receipt(owner, "google", new_token)
    google_play.set_subscription("new", state="EXPIRED", linkedPurchaseToken=old_token)
    await submit_receipt(owner, "google", new_token)

    assert await submit_receipt(owner, "google", old_token) == NOT_GRANTED


async def test_a_cancelled_plan_change_keeps_the_existing_subscription(owner, google_play):
    await submit_receipt(owner, "google", google_play.set_subscription("old"))
    token = google_play.set_subscription(
        "new", "PENDING_PURCHASE_CANCELED", linkedPurchaseToken="old"
    )

    assert await submit_receipt(owner, "google", token) == GRANTED


async def test_a_deferred_plan_change_records_the_running_item(owner, google_play, session):
    running_item = {"productId": MONTHLY_ID, "expiryTime": get_time_after(days=3).isoformat()}
    token = google_play.set_subscription(lineItems=[{"productId": YEARLY_ID}, running_item])

    assert await submit_receipt(owner, "google", token) == GRANTED
    assert (await session.exec(select(Subscription.period))).one() == "monthly"


async def test_a_test_purchase_is_recorded_as_sandbox(owner, google_play, session):
    await submit_receipt(owner, "google", google_play.set_subscription(testPurchase={}))

    assert (await session.exec(select(Subscription.environment))).one() == "sandbox"


async def test_one_access_token_serves_several_requests(owner, google_play):
    await submit_receipt(owner, "google", google_play.set_subscription())

    assert [request.url.host for request in google_play.requests] == [
        "oauth.example",
        "androidpublisher.googleapis.com",
        "androidpublisher.googleapis.com",
    ]
