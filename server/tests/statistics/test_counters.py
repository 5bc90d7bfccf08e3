import asyncio
from datetime import date

import time_machine
from sqlmodel import select

from wishfall.statistics.models import DailyCount


async def list_counts(session):
    rows = await session.exec(select(DailyCount).order_by(DailyCount.day, DailyCount.counter))
    return [(row.day, row.counter, row.total) for row in rows]


async def test_reports_are_totalled_by_day_and_counter(client, session):
    with time_machine.travel("2027-03-01T23:59:00Z"):
        for counter in ("item_saved", "item_saved", "app_opened"):
            await client.post("/statistics", json={"counter": counter})
    with time_machine.travel("2027-03-02T00:01:00Z"):
        await client.post("/statistics", json={"counter": "item_saved"})

    assert await list_counts(session) == [
        (date(2027, 3, 1), "app_opened", 1),
        (date(2027, 3, 1), "item_saved", 2),
        (date(2027, 3, 2), "item_saved", 1),
    ]


async def test_concurrent_reports_all_count(client, session):
    body = {"counter": "app_opened"}

    await asyncio.gather(*(client.post("/statistics", json=body) for _ in range(10)))

    assert sum(total for _, _, total in await list_counts(session)) == 10


async def test_an_unlisted_counter_is_refused(client, session):
    response = await client.post("/statistics", json={"counter": "owner@example.com"})

    assert response.status_code == 422
    assert await list_counts(session) == []


def test_the_table_has_no_column_for_an_identifier():
    assert DailyCount.__table__.columns.keys() == ["day", "counter", "total"]
