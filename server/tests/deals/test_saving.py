from uuid import uuid4

import pytest

from tests.deals.factories import LAMP_URL, insert_deals
from tests.support.factories import insert_item, insert_items
from tests.support.pages import build_image, build_product_page
from tests.support.responses import get_error
from wishfall.clock import get_now


@pytest.fixture
async def deal(session, store):
    (deal,) = await insert_deals(session, store, url=LAMP_URL)
    return deal


async def save_and_get_item(client, deal):
    saved_deal = (await client.post(f"/deals/{deal.id}/save")).raise_for_status().json()
    return (await client.get(f"/items/{saved_deal['itemId']}")).json()


async def test_saved_deal_is_tracked_at_the_price_on_its_page(owner, deal, store_server):
    store_server.add_response(LAMP_URL, html=build_product_page(price="74.00"))

    item = await save_and_get_item(owner, deal)

    assert (item["url"], item["title"]) == (LAMP_URL, "Desk lamp")
    assert (item["savedPrice"], item["priceTracked"]) == ("74.00", True)


async def test_unreadable_page_gives_an_untracked_item_with_the_deal_price(owner, deal):
    item = await save_and_get_item(owner, deal)

    assert (item["savedPrice"], item["currency"], item["priceTracked"]) == ("75.00", "PLN", False)


async def test_item_photo_outlives_the_deal_photo(owner, deal, session, context):
    deal.set_photo(await context.photo_storage.save_photo(build_image()))
    await session.commit()
    item = await save_and_get_item(owner, deal)

    await context.photo_storage.delete_photos([deal.photo_name])

    assert (await owner.get(item["photo"]["gridUrl"])).status_code == 200


async def test_deal_whose_link_redirects_shows_as_saved(owner, deal, store_server):
    final_url = "https://www.shop.example/lamp"
    store_server.add_response(LAMP_URL, 301, headers={"Location": final_url})
    store_server.add_response(final_url, html=build_product_page())

    item = await save_and_get_item(owner, deal)

    (card,) = (await owner.get("/deals")).json()["items"]
    assert (item["url"], card["savedItemId"]) == (final_url, item["id"])


async def test_duplicate_returns_the_existing_item(owner, deal, session):
    item = await insert_item(session, owner.user, url=LAMP_URL)

    response = await owner.post(f"/deals/{deal.id}/save")

    assert response.json() == {"itemId": str(item.id), "isCreated": False, "priceTracked": False}


async def test_21st_item_is_refused_on_the_free_plan(owner, deal, session):
    await insert_items(session, owner.user, 20)

    response = await owner.post(f"/deals/{deal.id}/save")

    assert get_error(response) == (402, "item_limit_reached")


async def test_ended_deal_cannot_be_saved(owner, deal, session):
    deal.expires_at = get_now()
    await session.commit()

    assert get_error(await owner.post(f"/deals/{deal.id}/save")) == (404, "deal_ended")


async def test_deleted_deal_cannot_be_saved(owner):
    assert get_error(await owner.post(f"/deals/{uuid4()}/save")) == (404, "deal_ended")
