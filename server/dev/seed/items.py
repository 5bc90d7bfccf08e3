"""Saves demo store products for the demo and full accounts, through the real capture code."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import DEMO_EMAIL, FULL_EMAIL
from dev.seed.accounts import get_seeded_user
from dev.settings import DEMO_STORES_PORT
from wishfall.capture.service import capture_preview
from wishfall.clock import get_now
from wishfall.collections.service import add_collection
from wishfall.context import AppContext
from wishfall.items.models import ItemStatus
from wishfall.items.saving import save_link
from wishfall.items.schemas import ItemCreate
from wishfall.process_pool import start_process_pool

CAPTURE_ATTEMPT_COUNT = 3
CONCURRENT_SAVE_COUNT = 4
COLLECTION_NAMES = ("Home", "Photography", "Outdoors", "Plants")


@dataclass(frozen=True)
class SeedItem:
    store: str
    slug: str
    collection_names: tuple[str, ...] = ()
    typed_title: str | None = None
    bought_days_ago: int | None = None

    def get_url(self) -> str:
        return f"http://{self.store}.localhost:{DEMO_STORES_PORT}/products/{self.slug}"


# Both lists run from the newest item to the oldest.
DEMO_ITEMS = [
    SeedItem("kadrfoto", "instant-camera-onestep", ("Photography",)),
    SeedItem("domowo", "pendant-lamp-lumo", ("Home",)),
    SeedItem("zelenyidim", "cactus-in-clay-pot", ("Home", "Plants")),
    SeedItem("szlak", "cruiser-skateboard", ("Outdoors",)),
    SeedItem("trampki", "canvas-high-tops"),
    SeedItem("szlak", "road-bike-noc", ("Outdoors",)),
    SeedItem("domowo", "sofa-salon", ("Home",)),
    SeedItem("zelenyidim", "tulips-in-yellow-pot", ("Plants",)),
    SeedItem("kadrfoto", "wooden-tripod", ("Photography",)),
    SeedItem("szlak", "tennis-balls-set", ("Outdoors",)),
    # The first of these stores publishes no price, and the second blocks every read.
    SeedItem("starocie", "twin-lens-camera", ("Photography",)),
    SeedItem("gigamarket", "laptop-aurora-14", typed_title="Laptop Aurora 14"),
    SeedItem("zelenyidim", "red-orchid", ("Plants",), bought_days_ago=6),
    SeedItem("mandry", "travel-charging-cable", bought_days_ago=19),
]
FULL_ITEMS = [
    SeedItem("zelenyidim", "cactus-in-clay-pot", ("Plants",)),
    SeedItem("domowo", "pendant-lamp-lumo", ("Home",)),
    SeedItem("szlak", "cruiser-skateboard", ("Outdoors",)),
    SeedItem("domowo", "leather-sofa-koniak", ("Home",)),
    SeedItem("domowo", "dining-chair-miod", ("Home",)),
    SeedItem("domowo", "bedside-table-sen", ("Home",)),
    SeedItem("kadrfoto", "film-camera-slr", ("Photography",)),
    SeedItem("kadrfoto", "portrait-lens-85", ("Photography",)),
    SeedItem("kadrfoto", "compact-camera-zoom", ("Photography",)),
    SeedItem("szlak", "tent-bor", ("Outdoors",)),
    SeedItem("szlak", "boxing-gloves-runda"),
    SeedItem("trampki", "street-sneakers-neon"),
    SeedItem("trampki", "leather-high-tops"),
    SeedItem("zelenyidim", "bonsai-tree", ("Plants",)),
    SeedItem("zelenyidim", "hanging-fern", ("Plants",)),
    SeedItem("zelenyidim", "spiral-cactus", ("Plants",)),
    SeedItem("ihrova", "curved-monitor-34"),
    SeedItem("ihrova", "wireless-mouse"),
    SeedItem("mandry", "basketball-maidan", ("Outdoors",)),
    SeedItem("mandry", "travel-tablet-11"),
]


async def seed_items(context: AppContext) -> None:
    await start_process_pool()
    await seed_wishlist(context, DEMO_EMAIL, DEMO_ITEMS, newest_age=timedelta(days=90))
    await seed_wishlist(context, FULL_EMAIL, FULL_ITEMS, newest_age=timedelta(days=3))


async def seed_wishlist(
    context: AppContext, email: str, seeds: list[SeedItem], newest_age: timedelta
) -> None:
    async with context.create_session() as session:
        user = await get_seeded_user(session, email)
        collection_ids = {
            name: (await add_collection(session, user.id, name)).id for name in COLLECTION_NAMES
        }
        await session.commit()

    semaphore = asyncio.Semaphore(CONCURRENT_SAVE_COUNT)

    async def save_with_concurrency_limit(index: int, seed: SeedItem) -> None:
        async with semaphore:
            age = newest_age + timedelta(days=index)
            await save_seed_item(context, user.id, seed, collection_ids, age)

    async with asyncio.TaskGroup() as task_group:
        for index, seed in enumerate(seeds):
            task_group.create_task(save_with_concurrency_limit(index, seed))


async def save_seed_item(
    context: AppContext,
    user_id: UUID,
    seed: SeedItem,
    collection_ids: dict[str, UUID],
    age: timedelta,
) -> None:
    request = ItemCreate(
        url=seed.get_url(),
        title=seed.typed_title,
        collection_ids=[collection_ids[name] for name in seed.collection_names],
    )
    async with context.create_session() as session:
        if seed.typed_title is None:
            await capture_with_retries(session, context, user_id, request.url)
        item = (await save_link(session, context, user_id, request)).item
        item.created_at = get_now() - age
        if seed.bought_days_ago is not None:
            item.status = ItemStatus.BOUGHT
            item.bought_at = get_now() - timedelta(days=seed.bought_days_ago)
        await session.commit()


async def capture_with_retries(
    session: AsyncSession, context: AppContext, user_id: UUID, url: str
) -> None:
    """On a busy machine a capture can miss its deadline, and the save would keep only the link."""
    for _ in range(CAPTURE_ATTEMPT_COUNT):
        preview = await capture_preview(session, context, user_id, url)
        if preview.get_photo():
            return
    raise RuntimeError(f"Capturing {url} failed: {preview.failure or 'no photo'}")
