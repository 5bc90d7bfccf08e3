from decimal import Decimal

from sqlmodel import delete, select

from tests.support.factories import insert_row, insert_user
from tests.support.tracking import (
    URL,
    insert_tracked_item,
    list_alert_values,
    list_point_prices,
    list_rows,
    reload_item,
    run_checks,
    run_checks_now,
    serve_product,
)
from wishfall.alerts.models import Alert
from wishfall.items.models import Item, ItemStatus
from wishfall.stores.models import Store
from wishfall.tracking.models import StoreLease

SOLD_OUT_PAGE = """<script type="application/ld+json">{"@type": "Product", "name": "Lamp",
    "offers": {"@type": "Offer", "availability": "https://schema.org/OutOfStock"}}</script>"""


async def test_item_is_not_checked_on_the_day_it_is_saved(context, item):
    assert await run_checks(context) == 0


async def test_item_is_checked_once_a_day(context, store_server, item, check_next_day):
    serve_product(store_server, 100)

    await check_next_day()
    await run_checks(context)

    assert store_server.count_requests(URL) == 1


async def test_unchanged_price_adds_one_point_a_day(context, store_server, item, check_next_day):
    serve_product(store_server, 100)

    await check_next_day()
    await run_checks_now(context)

    assert await list_point_prices(context) == [100, 100]


async def test_each_drop_is_measured_from_the_previous_price(
    context, store_server, item, check_next_day
):
    for price in (90, 80):
        serve_product(store_server, price)
        await check_next_day()

    assert await list_alert_values(context) == [("drop", 100, 90), ("drop", 90, 80)]


async def test_second_drop_of_a_day_adds_a_point_but_no_alert(context, store_server, item):
    for price in (90, 80):
        serve_product(store_server, price)
        await run_checks_now(context)

    assert await list_point_prices(context) == [100, 90, 80]
    assert await list_alert_values(context) == [("drop", 100, 90)]


async def test_typed_price_is_not_the_baseline_of_a_drop(
    context, session, owner, store_server, check_next_day
):
    await insert_tracked_item(session, owner.user, saved_price=Decimal(150), currency="PLN")
    serve_product(store_server, 100)

    await check_next_day()

    assert await list_alert_values(context) == []


async def test_target_price_is_named_once_and_suppresses_no_alert(
    context, session, owner, store_server, check_next_day
):
    await insert_tracked_item(session, owner.user, price=310, target_price=Decimal(290))

    for price in (283, 270):
        serve_product(store_server, price)
        await check_next_day()

    query = select(Alert.reached_target_price).order_by(Alert.created_at)
    assert await list_rows(context, query) == [290, None]


async def test_lasting_promotion_raises_one_discount_alert(
    context, store_server, item, check_next_day
):
    serve_product(store_server, 100, prior_price="130")

    await check_next_day()
    await check_next_day()

    assert await list_alert_values(context) == [("discount", 130, 100)]


async def test_30_day_price_above_the_price_confirms_a_discount(
    context, store_server, item, check_next_day
):
    statement = "Najniższa cena z 30 dni przed obniżką: 130 zł"
    store_server.add_response(URL, html=f"<h1>Desk lamp</h1><p>100 zł</p><p>{statement}</p>")

    await check_next_day()

    assert await list_alert_values(context) == [("discount", 130, 100)]


async def test_restock_is_seen_after_a_sold_out_page_without_a_price(
    context, store_server, item, check_next_day
):
    store_server.add_response(URL, html=SOLD_OUT_PAGE)
    await check_next_day()
    serve_product(store_server, 100)
    await check_next_day()

    assert await list_point_prices(context) == [100, None, 100]
    assert await list_alert_values(context) == [("restock", None, 100)]


async def test_restock_time_is_stored(context, session, owner, store_server, check_next_day):
    item = await insert_tracked_item(session, owner.user, in_stock=False)
    serve_product(store_server, 100)

    await check_next_day()

    item = await reload_item(context, item)
    assert item.restocked_at == item.last_checked_at


async def test_fifty_savers_of_one_url_cause_one_fetch(
    context, session, store_server, check_next_day
):
    for _ in range(50):
        await insert_tracked_item(session, await insert_user(session))
    serve_product(store_server, 80)

    await check_next_day()

    assert store_server.count_requests(URL) == 1
    assert await list_alert_values(context) == [("drop", 100, 80)] * 50


async def test_bought_item_is_checked_only_after_it_is_restored(
    context, session, store_server, item, check_next_day
):
    serve_product(store_server, 80)
    item.status = ItemStatus.BOUGHT
    await insert_row(session, item)
    assert await check_next_day() == 0

    item.status = ItemStatus.ACTIVE
    await insert_row(session, item)
    assert await run_checks(context) == 1


async def test_store_marked_unreadable_is_not_checked(session, item, check_next_day):
    store = await session.get(Store, item.store_id)
    store.price_readable = False
    await session.commit()

    assert await check_next_day() == 0


async def test_deleted_item_is_not_checked(session, item, check_next_day):
    await session.exec(delete(Item))
    await session.commit()

    assert await check_next_day() == 0


async def test_finished_check_leaves_no_lease(context, store_server, item, check_next_day):
    serve_product(store_server, 100)

    await check_next_day()

    assert await list_rows(context, select(StoreLease)) == []
