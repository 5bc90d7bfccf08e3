from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from dev.statements import record_statements
from tests.support.factories import insert_item
from wishfall.alerts.models import AlertKind
from wishfall.alerts.rules import DetectedAlert
from wishfall.alerts.service import create_alert

DROP = DetectedAlert(AlertKind.DROP, Decimal(100), Decimal(80), "PLN")
FIRST_TIME = datetime(2026, 1, 1, 8, tzinfo=UTC)


async def insert_daily_alerts(session, user, count):
    item = await insert_item(session, user)
    alerts = [create_alert(item, DROP, FIRST_TIME + timedelta(days=day)) for day in range(count)]
    session.add_all(alerts)
    await session.commit()
    return alerts


async def get_unread_count(client):
    return (await client.get("/alerts/unread-count")).json()["count"]


@pytest.fixture
async def alerts(session, owner):
    return await insert_daily_alerts(session, owner.user, 3)


async def test_alert_describes_its_item_and_prices(session, owner):
    [alert] = await insert_daily_alerts(session, owner.user, 1)

    assert (await owner.get("/alerts")).json()["items"] == [
        {
            "id": str(alert.id),
            "kind": "drop",
            "itemId": str(alert.item_id),
            "itemTitle": "Desk lamp",
            "storeName": "shop.example",
            "photo": None,
            "oldPrice": "100.00",
            "newPrice": "80.00",
            "currency": "PLN",
            "reachedTargetPrice": None,
            "isRead": False,
            "createdAt": "2026-01-01T08:00:00Z",
        }
    ]


async def test_pages_list_every_alert_newest_first(owner, alerts):
    first_page = (await owner.get("/alerts", params={"limit": 2})).json()
    last_page = (await owner.get("/alerts", params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [alert["id"] for alert in first_page["items"] + last_page["items"]]
    assert listed_ids == [str(alert.id) for alert in reversed(alerts)]
    assert last_page["nextCursor"] is None


async def test_statement_count_does_not_depend_on_the_row_count(context, session, owner):
    await insert_daily_alerts(session, owner.user, 200)
    statement_counts = []
    for limit in (2, 200):
        with record_statements(context) as statements:
            await owner.get("/alerts", params={"limit": limit})
        statement_counts.append(len(statements))

    assert statement_counts == [2, 2]


async def test_marking_one_alert_read_twice_lowers_the_count_once(owner, alerts):
    for _ in range(2):
        assert (await owner.post(f"/alerts/{alerts[0].id}/read")).status_code == 204

    assert await get_unread_count(owner) == 2


async def test_mark_all_read_affects_only_the_caller(session, owner, other_user, alerts):
    await insert_daily_alerts(session, other_user.user, 2)

    await owner.post("/alerts/read")

    assert (await get_unread_count(owner), await get_unread_count(other_user)) == (0, 2)


async def test_alerts_of_another_user_are_not_listed(other_user, alerts):
    assert (await other_user.get("/alerts")).json()["items"] == []


async def test_alert_of_another_user_is_not_found(other_user, alerts):
    assert (await other_user.post(f"/alerts/{alerts[0].id}/read")).status_code == 404
