import asyncio
from datetime import timedelta

import httpx
import pytest
import time_machine
from sqlmodel import select

from tests.support.factories import insert_item, insert_row
from tests.support.pages import build_product_page
from tests.support.responses import get_error
from wishfall.capture import reader
from wishfall.capture.models import Preview
from wishfall.capture.service import PREVIEW_RATE_LIMIT, delete_expired_previews
from wishfall.clock import get_now
from wishfall.stores.models import Store

SHORT_URL = "https://short.example/a"
CAPTCHA_PAGE = "<title>Just a moment...</title><p>Verify you are human</p>"


async def request_preview(client, text):
    response = await client.post("/previews", json={"text": text})
    assert response.status_code == 200
    return response.json()["preview"]


def add_redirect(store_server, url, location):
    store_server.add_response(url, 302, headers={"Location": location})


async def test_preview_has_title_photo_and_price(owner, product_url):
    preview = await request_preview(owner, product_url)

    photo = preview.pop("photo")
    assert (photo["width"], photo["height"]) == (800, 600)
    assert preview == {
        "url": product_url,
        "storeName": "shop.example",
        "title": "Desk lamp",
        "price": "100.00",
        "currency": "PLN",
        "priceTracked": True,
        "failure": None,
    }


@pytest.mark.parametrize(
    "text",
    [
        "shop.example/lamp",
        "  HTTPS://SHOP.EXAMPLE/lamp?utm_source=x\n",
        "Look at this (https://shop.example/lamp)!",
        f"Blue hoodie {SHORT_URL}",
    ],
)
async def test_link_is_found_resolved_and_normalized(owner, store_server, product_url, text):
    add_redirect(store_server, SHORT_URL, product_url)

    assert (await request_preview(owner, text))["url"] == product_url


@pytest.mark.parametrize("text", ["", "a desk lamp", "ftp://shop.example/lamp"])
async def test_text_without_a_link_is_refused(owner, text):
    response = await owner.post("/previews", json={"text": text})

    assert get_error(response) == (422, "invalid_url")


async def test_saved_link_gives_the_existing_item_without_a_fetch(
    owner, session, store_server, product_url
):
    item = await insert_item(session, owner.user, url=product_url)

    response = await owner.post("/previews", json={"text": f"{product_url}?fbclid=1"})

    assert response.json() == {"preview": None, "existingItemId": str(item.id)}
    assert store_server.requests == []


async def test_duplicates_match_on_the_final_url(owner, session, store_server, product_url):
    item = await insert_item(session, owner.user, url=product_url)
    add_redirect(store_server, SHORT_URL, product_url)

    response = await owner.post("/previews", json={"text": SHORT_URL})

    assert response.json()["existingItemId"] == str(item.id)


async def test_captcha_page_contributes_nothing(owner, store_server, product_url):
    store_server.add_response(product_url, html=CAPTCHA_PAGE)

    preview = await request_preview(owner, product_url)

    assert [preview[key] for key in ("title", "photo", "price")] == [None, None, None]
    assert preview["failure"] == "blocked"


async def test_surrounding_text_is_the_fallback_title(owner):
    preview = await request_preview(owner, "Blue  hoodie: shop.example/missing")

    assert (preview["title"], preview["failure"]) == ("Blue hoodie", "not_found")


async def test_short_link_to_a_blocking_store_is_resolved(owner, store_server, product_url):
    add_redirect(store_server, SHORT_URL, product_url)
    store_server.add_response(product_url, 403)

    preview = await request_preview(owner, SHORT_URL)

    assert (preview["url"], preview["failure"]) == (product_url, "blocked")


@pytest.mark.parametrize(
    ("location", "status_code", "expected_failure"),
    [
        ("https://shop.example/", 200, "not_found"),
        ("https://shop.example/login?next=%2Flamp", 200, "blocked"),
        ("https://shop.example/challenge", 403, "blocked"),
        ("https://queue.example/?target=https%3A%2F%2Fshop.example%2Flamp", 403, "blocked"),
    ],
)
async def test_redirect_away_from_the_product_keeps_the_link(
    owner, store_server, product_url, location, status_code, expected_failure
):
    add_redirect(store_server, product_url, location)
    store_server.add_response(location, status_code, html="<title>Welcome</title>")

    preview = await request_preview(owner, product_url)

    assert (preview["url"], preview["title"]) == (product_url, None)
    assert preview["failure"] == expected_failure


async def test_hanging_store_gives_a_timeout_failure(owner, store_server, product_url, monkeypatch):
    monkeypatch.setattr(reader, "CAPTURE_TIMEOUT_SECONDS", 0.05)
    store_server.add_handler(product_url, lambda _: asyncio.Event().wait())

    assert (await request_preview(owner, product_url))["failure"] == "timeout"


async def test_no_connection_is_held_during_the_fetch(owner, context, store_server, product_url):
    connection_counts = []

    def handle_request(_):
        connection_counts.append(context.engine.pool.checkedout())
        return httpx.Response(200, html=build_product_page())

    store_server.add_handler(product_url, handle_request)
    await request_preview(owner, product_url)

    assert connection_counts == [0]


@pytest.mark.parametrize(
    "robots_response", [{"text": "User-agent: *\nDisallow: /lamp"}, {"status_code": 503}]
)
async def test_robots_file_governs_only_the_price(
    owner, store_server, product_url, robots_response
):
    store_server.add_response("https://shop.example/robots.txt", **robots_response)

    preview = await request_preview(owner, product_url)

    assert (preview["title"], preview["photo"]["width"]) == ("Desk lamp", 800)
    assert (preview["price"], preview["priceTracked"]) == (None, False)


async def test_price_of_an_unreadable_store_is_ignored(owner, session, product_url):
    await insert_row(session, Store(name="Shop", domain="shop.example", price_readable=False))

    preview = await request_preview(owner, product_url)

    assert (preview["storeName"], preview["price"], preview["priceTracked"]) == (
        "Shop",
        None,
        False,
    )


async def test_previews_are_rate_limited_per_user(owner, other_user):
    body = {"text": "https://shop.example/missing"}
    for _ in range(PREVIEW_RATE_LIMIT.max_attempts):
        await owner.post("/previews", json=body)

    assert (await owner.post("/previews", json=body)).status_code == 429
    assert (await other_user.post("/previews", json=body)).status_code == 200


@pytest.mark.parametrize(
    ("age", "expected_counts"), [(timedelta(minutes=59), (1, 2)), (timedelta(hours=2), (0, 0))]
)
async def test_job_deletes_only_expired_previews_with_their_photos(
    owner, session, context, product_url, list_photo_files, age, expected_counts
):
    await request_preview(owner, product_url)

    with time_machine.travel(get_now() + age):
        await delete_expired_previews(context)

    previews = (await session.exec(select(Preview))).all()
    assert (len(previews), len(list_photo_files())) == expected_counts
