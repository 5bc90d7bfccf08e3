from datetime import timedelta

import pytest
from sqlmodel import select

from tests.deals.factories import LAMP_URL, START_TIME, build_feed, build_offer
from tests.support.factories import insert_item
from wishfall.deals import importing
from wishfall.deals.discounts import LowestSource
from wishfall.deals.models import CatalogPriceHistory
from wishfall.deals.schemas import Discount
from wishfall.tracking.models import PricePoint

OUR_DATA_25 = Discount(percent=25, lowest30=100, lowest_source=LowestSource.OUR_DATA)
OTHER_OFFER = build_offer(10, url="https://shop.example/other")


async def insert_price_points(session, user, day_count, currency="PLN"):
    item = await insert_item(session, user, url=LAMP_URL)
    session.add_all(
        PricePoint(
            item_id=item.id,
            price=100,
            currency=currency,
            in_stock=True,
            checked_at=START_TIME - timedelta(days=days_ago),
        )
        for days_ago in range(1, day_count + 1)
    )
    await session.commit()


async def test_crossed_out_price_makes_a_deal_without_a_percentage(feed_store):
    await feed_store.import_offers(build_offer(75, 100), OTHER_OFFER)

    card = await feed_store.get_card()
    assert (card.url, card.price, card.old_price, card.discount) == (LAMP_URL, 75, 100, None)


async def test_30_recorded_days_give_our_data_percentage(feed_store):
    await feed_store.import_prices(*[100] * 30, 75)

    card = await feed_store.get_card()
    assert (card.old_price, card.discount) == (100, OUR_DATA_25)


async def test_29_recorded_days_give_an_offer(feed_store):
    await feed_store.import_prices(*[100] * 29, 75)

    card = await feed_store.get_card()
    assert (card.old_price, card.discount) == (100, None)


async def test_failed_read_leaves_a_gap_that_gives_an_offer(feed_store):
    await feed_store.import_prices(*[100] * 15)
    await feed_store.import_response(503)
    await feed_store.import_prices(*[100] * 15, 75)

    assert (await feed_store.get_card()).discount is None


async def test_percentage_holds_on_day_5_of_the_sale(feed_store):
    await feed_store.import_prices(*[100] * 30, *[75] * 5)

    assert (await feed_store.get_card()).discount == OUR_DATA_25


async def test_price_at_the_30_day_low_gives_an_offer(feed_store):
    await feed_store.import_prices(75, *[100] * 29, 75)

    assert (await feed_store.get_card()).discount is None


async def test_percentage_ignores_a_higher_crossed_out_price(feed_store, session, other_user):
    await insert_price_points(session, other_user.user, day_count=30)

    await feed_store.import_offers(build_offer(75, 300))

    card = await feed_store.get_card()
    assert (card.old_price, card.discount) == (300, OUR_DATA_25)


async def test_item_price_points_and_catalog_prices_fill_one_window(
    feed_store, session, other_user
):
    await insert_price_points(session, other_user.user, day_count=28)

    await feed_store.import_prices(100, 100, 75)

    assert (await feed_store.get_card()).discount == OUR_DATA_25


async def test_item_price_points_in_another_currency_are_ignored(feed_store, session, other_user):
    await insert_price_points(session, other_user.user, day_count=30, currency="EUR")

    await feed_store.import_prices(75)

    assert await feed_store.list_cards() == []


async def test_change_of_currency_is_not_a_reduction(feed_store):
    await feed_store.import_prices(400)
    await feed_store.import_offers(build_offer(95, currency="EUR"))

    assert await feed_store.list_cards() == []


async def test_cheaper_variant_coming_into_stock_is_not_a_reduction(feed_store):
    await feed_store.import_offers(build_offer(100), build_offer(50, in_stock=False))
    await feed_store.import_offers(build_offer(100), build_offer(50))

    assert await feed_store.list_cards() == []


@pytest.mark.parametrize(
    "next_offer",
    [build_offer(100), build_offer(75, 100, in_stock=False)],
    ids=["ended", "sold out"],
)
async def test_deal_leaves_the_feed_at_once(feed_store, next_offer):
    await feed_store.import_offers(build_offer(75, 100))
    await feed_store.import_offers(next_offer)

    assert await feed_store.list_cards() == []


@pytest.mark.parametrize(("unseen_day_count", "expected_deal_count"), [(1, 1), (2, 0)])
async def test_unseen_deal_leaves_the_feed_after_two_days(
    feed_store, unseen_day_count, expected_deal_count
):
    await feed_store.import_offers(build_offer(75, 100))
    for _ in range(unseen_day_count):
        await feed_store.import_offers(OTHER_OFFER)

    assert len(await feed_store.list_cards()) == expected_deal_count


async def test_running_deal_keeps_its_id(feed_store):
    await feed_store.import_offers(build_offer(75, 100))
    first_card = await feed_store.get_card()

    await feed_store.import_offers(build_offer(70, 100))

    card = await feed_store.get_card()
    assert (card.id, card.price) == (first_card.id, 70)


@pytest.mark.parametrize(
    ("status_code", "text"),
    [
        pytest.param(500, "", id="failed"),
        pytest.param(200, build_feed(build_offer(100), OTHER_OFFER)[:-40], id="truncated"),
        pytest.param(200, build_feed(), id="empty"),
    ],
)
async def test_bad_read_keeps_the_deals_and_records_no_price(
    feed_store, session, status_code, text
):
    await feed_store.import_offers(build_offer(75, 100))

    await feed_store.import_response(status_code, text=text)

    assert (await feed_store.get_card()).price == 75
    recorded_prices = (await session.exec(select(CatalogPriceHistory.daily_prices))).all()
    assert recorded_prices == [{"2027-03-01": "75.00"}]


async def test_every_batch_is_imported(feed_store, monkeypatch):
    monkeypatch.setattr(importing, "BATCH_SIZE", 2)

    await feed_store.import_offers(
        *(build_offer(75, 100, url=f"{LAMP_URL}-{index}") for index in range(5))
    )

    assert len(await feed_store.list_cards()) == 5
