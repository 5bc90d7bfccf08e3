import asyncio

import httpx
import pytest
import time_machine

from tests.billing.fake_stores import get_time_after
from tests.billing.purchases import GRANTED, get_plan, submit_receipt
from tests.support.factories import insert_items
from wishfall.billing.jobs import refresh_due_subscriptions


@pytest.fixture
def run_job_at(context):
    async def run_job(time, worker_count=1):
        with time_machine.travel(time):
            await asyncio.gather(*(refresh_due_subscriptions(context) for _ in range(worker_count)))

    return run_job


async def test_a_refund_ends_pro_the_next_day(owner, app_store, run_job_at):
    await submit_receipt(owner, "apple", app_store.set_subscription())
    app_store.set_subscription(status=5)

    await run_job_at(get_time_after(hours=25))

    assert await get_plan(owner) == "free"


async def test_a_renewal_is_found_at_expiry(owner, google_play, run_job_at, session):
    token = google_play.set_subscription(expires_at=get_time_after(hours=2))
    await submit_receipt(owner, "google", token)
    renewed_until = get_time_after(days=30)
    google_play.set_subscription(expires_at=renewed_until)

    await run_job_at(get_time_after(hours=2, minutes=1))

    await session.refresh(owner.user)
    assert owner.user.pro_expires_at == renewed_until


async def test_a_late_renewal_is_found_within_the_retry_interval(
    owner, google_play, run_job_at, session
):
    token = google_play.set_subscription(expires_at=get_time_after(hours=2))
    await submit_receipt(owner, "google", token)
    await run_job_at(get_time_after(hours=2, minutes=1))
    renewed_until = get_time_after(days=30)
    google_play.set_subscription(expires_at=renewed_until)

    await run_job_at(get_time_after(hours=2, minutes=17))

    await session.refresh(owner.user)
    assert owner.user.pro_expires_at == renewed_until


async def test_a_recovered_payment_restores_pro(owner, google_play, run_job_at):
    await submit_receipt(owner, "google", google_play.set_subscription(state="ON_HOLD"))
    google_play.set_subscription(state="ACTIVE")

    await run_job_at(get_time_after(hours=25))

    assert await get_plan(owner) == "pro"


async def test_an_outage_revokes_nothing(owner, app_store, run_job_at):
    await submit_receipt(owner, "apple", app_store.set_subscription())
    app_store.failure = httpx.Response(503)

    await run_job_at(get_time_after(hours=25))

    assert await get_plan(owner) == "pro"


async def test_a_failed_refresh_is_retried(owner, app_store, run_job_at):
    await submit_receipt(owner, "apple", app_store.set_subscription())
    app_store.set_subscription(status=5)
    app_store.failure = httpx.Response(503)
    await run_job_at(get_time_after(hours=25))
    app_store.failure = None

    await run_job_at(get_time_after(hours=25, minutes=16))

    assert await get_plan(owner) == "free"


async def test_one_store_failing_does_not_stop_the_other(
    owner, other_user, app_store, google_play, run_job_at
):
    await submit_receipt(other_user, "apple", app_store.set_subscription())
    await submit_receipt(owner, "google", google_play.set_subscription())
    app_store.failure = httpx.ConnectError("refused")
    google_play.set_subscription(state="EXPIRED")

    await run_job_at(get_time_after(hours=25))

    assert await get_plan(owner) == "free"


async def test_a_failed_acknowledgement_is_retried(owner, google_play, run_job_at):
    token = google_play.set_subscription()
    google_play.is_acknowledgement_down = True
    assert await submit_receipt(owner, "google", token) == GRANTED
    google_play.is_acknowledgement_down = False

    await run_job_at(get_time_after(hours=25))

    assert google_play.is_acknowledged(token)


@pytest.mark.parametrize(("hour_count", "request_count"), [(23, 0), (25, 1)])
async def test_workers_share_one_refresh_a_day(
    owner, app_store, run_job_at, hour_count, request_count
):
    await submit_receipt(owner, "apple", app_store.set_subscription())
    app_store.requests.clear()

    await run_job_at(get_time_after(hours=hour_count), worker_count=3)

    assert len(app_store.requests) == request_count


async def test_a_long_expired_subscription_is_not_refreshed(owner, google_play, run_job_at):
    token = google_play.set_subscription(state="EXPIRED", expires_at=get_time_after(days=-61))
    await submit_receipt(owner, "google", token)
    google_play.requests.clear()

    await run_job_at(get_time_after(days=2))

    assert google_play.requests == []


async def test_after_a_refund_items_stay_and_saving_waits_for_19(
    owner, app_store, run_job_at, session
):
    await submit_receipt(owner, "apple", app_store.set_subscription())
    items = await insert_items(session, owner.user, 21)
    app_store.set_subscription(status=5)
    await run_job_at(get_time_after(hours=25))

    statuses = []
    for item in items[:3]:
        body = {"url": "https://shop.example/new", "title": "Lamp"}
        statuses.append((await owner.post("/items", json=body)).status_code)
        await owner.delete(f"/items/{item.id}")

    assert statuses == [402, 402, 201]
