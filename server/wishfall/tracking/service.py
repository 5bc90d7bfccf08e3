from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.items.models import Item
from wishfall.tracking.item_updates import apply_observation, clear_incomparable_prices
from wishfall.tracking.observations import PriceObservation


async def start_tracking(session: AsyncSession, item: Item, observation: PriceObservation) -> None:
    """Record the first observation of a new item in `session` and schedule its daily check."""
    clear_incomparable_prices(item, observation)
    first_point = apply_observation(item, observation, get_now())
    # Without ORM relationships, one flush does not order the item's row before the point's.
    await session.flush()
    session.add(first_point)
