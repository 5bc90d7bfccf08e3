"""Account deletion while another transaction of the same user is in progress."""

import asyncio
from decimal import Decimal

import httpx
import pytest
from sqlalchemy import text

from tests.support.events import create_event
from tests.support.factories import PASSWORD, insert_item
from tests.support.pages import build_image, build_product_page
from tests.support.responses import get_error
from tests.support.tracking import URL, insert_tracked_item
from wishfall.alerts.models import AlertKind
from wishfall.alerts.rules import DetectedAlert
from wishfall.alerts.service import create_alert, insert_alerts
from wishfall.clock import get_now
from wishfall.events.live import announce_item_change
from wishfall.items.service import get_owned_item
from wishfall.privacy.deletion import delete_user

IMAGE_URL = "https://cdn.example/lamp.jpg"
WAITING_BACKEND_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def request_deletion(client):
    return client.post("/account/deletion", json={"password": PASSWORD})


async def start_blocked_request(context, request):
    """Return the task of `request` once it waits for a row lock."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(10):
        while True:
            async with context.engine.connect() as connection:
                if await connection.scalar(WAITING_BACKEND_COUNT):
                    return task
            await asyncio.sleep(0.01)


async def test_deletion_does_not_deadlock_with_an_item_edit(owner, session, context):
    item = await insert_item(session, owner.user)
    await create_event(owner, [item])
    await get_owned_item(session, owner.user.id, item.id, for_update=True)
    deletion = await start_blocked_request(context, request_deletion(owner))

    await announce_item_change(session, item.id)
    await session.commit()

    assert (await deletion).status_code == 204


async def test_deletion_does_not_deadlock_with_a_new_alert(owner, session, context):
    item = await insert_tracked_item(session, owner.user)
    await get_owned_item(session, owner.user.id, item.id, for_update=True)
    deletion = await start_blocked_request(context, request_deletion(owner))

    drop = DetectedAlert(AlertKind.DROP, Decimal(100), Decimal(80), "PLN")
    await insert_alerts(session, [create_alert(item, drop, get_now())])
    await session.commit()

    assert (await deletion).status_code == 204


async def test_photo_uploaded_during_the_deletion_is_deleted(
    owner, session, context, list_photo_files
):
    item = await insert_item(session, owner.user)
    await get_owned_item(session, owner.user.id, item.id, for_update=True)
    deletion = await start_blocked_request(context, request_deletion(owner))

    item.set_photo(await context.photo_storage.save_photo(build_image()))
    await session.commit()
    await deletion

    assert list_photo_files() == []


async def test_save_that_outlasts_the_account_leaves_no_photo(
    owner, store_server, list_photo_files
):
    async def delete_account_and_respond(_request):
        await request_deletion(owner)
        return httpx.Response(200, html=build_product_page(image_url=IMAGE_URL))

    store_server.add_handler(URL, delete_account_and_respond)
    store_server.add_response(IMAGE_URL, content=build_image())

    response = await owner.post("/items", json={"url": URL})

    assert (response.status_code, list_photo_files()) == (401, [])


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/events", {"title": "Party", "occasion": "other"}),
        ("PATCH", "/account", {"locale": "pl"}),
    ],
)
async def test_write_that_waits_for_the_deletion_is_a_conflict(
    owner, session, context, method, path, body
):
    await delete_user(session, owner.user)
    write = await start_blocked_request(context, owner.request(method, path, json=body))

    await session.commit()

    assert get_error(await write) == (409, "conflict")
