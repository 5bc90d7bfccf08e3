from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import col, select

from wishfall.capture.errors import FetchError
from wishfall.capture.urls import InvalidUrlError, get_store_domain
from wishfall.command_runner import run_command
from wishfall.context import AppContext
from wishfall.deals.inspection import InspectionReport, inspect_store
from wishfall.stores.catalogs.errors import CatalogError
from wishfall.stores.models import Store
from wishfall.stores.store_list import (
    DEFAULT_STORE_LIST_PATH,
    StoreListError,
    load_store_list,
    read_store_list,
)

commands = typer.Typer(no_args_is_help=True)


@commands.command("load")
def load_stores(
    path: Annotated[
        Path, typer.Argument(show_default="the bundled list")
    ] = DEFAULT_STORE_LIST_PATH,
) -> None:
    """Write the store list at PATH to the database. Unlisted catalogs are no longer read."""
    try:
        entries = read_store_list(path)
    except StoreListError as error:
        raise SystemExit(str(error)) from None

    async def write_entries(context: AppContext) -> None:
        async with context.create_session() as session:
            await load_store_list(session, entries)
            await session.commit()

    run_command(write_entries)
    catalog_count = sum(entry.catalog_url is not None for entry in entries)
    typer.echo(f"Loaded {len(entries)} stores, {catalog_count} with a catalog.")


@commands.command("status")
def show_status() -> None:
    """Show the day of each catalog's last complete read, and its current error."""
    run_command(print_catalog_status)


@commands.command("inspect")
def inspect_one_store(domain: str) -> None:
    """Read the catalog of DOMAIN, and set publishesLowest30 if its pages carry that price."""
    try:
        run_command(lambda context: inspect_and_update_store(context, get_store_domain(domain)))
    except (CatalogError, FetchError, InvalidUrlError) as error:
        raise SystemExit(f"{domain}: {error}") from None


async def print_catalog_status(context: AppContext) -> None:
    async with context.create_session() as session:
        stores = await session.exec(
            select(Store).where(col(Store.catalog_readable)).order_by(Store.domain)
        )
        for store in stores:
            read_on = store.catalog_read_on or "never"
            typer.echo(f"{store.domain:<32} {read_on!s:<11} {store.import_error or ''}".rstrip())


async def inspect_and_update_store(context: AppContext, domain: str) -> None:
    async with context.create_session() as session:
        store = (await session.exec(select(Store).where(Store.domain == domain))).one_or_none()
        if store is None:
            raise CatalogError("unknown store; add it to the store list and run `stores load`")
        await session.commit()
        report = await inspect_store(context.fetcher, store, typer.echo)
        # A sample without the price proves nothing: the store may have no sale today.
        store.publishes_lowest30 |= report.lowest30_page_count > 0
        await session.commit()
    _print_report(store, report)


def _print_report(store: Store, report: InspectionReport) -> None:
    typer.echo(f"Catalog: {report.row_summary}")
    typer.echo(
        f"Products: {report.product_count}, in stock: {report.in_stock_count}, "
        f"of those with a prior price: {report.sale_count}"
    )
    typer.echo(
        f"Sampled pages that match the catalog price: {report.readable_page_count}, "
        f"of those with a 30-day price: {report.lowest30_page_count}"
    )
    typer.echo(f"publishesLowest30: {str(store.publishes_lowest30).lower()}")
