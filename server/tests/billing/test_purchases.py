"""Rules that hold for both stores."""

import asyncio

import httpx
import pytest
from pydantic import ValidationError
from sqlmodel import func, select

from tests.billing.purchases import GRANTED, OWNED_BY_ANOTHER, UNAVAILABLE, get_plan, submit_receipt
from tests.support.factories import PASSWORD
from wishfall.billing.models import AppStore, Subscription
from wishfall.billing.verifiers import create_receipt_verifiers

OUTAGES = [
    httpx.Response(500),
    httpx.Response(429),
    httpx.Response(401),
    httpx.Response(200, text="<html>Maintenance</html>"),
    httpx.ReadTimeout("timed out"),
]


@pytest.fixture(params=["apple", "google"])
def store(request):
    return request.param


@pytest.fixture
def fake_store(store, app_store, google_play):
    return app_store if store == "apple" else google_play


async def test_concurrent_submissions_record_one_subscription(owner, store, fake_store, session):
    receipt = fake_store.set_subscription()

    results = await asyncio.gather(*(submit_receipt(owner, store, receipt) for _ in range(4)))

    assert results == [GRANTED] * 4
    assert (await session.exec(select(func.count()).select_from(Subscription))).one() == 1


async def test_two_accounts_cannot_share_a_purchase(owner, other_user, store, fake_store):
    receipt = fake_store.set_subscription()

    results = await asyncio.gather(
        *(submit_receipt(c, store, receipt) for c in (owner, other_user))
    )

    assert sorted(results) == [GRANTED, OWNED_BY_ANOTHER]


async def test_a_deleted_account_releases_its_purchase(owner, other_user, app_store):
    receipt = app_store.set_subscription(appAccountToken=str(other_user.user.id))
    await submit_receipt(other_user, "apple", receipt)
    await other_user.post("/account/deletion", json={"password": PASSWORD})

    assert await submit_receipt(owner, "apple", receipt) == GRANTED


@pytest.mark.parametrize("failure", OUTAGES, ids=repr)
async def test_an_outage_grants_nothing(owner, store, fake_store, failure):
    receipt = fake_store.set_subscription()
    fake_store.failure = failure

    assert await submit_receipt(owner, store, receipt) == UNAVAILABLE


async def test_an_ended_purchase_does_not_revoke_another(owner, app_store, google_play):
    await submit_receipt(owner, "apple", app_store.set_subscription())

    await submit_receipt(owner, "google", google_play.set_subscription(state="EXPIRED"))

    assert await get_plan(owner) == "pro"


async def test_an_unconfigured_store_refuses(owner, store, fake_store, receipt_verifiers):
    del receipt_verifiers[store]

    result = await submit_receipt(owner, store, fake_store.set_subscription())

    assert result == (503, "billing_not_configured", "free")


def test_no_settings_give_no_verifiers():
    assert create_receipt_verifiers() == {}


def test_the_environment_configures_each_store_separately(google_play, monkeypatch):
    account_file = str(google_play.settings.service_account_file)
    monkeypatch.setenv("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", account_file)

    assert list(create_receipt_verifiers()) == [AppStore.GOOGLE]


def test_incomplete_settings_name_the_missing_one(monkeypatch):
    monkeypatch.setenv("APP_STORE_KEY_ID", "KEY1")

    with pytest.raises(ValidationError, match="issuer_id"):
        create_receipt_verifiers()
