import asyncio
from collections import Counter
from datetime import timedelta
from decimal import Decimal
from io import BytesIO

import pytest
import time_machine
from PIL import Image
from sqlmodel import select

from tests.support.factories import insert_item, insert_items
from tests.support.pages import build_product_page
from tests.support.responses import get_error
from wishfall.accounts.models import Plan
from wishfall.capture.service import (
    PREVIEW_LIFETIME,
    PREVIEW_RATE_LIMIT,
    delete_expired_previews,
)
from wishfall.clock import get_now
from wishfall.items.models import Item, ItemStatus
from wishfall.rate_limits.service import enforce_rate_limit
from wishfall.tracking.models import PricePoint

UNREADABLE_URL = "https://shop.example/missing"


def save_link(client, url, **fields):
    return client.post("/items", json={"url": url, **fields})


async def count_items(session):
    return len((await session.exec(select(Item.id))).all())


async def test_save_without_a_preview_captures_the_page(owner, session, product_url):
    response = await save_link(owner, f"{product_url}?utm_source=x")

    item = response.json()
    assert response.status_code == 201
    assert (item["url"], item["title"], item["photo"]["width"]) == (product_url, "Desk lamp", 800)
    assert (item["price"], item["savedPrice"], item["currency"]) == ("100.00", "100.00", "PLN")
    assert (item["priceTracked"], item["inStock"]) == (True, True)
    assert (await session.exec(select(PricePoint.price))).all() == [Decimal(100)]


async def test_save_after_a_preview_does_not_fetch_again(owner, store_server, product_url):
    preview = (await owner.post("/previews", json={"text": product_url})).json()["preview"]
    request_count = len(store_server.requests)

    item = (await save_link(owner, product_url, title="My lamp")).json()

    assert len(store_server.requests) == request_count
    assert (item["title"], item["photo"], item["price"]) == ("My lamp", preview["photo"], "100.00")


async def test_expired_preview_is_fetched_again(owner, store_server, product_url):
    with time_machine.travel(get_now() - PREVIEW_LIFETIME):
        await owner.post("/previews", json={"text": product_url})
    store_server.add_response(product_url, html=build_product_page(price="80.00"))

    assert (await save_link(owner, product_url)).json()["price"] == "80.00"


async def test_preview_of_another_user_is_not_used(owner, other_user, store_server, product_url):
    await other_user.post("/previews", json={"text": product_url})

    await save_link(owner, product_url)

    assert store_server.count_requests(product_url) == 2


async def test_saved_photo_outlives_its_preview(owner, context, product_url, list_photo_files):
    await save_link(owner, product_url)

    with time_machine.travel(get_now() + timedelta(days=1)):
        await delete_expired_previews(context)

    assert len(list_photo_files()) == 2


async def test_unreadable_page_is_saved_as_a_link(owner):
    item = (await save_link(owner, UNREADABLE_URL, title="Käse & Öl")).json()

    assert (item["title"], item["photo"], item["price"]) == ("Käse & Öl", None, None)
    assert item["priceTracked"] is False


async def test_link_is_saved_without_a_fetch_past_the_preview_limit(
    owner, session, store_server, product_url
):
    for _ in range(PREVIEW_RATE_LIMIT.max_attempts):
        await enforce_rate_limit(session, PREVIEW_RATE_LIMIT, owner.user.id)

    response = await save_link(owner, product_url, title="Lamp")

    assert (response.status_code, store_server.requests) == (201, [])


async def test_fetched_title_is_cut_to_300_characters(owner, store_server, product_url):
    store_server.add_response(product_url, html=build_product_page(title="x" * 301))

    assert len((await save_link(owner, product_url)).json()["title"]) == 300


async def test_typed_price_is_shown_until_one_is_observed(owner):
    item = (await save_link(owner, UNREADABLE_URL, savedPrice="12.3", currency="EUR")).json()

    assert (item["price"], item["currency"], item["currentPrice"]) == ("12.30", "EUR", None)


async def test_typed_price_never_becomes_an_observed_price(owner, product_url):
    response = await save_link(owner, product_url, savedPrice="500", currentPrice="1")

    item = response.json()
    assert (item["savedPrice"], item["price"], item["dropAmount"]) == ("500.00", "100.00", None)


