import gzip
from contextlib import aclosing
from decimal import Decimal
from uuid import uuid4

import httpx
import pytest

from dev.statements import record_statements
from tests.support.events import create_event, create_published_event, reserve_gift
from tests.support.factories import insert_item, insert_items
from tests.support.html import MARKUP, list_texts, parse_html
from wishfall.application import create_app
from wishfall.web.assets import ASSETS

SIZE_BUDGET_BYTES = 30_000


async def load_page(client, url, language="en"):
    return parse_html(await client.get(url, headers={"Accept-Language": language}))


async def insert_item_with_photo(session, user, width=600, height=600, **columns):
    photo_columns = {"photo_name": uuid4().hex, "photo_width": width, "photo_height": height}
    return await insert_item(session, user, **photo_columns, **columns)


async def test_reserved_gift_has_a_badge_and_a_disabled_button(client, event):
    await reserve_gift(client, event, 1)

    page = await load_page(client, event["url"])

    assert list_texts(page, "#availability") == ["1 of 2 gifts still available"]
    assert list_texts(page, ".gift-badge") == ["", "Reserved"]
    assert [button.has_attr("disabled") for button in page.select(".gift .button")] == [False, True]


async def test_page_omits_the_guest_name(client, owner, session):
    event = await create_published_event(session, owner, surprise=False)
    await reserve_gift(client, event, guestName="Bożydar")

    assert "Bożydar" not in (await client.get(event["url"])).text


@pytest.mark.parametrize(
    ("accept_language", "expected_language", "expected_subtitle"),
    [
        ("uk-UA", "uk", "День народження · 1 березня 2027"),
        ("de-AT", "de", "Geburtstag · 1. März 2027"),
        ("fr, pl;q=0.8", "pl", "Urodziny · 1 marca 2027"),
        ("fr", "en", "Birthday · 1 March 2027"),
    ],
)
async def test_language_follows_the_browser(
    client, owner, accept_language, expected_language, expected_subtitle
):
    event = await create_event(owner, actions=["publish"], date="2027-03-01")

    page = await load_page(client, event["url"], accept_language)

    assert page.html["lang"] == expected_language
    assert list_texts(page, ".eyebrow") == [expected_subtitle]


async def test_switcher_overrides_the_browser_language(client, event):
    assert (await load_page(client, f"{event['url']}?lang=de", "pl")).html["lang"] == "de"


async def test_price_uses_the_guest_locale(client, owner, session):
    item = await insert_item(session, owner.user, current_price=Decimal("1299.5"), currency="EUR")
    event = await create_event(owner, [item], ["publish"])

    page = await load_page(client, event["url"], "de")

    assert list_texts(page, ".gift-price") == ["1.299,50\N{NO-BREAK SPACE}€"]


async def test_markup_is_shown_as_text(client, owner, session):
    item = await insert_item(session, owner.user, title=MARKUP)
    event = await create_event(owner, [item], ["publish"], title=MARKUP, note=MARKUP)

    page = await load_page(client, event["url"])

    assert list_texts(page, "h1, .note, .gift-title") == [MARKUP] * 3
    assert page.select_one("[property='og:title']")["content"] == MARKUP
    assert page.select("[onerror]") == []


async def test_link_preview_uses_the_first_photo(client, owner, session):
    items = [
        await insert_item(session, owner.user),
        await insert_item_with_photo(session, owner.user),
    ]
    event = await create_event(owner, items, ["publish"])

    page = await load_page(client, event["url"])

    expected_url = event["gifts"][1]["photo"]["detailUrl"]
    assert page.select_one("[property='og:image']")["content"] == expected_url


async def test_only_a_photo_near_square_is_cropped(client, owner, session):
    items = [await insert_item_with_photo(session, owner.user, width) for width in (800, 1280)]
    event = await create_event(owner, items, ["publish"])

    page = await load_page(client, event["url"])

    assert ["cropped" in photo["class"] for photo in page.select(".gift img")] == [True, False]


async def test_finished_event_shows_its_title_and_no_gifts(client, owner, event):
    await owner.post(f"/events/{event['id']}/finish")

    page = await load_page(client, event["url"])

    assert list_texts(page, "main h1, main h2") == ["My birthday", "This event has ended"]
    assert page.select(".gift") == []


async def test_draft_is_indistinguishable_from_an_unknown_link(client, owner):
    draft_response = await client.get((await create_event(owner))["url"])
    unknown_response = await client.get("/e/unknown")

    assert (draft_response.status_code, unknown_response.status_code) == (404, 404)
    assert draft_response.text == unknown_response.text


async def test_database_outage_shows_a_page_with_a_retry_link(settings, dependencies):
    settings.database_url += "_missing"
    app = create_app(settings, dependencies)

    async with aclosing(app.state.context):
        client = httpx.AsyncClient(transport=httpx.ASGITransport(app))
        response = await client.get(f"{settings.public_url}/e/any")

    assert response.status_code == 503
    assert list_texts(parse_html(response), "main a") == ["Try again"]


async def test_preview_shows_a_draft_with_reserving_disabled(client, owner, session):
    event = await create_event(owner, await insert_items(session, owner.user, 2))

    page = await load_page(client, event["previewUrl"], "pl")

    assert list_texts(page, ".gift-summary h2") == ["2 prezenty"]
    assert [button.has_attr("disabled") for button in page.select(".gift .button")] == [True, True]


async def test_guest_slug_does_not_open_the_preview(client, owner):
    event = await create_event(owner)

    assert (await client.get(f"/preview/{event['slug']}")).status_code == 404


@pytest.mark.parametrize("gift_count", [2, 20])
async def test_page_takes_one_statement(client, owner, session, context, gift_count):
    event = await create_published_event(session, owner, gift_count)

    with record_statements(context) as statements:
        await client.get(event["url"])

    assert len(statements) == 1


async def test_page_with_20_gifts_fits_the_size_budget(client, owner, session):
    items = [
        await insert_item_with_photo(session, owner.user, title=str(uuid4())) for _ in range(20)
    ]
    event = await create_event(owner, items, ["publish"])

    html = (await client.get(event["url"], headers={"Accept-Language": "uk"})).content

    assets = [
        content
        for name, content in ASSETS.items()
        if name.startswith(("web/", "guest/")) and name.endswith((".css", ".js"))
    ]
    assert sum(len(gzip.compress(file, 4)) for file in [html, *assets]) <= SIZE_BUDGET_BYTES
