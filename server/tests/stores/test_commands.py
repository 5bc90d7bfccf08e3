import asyncio
from functools import partial

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from tests.deals.factories import LAMP_URL, build_feed, build_offer, build_sale_page, insert_store
from tests.support.pages import build_product_page
from wishfall import command_runner
from wishfall.deals.inspection import inspect_store
from wishfall.stores import commands
from wishfall.stores.models import CatalogFormat, Store

STORE_TABLE = """
[[stores]]
name = "Lampy"
domain = "https://www.Shop.example/"
country = "PL"
"""
CATALOG_FIELDS = """catalogFormat = "yml"
catalogUrl = "https://shop.example/feed.xml"
"""


@pytest.fixture
def run_cli(settings, dependencies, monkeypatch):
    monkeypatch.setattr(command_runner, "load_settings", lambda: settings)
    monkeypatch.setattr(command_runner, "create_production_dependencies", lambda _: dependencies)
    monkeypatch.setattr(
        commands, "inspect_store", partial(inspect_store, request_interval_seconds=0)
    )
    # A command starts its own event loop, so it needs its own thread.
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, commands.commands, arguments)


@pytest.fixture
def load_list(run_cli, tmp_path):
    def write_and_load(text):
        path = tmp_path / "stores.toml"
        path.write_text(text, encoding="utf-8")
        return run_cli("load", str(path))

    return write_and_load


async def get_store(session):
    session.expire_all()
    return (await session.exec(select(Store))).one()


async def test_bundled_list_loads(run_cli):
    assert (await run_cli("load")).output == "Loaded 25 stores, 18 with a catalog.\n"


@pytest.mark.parametrize("prefix", ["", "\ufeff"], ids=["UTF-8", "BOM"])
async def test_load_writes_the_catalog_settings(load_list, session, prefix):
    await load_list(prefix + STORE_TABLE + CATALOG_FIELDS)

    store = await get_store(session)
    assert (store.name, store.domain, store.catalog_readable, store.catalog_format) == (
        "Lampy",
        "shop.example",
        True,
        CatalogFormat.YML,
    )


async def test_load_keeps_what_inspect_found(load_list, session):
    await insert_store(session, publishes_lowest30=True)

    await load_list(STORE_TABLE + CATALOG_FIELDS)

    assert (await get_store(session)).publishes_lowest30 is True


async def test_load_stops_reading_an_unlisted_store(load_list, session):
    unlisted_store = await insert_store(session, "unlisted.example")

    await load_list(STORE_TABLE + CATALOG_FIELDS)

    await session.refresh(unlisted_store)
    assert unlisted_store.catalog_readable is False


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no [[stores]] table"),
        (STORE_TABLE + "currency = PLN", "Invalid value (at line 6, column 12)"),
        (STORE_TABLE + 'catalogURL = "x"', "store 1: catalogURL: Extra inputs are not permitted"),
        (STORE_TABLE + 'catalogFormat = "yml"', "must be given together"),
        (STORE_TABLE + CATALOG_FIELDS.replace("yml", "shopify"), "shopify requires currency"),
        (STORE_TABLE * 2, "domain shop.example is listed 2 times"),
    ],
)
async def test_invalid_list_names_the_cause(load_list, text, expected_message):
    result = await load_list(text)

    assert result.exit_code == 1
    assert expected_message in result.output


async def test_inspect_reports_the_catalog_and_its_pages(run_cli, session, store_server):
    store = await insert_store(session)
    store_server.add_response(
        store.catalog_url, text=build_feed(build_offer(75, 100), build_offer(10, url=""))
    )
    store_server.add_response(LAMP_URL, html=build_sale_page("75.00", lowest30="80,00"))

    result = await run_cli("inspect", "shop.example")

    assert result.output.splitlines() == [
        f"Reading {LAMP_URL}",
        "Catalog: 2 rows, 1 skipped (1 × URL is missing or invalid)",
        "Products: 1, in stock: 1, of those with a prior price: 1",
        "Sampled pages that match the catalog price: 1, of those with a 30-day price: 1",
        "publishesLowest30: true",
    ]
    assert (await get_store(session)).publishes_lowest30 is True


async def test_inspect_does_not_take_a_crossed_out_price_for_lowest30(
    run_cli, session, store_server
):
    store = await insert_store(session)
    store_server.add_response(store.catalog_url, text=build_feed(build_offer(75, 100)))
    store_server.add_response(LAMP_URL, html=build_product_page(price="75", prior_price="100"))

    result = await run_cli("inspect", "shop.example")

    assert result.output.endswith("publishesLowest30: false\n")


async def test_inspect_of_an_unknown_store_says_what_to_do(run_cli):
    result = await run_cli("inspect", "shop.example")

    assert result.exit_code == 1
    assert "add it to the store list" in result.output


async def test_status_shows_the_last_read_and_the_error(run_cli, session):
    await insert_store(session, import_error="timeout")

    assert (await run_cli("status")).output.split() == ["shop.example", "never", "timeout"]
