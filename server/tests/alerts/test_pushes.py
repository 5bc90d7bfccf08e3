from decimal import Decimal

import pytest

from tests.support.factories import insert_user
from tests.support.tracking import (
    insert_tracked_item,
    list_alert_values,
    run_checks_now,
    serve_product,
)


@pytest.fixture
def check_drop_for(context, session, store_server):
    """Save an item at 100 PLN for a new user, then check it at 80 PLN."""

    async def check_drop(target_price=None, **user_columns):
        user = await insert_user(session, **{"push_token": "device"} | user_columns)
        await insert_tracked_item(session, user, target_price=target_price)
        serve_product(store_server, 80)
        await run_checks_now(context)

    return check_drop


def list_push_texts(push_gateway):
    return [
        (push.title.replace("\N{NO-BREAK SPACE}", " "), push.body)
        for push in push_gateway.sent_pushes
    ]


@pytest.mark.parametrize(
    ("locale", "title"),
    [("en", "Price drop: 80 zł, was 100 zł"), ("pl", "Spadek ceny: 80 zł, wcześniej 100 zł")],
)
async def test_push_is_in_the_language_of_the_user(check_drop_for, push_gateway, locale, title):
    await check_drop_for(locale=locale)

    assert list_push_texts(push_gateway) == [(title, "Desk lamp")]


async def test_push_says_that_the_target_price_is_reached(check_drop_for, push_gateway):
    await check_drop_for(target_price=Decimal(85))

    assert list_push_texts(push_gateway) == [
        ("Target price reached: 80 zł, was 100 zł", "Desk lamp")
    ]


@pytest.mark.parametrize("user_columns", [{"push_token": None}, {"notify_drop": False}])
async def test_inbox_is_filled_without_a_push_when_pushes_are_off(
    context, check_drop_for, push_gateway, user_columns
):
    await check_drop_for(**user_columns)

    assert list_push_texts(push_gateway) == []
    assert await list_alert_values(context) == [("drop", 100, 80)]


async def test_turning_off_other_kinds_keeps_drop_pushes(check_drop_for, push_gateway):
    await check_drop_for(notify_discount=False, notify_restock=False)

    assert len(push_gateway.sent_pushes) == 1


async def test_alert_refused_as_a_duplicate_is_not_pushed(
    context, store_server, check_drop_for, push_gateway
):
    await check_drop_for()
    serve_product(store_server, 70)

    await run_checks_now(context)

    assert len(push_gateway.sent_pushes) == 1


async def test_failing_gateway_leaves_the_alert_in_the_inbox(
    context, check_drop_for, push_gateway, monkeypatch
):
    async def fail_to_send(_session, _pushes):
        raise ConnectionError("push service is down")

    monkeypatch.setattr(push_gateway, "send", fail_to_send)

    await check_drop_for()

    assert await list_alert_values(context) == [("drop", 100, 80)]
