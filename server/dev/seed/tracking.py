"""Replays a scripted past through the real tracking rules for the demo account's items."""

from dataclasses import dataclass, replace
from datetime import timedelta
from decimal import Decimal

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import DEMO_EMAIL
from dev.seed.accounts import get_seeded_user
from wishfall.alerts.models import Alert
from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.items.models import Item
from wishfall.tracking.item_updates import apply_observation
from wishfall.tracking.models import PricePoint
from wishfall.tracking.observations import PriceObservation
from wishfall.tracking.reading import CheckResult
from wishfall.tracking.recording import CheckRecorder
from wishfall.tracking.schedule import MAX_FAILED_DAY_COUNT

UNREAD_PERIOD = timedelta(hours=20)
CHECK_TIME_SPACING = timedelta(minutes=23)


@dataclass(frozen=True)
class PastState:
    """Held until `ended_days_ago`, at the store's present price plus `price_offset`."""

    ended_days_ago: int
    price_offset: int = 0
    in_stock: bool = True


# By the last path segment of the item's URL, oldest first. The store's present state follows.
PAST_STATES = {
    "instant-camera-onestep": [
        PastState(72, 100),
        PastState(57, 130),
        PastState(49, 100),
        PastState(41, 100, in_stock=False),
        PastState(35, 100),
        PastState(19, 70),
        PastState(9, 100),
    ],
    "cactus-in-clay-pot": [PastState(40, -40), PastState(12), PastState(0, in_stock=False)],
    "cruiser-skateboard": [PastState(45, 30), PastState(31, 40), PastState(1, 30)],
    "canvas-high-tops": [PastState(33, 40), PastState(26, 20), PastState(14, 60), PastState(0, 40)],
    "road-bike-noc": [PastState(38, 500), PastState(22, 700), PastState(4, 400)],
    "sofa-salon": [PastState(28, -200), PastState(21, -500), PastState(11, -200)],
    "wooden-tripod": [PastState(16, -20), PastState(6)],
    "red-orchid": [PastState(18, 15)],
}
TARGET_PRICE_OFFSETS = {"instant-camera-onestep": -40, "road-bike-noc": 1, "sofa-salon": -499}
STOPPED_SLUG = "tennis-balls-set"


def get_present_observation(item: Item, price: Decimal, past: list[PastState]) -> PriceObservation:
    """The item does not store a promotion's prior price, so the last past price stands for it."""
    prior_price = price + (past[-1].price_offset if past else 1)
    return PriceObservation(
        price, item.currency, item.in_stock, prior_price if item.discount_confirmed else None
    )


def get_observation_on(
    days_ago: int, present: PriceObservation, past: list[PastState]
) -> PriceObservation:
    state = next((state for state in past if days_ago > state.ended_days_ago), None)
    if state is None or present.price is None:
        return present
    price = present.price + state.price_offset
    return replace(present, price=price, in_stock=state.in_stock, prior_price=None)


async def replay_history(
    session: AsyncSession, item: Item, price: Decimal, check_age: timedelta
) -> None:
    slug = item.url.rpartition("/")[2]
    past = PAST_STATES.get(slug, [])
    present = get_present_observation(item, price, past)
    now = get_now()
    saved_days_ago = (now - item.created_at).days
    if slug in TARGET_PRICE_OFFSETS:
        item.target_price = price + TARGET_PRICE_OFFSETS[slug]

    await session.exec(delete(PricePoint).where(col(PricePoint.item_id) == item.id))
    item.saved_price = item.first_observed_price = item.in_stock = None
    first_observation = get_observation_on(saved_days_ago, present, past)
    session.add(apply_observation(item, first_observation, item.created_at))

    recorder = CheckRecorder(session)
    for days_ago in reversed(range(saved_days_ago)):
        checked_at = now - timedelta(days=days_ago) - check_age
        if item.bought_at is not None and checked_at > item.bought_at:
            break
        has_failed = slug == STOPPED_SLUG and days_ago < MAX_FAILED_DAY_COUNT
        observation = None if has_failed else get_observation_on(days_ago, present, past)
        recorder.record_result(item, CheckResult(item.url, observation, checked_at))
    await recorder.flush_changes()


async def seed_price_history(context: AppContext) -> None:
    async with context.create_session() as session:
        user = await get_seeded_user(session, DEMO_EMAIL)
        items = await session.exec(select(Item).where(Item.user_id == user.id).order_by(Item.url))
        for index, item in enumerate(items.all(), start=1):
            if item.current_price is not None:
                await replay_history(session, item, item.current_price, index * CHECK_TIME_SPACING)
        await session.exec(
            update(Alert)
            .where(col(Alert.created_at) < get_now() - UNREAD_PERIOD)
            .values(read_at=Alert.created_at)
        )
        await session.commit()
