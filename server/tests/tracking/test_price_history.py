from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.factories import insert_item
from tests.support.responses import get_error
from tests.support.tracking import URL, list_alert_values, reload_item, serve_product
from wishfall.clock import get_now
from wishfall.items.models import ItemStatus
from wishfall.stores.models import Store
from wishfall.tracking.models import PricePoint
from wishfall.tracking.service import MANUAL_CHECK_LIMIT


@pytest.fixture
async def untracked_item(session, owner):
    return await insert_item(session, owner.user, url=URL)


@pytest.fixture
async def unsupported_item(session, untracked_item):
    (await session.get(Store, untracked_item.store_id)).price_readable = False
    await session.commit()
    return untracked_item


async def get_history(client, item):
    return (await client.get(f"/items/{item.id}/prices")).json()


def list_change_values(history):
    return [(change["price"], change["inStock"]) for change in history["changes"]]


async def test_history_holds_only_the_changes(session, owner, item):
    states = [(100, True), (90, True), (90, True), (90, False), (None, False), (100, True)]
    session.add_all(
        PricePoint(
            item_id=item.id,
            price=price,
            currency="PLN" if price else None,
            in_stock=in_stock,
            checked_at=get_now() + timedelta(days=day),
        )
        for day, (price, in_stock) in enumerate(states, start=1)
    )
    await session.commit()

    assert list_change_values(await get_history(owner, item)) == [
        ("100.00", True),
        ("90.00", True),
        ("90.00", False),
        (None, False),
        ("100.00", True),
    ]


@pytest.mark.parametrize(
    ("columns", "status", "can_check_again"),
    [
        ({"price_tracked": True}, "active", False),
        ({"price_tracked": True, "failed_check_count": 1}, "retrying", False),
        ({"price_tracked": True, "status": ItemStatus.BOUGHT}, "paused", False),
        ({"tracking_stopped_at": get_now()}, "stopped", True),
        ({}, "untracked", True),
    ],
)
async def test_history_reports_the_tracking_status(
    session, owner, columns, status, can_check_again
):
    history = await get_history(owner, await insert_item(session, owner.user, **columns))

    assert (history["status"], history["canCheckAgain"]) == (status, can_check_again)


async def test_unreadable_store_offers_no_check(owner, unsupported_item):
    history = await get_history(owner, unsupported_item)

    assert (history["status"], history["canCheckAgain"]) == ("unsupported", False)


@pytest.mark.parametrize(("method", "path"), [("GET", "prices"), ("POST", "check")])
async def test_item_of_another_user_is_not_found(other_user, untracked_item, method, path):
    response = await other_user.request(method, f"/items/{untracked_item.id}/{path}")

    assert response.status_code == 404


async def test_check_again_starts_tracking(owner, store_server, untracked_item):
    serve_product(store_server, 80)

    history = (await owner.post(f"/items/{untracked_item.id}/check")).json()

    assert (history["status"], list_change_values(history)) == ("active", [("80.00", True)])


async def test_check_again_keeps_a_typed_price_and_raises_no_alert(
    context, session, owner, store_server
):
    item = await insert_item(session, owner.user, url=URL, saved_price=Decimal(120), currency="PLN")
    serve_product(store_server, 80)

    await owner.post(f"/items/{item.id}/check")

    assert (await reload_item(context, item)).saved_price == 120
    assert await list_alert_values(context) == []


async def test_check_again_in_another_currency_starts_a_new_history(
    context, session, owner, store_server, item
):
    item.price_tracked = False
    await session.commit()
    serve_product(store_server, 95, currency="EUR")

    history = (await owner.post(f"/items/{item.id}/check")).json()

    assert (history["currency"], list_change_values(history)) == ("EUR", [("95.00", True)])
    assert await list_alert_values(context) == []


@pytest.mark.parametrize("column", ["saved_price", "target_price"])
async def test_check_again_in_another_currency_keeps_a_typed_price(
    context, session, owner, store_server, column
):
    item = await insert_item(session, owner.user, url=URL, currency="PLN", **{column: Decimal(120)})
    serve_product(store_server, 95, currency="EUR")

    response = await owner.post(f"/items/{item.id}/check")

    item = await reload_item(context, item)
    assert get_error(response) == (409, "currency_mismatch")
    assert (getattr(item, column), item.currency) == (120, "PLN")


async def test_check_again_reports_an_unreadable_page(owner, untracked_item):
    response = await owner.post(f"/items/{untracked_item.id}/check")

    assert get_error(response) == (409, "price_unavailable")


async def test_check_again_is_refused_for_an_unreadable_store(owner, unsupported_item):
    response = await owner.post(f"/items/{unsupported_item.id}/check")

    assert get_error(response) == (409, "store_not_trackable")


async def test_check_again_does_not_fetch_a_tracked_item(owner, store_server, item):
    response = await owner.post(f"/items/{item.id}/check")

    assert (response.status_code, store_server.requests) == (200, [])


async def test_check_again_is_rate_limited(owner, store_server, untracked_item):
    for _ in range(MANUAL_CHECK_LIMIT.max_attempts + 1):
        response = await owner.post(f"/items/{untracked_item.id}/check")

    assert response.status_code == 429
    assert store_server.count_requests(URL) == MANUAL_CHECK_LIMIT.max_attempts
