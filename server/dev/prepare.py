"""Creates, migrates and seeds the development database. The demo stores must be running."""

import asyncio
from typing import Annotated

import psycopg
import typer

from dev.databases import create_database_if_missing, drop_database, run_alembic
from dev.dependencies import open_dev_context
from dev.seed.accounts import delete_seeded_accounts, is_seeded, seed_accounts
from dev.seed.deals import seed_deals, seed_stores
from dev.seed.events import seed_events
from dev.seed.items import seed_items
from dev.seed.tracking import seed_price_history
from dev.settings import DevSettings

SEED_STEPS = [seed_stores, seed_accounts, seed_items, seed_price_history, seed_events, seed_deals]


async def seed_once() -> None:
    async with open_dev_context() as context:
        if await is_seeded(context):
            return
        print("Seeding the demo data...", flush=True)
        try:
            for seed_step in SEED_STEPS:
                await seed_step(context)
        except BaseException:
            # Without its accounts a partial seed does not count as seeded, so the next run retries.
            await delete_seeded_accounts(context)
            raise


def prepare_database(
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
) -> None:
    database_url = DevSettings().database_url
    try:
        if reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to a postgresql:// address whose role can "
            f"create databases ({str(error).splitlines()[0]})."
        ) from None
    run_alembic(database_url, "upgrade", "head")
    asyncio.run(seed_once())


if __name__ == "__main__":
    typer.run(prepare_database)