async def test_price_typed_in_another_currency_is_kept_untracked(owner, product_url):
    item = (await save_link(owner, product_url, savedPrice="25", currency="EUR")).json()

    assert (item["price"], item["currency"], item["priceTracked"]) == ("25.00", "EUR", False)


@pytest.mark.parametrize(
    ("url", "fields", "expected_code"),
    [
        ("javascript:alert(document.domain)", {}, "invalid_url"),
        (UNREADABLE_URL, {"savedPrice": "10"}, "currency_required"),
        (UNREADABLE_URL, {"savedPrice": "-1", "currency": "PLN"}, "invalid_request"),
        (UNREADABLE_URL, {"title": "  "}, "invalid_request"),
        (UNREADABLE_URL, {"title": "x" * 301}, "invalid_request"),
    ],
)
async def test_invalid_input_is_refused(owner, url, fields, expected_code):
    response = await save_link(owner, url, **fields)

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        ("Blue hoodie: shop.example/hoodie!", "https://shop.example/hoodie"),
        ("https://shop.example/hoodie Blue hoodie", "https://shop.example/hoodie"),
        ("https://shop.example/hoodie!", "https://shop.example/hoodie!"),
    ],
)
async def test_url_is_a_link_or_shared_text(owner, text, expected_url):
    assert (await save_link(owner, text, title="Hoodie")).json()["url"] == expected_url


async def test_variants_are_separate_items(owner):
    first = await save_link(owner, f"{UNREADABLE_URL}?variant=1")
    second = await save_link(owner, f"{UNREADABLE_URL}?variant=2&utm_source=x")

    assert (first.status_code, second.status_code) == (201, 201)
    assert second.json()["url"] == f"{UNREADABLE_URL}?variant=2"


async def test_limit_includes_bought_items(owner, session):
    await insert_items(session, owner.user, 20, status=ItemStatus.BOUGHT)

    response = await save_link(owner, UNREADABLE_URL)

    assert get_error(response) == (402, "item_limit_reached")
    assert await count_items(session) == 20


async def test_duplicate_of_a_short_link_is_returned_at_the_limit(
    owner, session, store_server, product_url
):
    await insert_items(session, owner.user, 19)
    item = await insert_item(session, owner.user, url=product_url)
    store_server.add_response("https://short.example/a", 301, headers={"Location": product_url})

    response = await save_link(owner, "https://short.example/a")

    assert (response.status_code, response.json()["id"]) == (200, str(item.id))


@pytest.mark.parametrize(("remaining_day_count", "expected_status"), [(1, 201), (-1, 402)])
async def test_pro_plan_lifts_the_limit_until_it_expires(
    create_user_client, session, remaining_day_count, expected_status
):
    expires_at = get_now() + timedelta(days=remaining_day_count)
    client = await create_user_client(plan=Plan.PRO, pro_expires_at=expires_at)
    await insert_items(session, client.user, 20)

    assert (await save_link(client, UNREADABLE_URL)).status_code == expected_status


async def test_30_concurrent_saves_leave_20_items(owner, session):
    responses = await asyncio.gather(
        *(save_link(owner, f"https://shop.example/{index}", title="Lamp") for index in range(30))
    )

    assert Counter(response.status_code for response in responses) == {201: 20, 402: 10}
    assert await count_items(session) == 20


async def test_concurrent_saves_of_one_link_create_one_item(owner, product_url):
    await owner.post("/previews", json={"text": product_url})

    responses = await asyncio.gather(*(save_link(owner, product_url) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 9}


def build_oversized_image():
    output = BytesIO()
    Image.new("1", (8000, 8000)).save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize(
    "build_content", [lambda: b"corrupt", build_oversized_image], ids=["corrupt", "oversized"]
)
async def test_unusable_image_does_not_lose_the_item(
    owner, store_server, product_url, image_url, build_content
):
    store_server.add_response(image_url, content=build_content())

    item = (await save_link(owner, product_url)).json()

    assert (item["title"], item["price"], item["photo"]) == ("Desk lamp", "100.00", None)


async def test_unwritable_media_directory_does_not_lose_the_item(owner, settings, product_url):
    settings.media_directory.write_text("A file in place of the directory also stops root.")

    item = (await save_link(owner, product_url)).json()

    assert (item["title"], item["price"], item["photo"]) == ("Desk lamp", "100.00", None)
