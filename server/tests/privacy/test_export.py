from decimal import Decimal

import pytest
import time_machine

from dev.statements import record_statements
from tests.privacy.sample_rows import fill_user_tables
from tests.support.factories import insert_item, insert_row
from wishfall.clock import get_now
from wishfall.collections.models import Collection, CollectionItem
from wishfall.events.models import Event, EventGift, Occasion, Reservation
from wishfall.tracking.models import PricePoint

LIST_NAMES = ["items", "collections", "events", "alerts", "stores", "subscriptions"]


async def export_account(client):
    response = await client.get("/account/export")
    assert response.status_code == 200
    return response.json()


async def insert_gift(session, user, surprise=True):
    item = await insert_item(session, user)
    event = Event(user_id=user.id, title="Party", occasion=Occasion.OTHER, surprise=surprise)
    await insert_row(session, event)
    return await insert_row(session, EventGift(event_id=event.id, item_id=item.id, position=0))


async def test_the_export_has_every_kind_of_own_record_only(owner, other_user, context):
    for client in (owner, other_user):
        await fill_user_tables(context, client.user)

    export = await export_account(owner)

    assert export["account"]["email"] == "owner@example.com"
    assert {name: len(export[name]) for name in LIST_NAMES} == dict.fromkeys(LIST_NAMES, 1)


async def insert_prices(session, item, *prices):
    for price in prices:
        point = PricePoint(
            item_id=item.id,
            price=Decimal(price),
            currency="PLN",
            in_stock=True,
            checked_at=get_now(),
        )
        await insert_row(session, point)


async def test_an_item_keeps_its_text_and_price_history(owner, session):
    item = await insert_item(session, owner.user, title='Käse & "Öl" <b>')
    await insert_prices(session, item, "100.00", "80.50")

    [exported_item] = (await export_account(owner))["items"]

    assert exported_item["title"] == 'Käse & "Öl" <b>'
    assert [point["price"] for point in exported_item["priceHistory"]] == ["100.00", "80.50"]


async def test_each_price_history_omits_its_own_repeated_prices(owner, session):
    for _ in range(2):
        item = await insert_item(session, owner.user)
        await insert_prices(session, item, "100.00", "100.00", "80.50", "100.00")

    items = (await export_account(owner))["items"]

    histories = [[point["price"] for point in item["priceHistory"]] for item in items]
    assert histories == [["100.00", "80.50", "100.00"]] * 2


async def test_collections_and_events_list_their_items(owner, session):
    gift = await insert_gift(session, owner.user)
    collection = await insert_row(
        session, Collection(user_id=owner.user.id, name="Home", position=0)
    )
    await insert_row(session, CollectionItem(collection_id=collection.id, item_id=gift.item_id))

    export = await export_account(owner)

    assert export["collections"] == [{"name": "Home", "itemIds": [str(gift.item_id)]}]
    assert export["events"][0]["giftItemIds"] == [str(gift.item_id)]


@pytest.mark.parametrize("surprise", [True, False])
async def test_a_reservation_does_not_change_the_export(owner, session, surprise):
    gift = await insert_gift(session, owner.user, surprise)
    reservation = Reservation(event_gift_id=gift.id, guest_name="Ola", guest_token_hash="hash")

    with time_machine.travel(get_now(), tick=False):
        export_before = await export_account(owner)
        await insert_row(session, reservation)

        assert await export_account(owner) == export_before


async def test_the_export_holds_no_password_hash(owner):
    assert owner.user.password_hash not in str(await export_account(owner))


async def test_the_statement_count_does_not_grow_with_the_data(owner, context, session):
    statement_counts = []
    for _ in range(2):
        await insert_gift(session, owner.user)
        with record_statements(context) as statements:
            await export_account(owner)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
