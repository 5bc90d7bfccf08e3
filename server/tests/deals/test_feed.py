from datetime import timedelta

import pytest

from dev.statements import record_statements
from tests.deals.factories import LAMP_URL, follow_store, insert_deals, insert_store
from tests.support.factories import insert_item
from tests.support.responses import get_error
from wishfall.clock import get_today
from wishfall.deals.discounts import LowestSource


async def list_cards(client):
    return (await client.get("/deals")).json()["items"]


async def test_card_has_prices_and_the_verified_discount(owner, session, store):
    (deal,) = await insert_deals(
        session, store, url=LAMP_URL, lowest30=80, lowest_source=LowestSource.STORE
    )

    assert await list_cards(owner) == [
        {
            "id": str(deal.id),
            "storeId": str(store.id),
            "storeName": "shop.example",
            "url": LAMP_URL,
            "title": "Desk lamp",
            "photo": None,
            "price": "75.00",
            "oldPrice": "100.00",
            "currency": "PLN",
            "discount": {"percent": 6, "lowest30": "80.00", "lowestSource": "store"},
            "savedItemId": None,
        }
    ]


async def test_pages_cover_all_followed_stores_newest_first(owner, session, store):
    second_store = await insert_store(session, "second.example")
    await follow_store(session, owner.user, second_store)
    deals = [
        *await insert_deals(session, store, 4),
        *await insert_deals(session, second_store, 3),
        *await insert_deals(session, store, 3, deal_date=get_today() - timedelta(days=1)),
    ]

    pages = [(await owner.get("/deals", params={"limit": 3})).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append((await owner.get("/deals", params={"limit": 3, "cursor": cursor})).json())

    deals.sort(key=lambda deal: (deal.deal_date, deal.id), reverse=True)
    assert [card["id"] for page in pages for card in page["items"]] == [
        str(deal.id) for deal in deals
    ]
    assert len(pages) == 4


async def test_deals_of_a_store_that_only_another_user_follows_are_absent(
    other_user, session, store
):
    await insert_deals(session, store)

    assert await list_cards(other_user) == []


@pytest.mark.parametrize("change", [{"hidden": True}, {"followed": False}])
async def test_hiding_or_unfollowing_removes_the_deals(owner, session, store, change):
    await insert_deals(session, store)

    await owner.patch(f"/stores/{store.id}/follow", json=change)

    assert await list_cards(owner) == []


async def test_deals_of_a_store_that_is_no_longer_read_are_absent(owner, session, store):
    await insert_deals(session, store)
    store.catalog_readable = False
    await session.commit()

    assert await list_cards(owner) == []


async def test_saved_item_id_is_the_users_own(owner, other_user, session, store):
    await insert_deals(session, store, url=LAMP_URL)
    await follow_store(session, other_user.user, store)

    item = await insert_item(session, owner.user, url=LAMP_URL)

    assert [card["savedItemId"] for card in await list_cards(owner)] == [str(item.id)]
    assert [card["savedItemId"] for card in await list_cards(other_user)] == [None]


async def test_invalid_cursor_is_refused(owner):
    response = await owner.get("/deals", params={"cursor": "abc"})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("path", ["/deals", "/deals/picks", "/stores"])
async def test_lists_need_a_signed_in_user(client, path):
    assert (await client.get(path)).status_code == 401


@pytest.mark.parametrize("deal_count", [2, 200])
async def test_feed_takes_one_statement_after_authentication(
    owner, session, store, context, deal_count
):
    await insert_deals(session, store, deal_count)

    with record_statements(context) as statements:
        await owner.get("/deals", params={"limit": 200})

    assert len(statements) == 2
