from datetime import timedelta
from decimal import Decimal

import pytest

from dev.statements import record_statements
from tests.support.factories import insert_item
from wishfall.clock import get_now
from wishfall.items.models import ItemStatus


def build_price_columns(first_price, current_price, currency="PLN"):
    return {
        "first_observed_price": Decimal(first_price),
        "current_price": Decimal(current_price),
        "currency": currency,
    }


async def list_items(client, **parameters):
    return (await client.get("/items", params=parameters)).json()["items"]


async def list_titles(client, **parameters):
    """Read one item a page, so that every ordering also exercises its cursor."""
    titles = []
    parameters["limit"] = 1
    while True:
        page = (await client.get("/items", params=parameters)).json()
        titles += [item["title"] for item in page["items"]]
        if page["nextCursor"] is None:
            return titles
        parameters["cursor"] = page["nextCursor"]


@pytest.fixture
async def priced_items(owner, session):
    columns_by_title = {
        "halved": build_price_columns(100, 50),
        "hryvnia": build_price_columns(3000, 2000, "UAH"),
        "increased": build_price_columns(10, 20),
        "unpriced": {},
        "typed": {"saved_price": Decimal(30), "currency": "PLN"},
    }
    for title, columns in columns_by_title.items():
        await insert_item(session, owner.user, title=title, **columns)


@pytest.mark.usefixtures("priced_items")
@pytest.mark.parametrize(
    ("sort", "expected_titles"),
    [
        ("newest", ["typed", "unpriced", "increased", "hryvnia", "halved"]),
        ("biggest_drop", ["halved", "hryvnia", "typed", "unpriced", "increased"]),
        ("price", ["increased", "typed", "halved", "hryvnia", "unpriced"]),
    ],
)
async def test_sort_order(owner, sort, expected_titles):
    assert await list_titles(owner, sort=sort) == expected_titles


@pytest.mark.usefixtures("priced_items")
async def test_only_a_lower_observed_price_is_a_drop(owner):
    drops = {
        item["title"]: (item["priceBeforeDrop"], item["dropAmount"])
        for item in await list_items(owner)
        if item["priceBeforeDrop"] or item["dropAmount"]
    }

    assert drops == {"halved": ("100.00", "50.00"), "hryvnia": ("3000.00", "1000.00")}


@pytest.mark.usefixtures("priced_items")
async def test_counts_exclude_bought_items(owner, session):
    await insert_item(session, owner.user, status=ItemStatus.BOUGHT, **build_price_columns(9, 1))

    assert (await owner.get("/items/counts")).json() == {"activeCount": 5, "cheaperCount": 2}


@pytest.mark.parametrize("sort", ["newest", "biggest_drop", "price"])
async def test_paging_keeps_items_with_equal_sort_keys(owner, session, sort):
    created_at = get_now()
    for title in "abc":
        await insert_item(session, owner.user, title=title, created_at=created_at)

    assert sorted(await list_titles(owner, sort=sort)) == ["a", "b", "c"]


async def test_cursor_of_another_sort_is_refused(owner, priced_items):
    cursor = (await owner.get("/items?limit=1")).json()["nextCursor"]

    response = await owner.get("/items", params={"sort": "price", "cursor": cursor})

    assert response.status_code == 422


async def test_bought_items_are_listed_by_time_of_purchase(owner, session):
    first_item = await insert_item(session, owner.user, title="first")
    second_item = await insert_item(session, owner.user, title="second")
    for item in (second_item, first_item):
        await owner.post(f"/items/{item.id}/bought")

    assert await list_titles(owner, status="bought") == ["first", "second"]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("ZOLTA", ["Żółta lampa"]),
        ("lampa  żółta", ["Żółta lampa"]),
        ("кавоварка", ["Кавоварка 100%"]),
        ("domowo", ["Żółta lampa"]),
        ("%", ["Кавоварка 100%"]),
        ("_", []),
    ],
)
async def test_search(owner, session, search, expected_titles):
    await insert_item(session, owner.user, title="Żółta lampa", url="https://domowo.example/1")
    await insert_item(session, owner.user, title="Кавоварка 100%")

    assert await list_titles(owner, search=search) == expected_titles


async def test_collection_filter(owner, session):
    collection_id = (await owner.post("/collections", json={"name": "Home"})).json()["id"]
    member = await insert_item(session, owner.user, title="member")
    await insert_item(session, owner.user, title="other")
    await owner.patch(f"/items/{member.id}", json={"collectionIds": [collection_id]})

    assert await list_titles(owner, collectionId=collection_id) == ["member"]


@pytest.mark.parametrize(
    ("in_stock", "days_since_restock", "expected_badge"),
    [(True, 6, True), (True, 7, False), (False, 1, False)],
)
async def test_back_in_stock_badge(owner, session, in_stock, days_since_restock, expected_badge):
    restocked_at = get_now() - timedelta(days=days_since_restock)
    await insert_item(session, owner.user, in_stock=in_stock, restocked_at=restocked_at)

    [item] = await list_items(owner)

    assert item["isBackInStock"] is expected_badge


async def test_items_of_another_user_are_not_listed(other_user, priced_items):
    assert await list_items(other_user) == []


async def test_page_takes_one_statement_after_authentication(owner, context, priced_items):
    with record_statements(context) as statements:
        await list_items(owner)

    assert len(statements) == 2
