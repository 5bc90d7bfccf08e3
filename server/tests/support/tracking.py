"""Drives the real checker against scripted store pages."""

from datetime import timedelta
from decimal import Decimal

from sqlmodel import select, update

from tests.support.factories import insert_item
from tests.support.pages import build_product_page
from wishfall.alerts.models import Alert
from wishfall.clock import get_now
from wishfall.items.models import Item
from wishfall.tracking.checker import run_due_checks
from wishfall.tracking.models import PricePoint
from wishfall.tracking.observations import PriceObservation
from wishfall.tracking.service import start_tracking

URL = "https://shop.example/lamp"


async def insert_tracked_item(session, user, url=URL, price=100, in_stock=True, **columns):
    item = await insert_item(session, user, url=url, **columns)
    await start_tracking(session, item, PriceObservation(Decimal(price), "PLN", in_stock))
    await session.commit()
    return item


def serve_product(store_server, price, url=URL, **page_fields):
    store_server.add_response(url, html=build_product_page(price=str(price), **page_fields))


async def run_checks(context):
    return await run_due_checks(context, request_interval_seconds=0)


async def mark_items_due(context):
    async with context.create_session() as session:
        await session.exec(update(Item).values(next_check_at=get_now()))
        await session.commit()


async def run_checks_now(context):
    await mark_items_due(context)
    return await run_checks(context)


def move_to_next_day(time_machine):
    """Move past the time at which the last daily check of the next day is due."""
    time_machine.move_to((get_now() + timedelta(days=1)).replace(hour=13, minute=0))


async def list_rows(context, query):
    async with context.create_session() as session:
        return (await session.exec(query)).all()


async def reload_item(context, item):
    [reloaded_item] = await list_rows(context, select(Item).where(Item.id == item.id))
    return reloaded_item


async def list_point_prices(context):
    return await list_rows(context, select(PricePoint.price).order_by(PricePoint.id))


async def list_alert_values(context):
    query = select(Alert.kind, Alert.old_price, Alert.new_price)
    return await list_rows(context, query.order_by(Alert.created_at, Alert.kind))
