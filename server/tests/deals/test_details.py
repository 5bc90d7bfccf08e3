from datetime import timedelta

import pytest
from sqlmodel import select

from tests.deals.factories import LAMP_URL, build_offer, build_sale_page
from tests.support.pages import build_image, build_product_page
from wishfall.deals import details
from wishfall.deals.cleanup import delete_ended_deals, delete_outdated_records
from wishfall.deals.discounts import LowestSource
from wishfall.deals.models import CatalogPriceHistory, Deal
from wishfall.deals.schemas import Discount

PHOTO_URL = "https://cdn.example/lamp.jpg"


@pytest.fixture
async def publishing_store(session, store, feed_store):
    store.publishes_lowest30 = True
    await session.commit()
    return feed_store


@pytest.fixture
def served_photo(store_server):
    store_server.add_response(PHOTO_URL, content=build_image())


async def test_percentage_is_measured_from_the_30_day_price_on_the_page(
    publishing_store, store_server
):
    store_server.add_response(LAMP_URL, html=build_sale_page("75.00", lowest30="80,00"))

    await publishing_store.import_offers(build_offer(75, 100))

    card = await publishing_store.get_card()
    assert card.discount == Discount(percent=6, lowest30=80, lowest_source=LowestSource.STORE)


@pytest.mark.parametrize(
    "page",
    [
        pytest.param(build_sale_page("75.00", lowest30="70,00"), id="price above lowest30"),
        pytest.param(build_sale_page("90.00", lowest30="100,00"), id="page at another price"),
        pytest.param(build_product_page(price="75", prior_price="100"), id="crossed-out price"),
    ],
)
async def test_page_that_proves_no_discount_gives_an_offer(publishing_store, store_server, page):
    store_server.add_response(LAMP_URL, html=page)

    await publishing_store.import_offers(build_offer(75, 100))

    assert (await publishing_store.get_card()).discount is None


async def test_page_is_read_once_while_the_price_holds(publishing_store, store_server):
    store_server.add_response(LAMP_URL, html=build_sale_page("75.00", lowest30="100,00"))

    await publishing_store.import_offers(build_offer(75, 100, picture=PHOTO_URL))
    await publishing_store.import_offers(build_offer(75, 100, picture=PHOTO_URL))

    assert store_server.count_requests(LAMP_URL) == 1
    assert (await publishing_store.get_card()).discount.percent == 25


async def test_new_price_discards_the_previous_30_day_price(publishing_store, store_server):
    store_server.add_response(LAMP_URL, html=build_sale_page("75.00", lowest30="100,00"))
    await publishing_store.import_offers(build_offer(75, 100))
    store_server.add_response(LAMP_URL, 500)

    await publishing_store.import_offers(build_offer(60, 100))

    assert (await publishing_store.get_card()).discount is None


async def test_unreadable_page_is_tried_again_the_next_day(publishing_store, store_server):
    await publishing_store.import_offers(build_offer(75, 100))
    store_server.add_response(LAMP_URL, html=build_sale_page("75.00", lowest30="100,00"))

    await publishing_store.import_offers(build_offer(75, 100))

    assert (await publishing_store.get_card()).discount.percent == 25


async def test_30_day_price_of_an_unmarked_store_is_not_used(feed_store, store_server):
    store_server.add_response(LAMP_URL, html=build_sale_page("75.00", lowest30="100,00"))

    await feed_store.import_offers(build_offer(75, 100))

    assert (await feed_store.get_card()).discount is None


async def test_rate_limited_page_stops_the_requests(publishing_store, store_server):
    urls = [f"{LAMP_URL}-{index}" for index in range(3)]
    for url in urls:
        store_server.add_response(url, 429)

    await publishing_store.import_offers(*(build_offer(75, 100, url=url) for url in urls))

    assert sum(store_server.count_requests(url) for url in urls) == 1


@pytest.mark.usefixtures("served_photo")
async def test_photo_is_stored_once(feed_store, store_server):
    await feed_store.import_offers(build_offer(75, 100, picture=PHOTO_URL))
    await feed_store.import_offers(build_offer(70, 100, picture=PHOTO_URL))

    assert (await feed_store.get_card()).photo.grid_url.startswith("/media/")
    assert store_server.count_requests(PHOTO_URL) == 1


@pytest.mark.usefixtures("served_photo")
async def test_photo_comes_from_the_page_when_the_catalog_has_none(feed_store, store_server):
    store_server.add_response(LAMP_URL, html=build_product_page(image_url=PHOTO_URL))

    await feed_store.import_offers(build_offer(75, 100))

    assert (await feed_store.get_card()).photo.width == 800


async def test_corrupt_photo_leaves_the_deal_without_one(feed_store, store_server):
    store_server.add_response(PHOTO_URL, content=b"not an image")

    await feed_store.import_offers(build_offer(75, 100, picture=PHOTO_URL))

    assert (await feed_store.get_card()).photo is None


@pytest.mark.usefixtures("served_photo")
async def test_deals_past_the_first_batch_are_completed(feed_store, monkeypatch):
    monkeypatch.setattr(details, "BATCH_SIZE", 1)

    await feed_store.import_offers(
        *(build_offer(75, 100, url=f"{LAMP_URL}-{index}", picture=PHOTO_URL) for index in range(3))
    )

    assert [card.photo.width for card in await feed_store.list_cards()] == [800, 800, 800]


@pytest.mark.usefixtures("served_photo")
@pytest.mark.parametrize(("next_price", "expected_counts"), [(100, (0, 0)), (75, (1, 2))])
async def test_cleanup_deletes_only_an_ended_deal_and_its_photo_files(
    feed_store, context, session, list_photo_files, clock, next_price, expected_counts
):
    await feed_store.import_offers(build_offer(75, 100, picture=PHOTO_URL))
    await feed_store.import_offers(build_offer(next_price, 100))
    clock.shift(timedelta(hours=1))

    await delete_ended_deals(context)

    deal_count = len((await session.exec(select(Deal.id))).all())
    assert (deal_count, len(list_photo_files())) == expected_counts


@pytest.mark.parametrize(("unseen_day_count", "expected_urls"), [(30, [LAMP_URL]), (31, [])])
async def test_prices_of_a_delisted_product_are_kept_for_30_days(
    feed_store, context, session, clock, unseen_day_count, expected_urls
):
    await feed_store.import_prices(100)
    clock.shift(timedelta(days=unseen_day_count))

    await delete_outdated_records(context)

    assert (await session.exec(select(CatalogPriceHistory.url))).all() == expected_urls
