from uuid import UUID

from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.alerts.delivery import send_pushes
from wishfall.context import ContextDep, SessionDep
from wishfall.items.service import get_owned_item
from wishfall.rate_limits.service import enforce_rate_limit
from wishfall.stores.models import Store
from wishfall.tracking import service
from wishfall.tracking.history import build_price_history
from wishfall.tracking.schemas import PriceHistory

router = APIRouter(tags=["tracking"])


@router.get("/items/{item_id}/prices")
async def get_price_history(item_id: UUID, user: CurrentUser, session: SessionDep) -> PriceHistory:
    item = await get_owned_item(session, user.id, item_id)
    store = await session.get_one(Store, item.store_id)
    return await build_price_history(session, item, store)


@router.post("/items/{item_id}/check")
async def check_item_again(
    item_id: UUID, user: CurrentUser, session: SessionDep, context: ContextDep
) -> PriceHistory:
    """Read an untracked item's page now, and track the item if that succeeds.

    An item that is already tracked is not fetched.
    """
    item = await get_owned_item(session, user.id, item_id)
    store = await session.get_one(Store, item.store_id)
    if not item.price_tracked:
        # Its commit also ends the transaction before the fetch.
        await enforce_rate_limit(session, service.MANUAL_CHECK_LIMIT, user.id)
        result = await service.read_item_page(context.fetcher, item, store)
        item = await get_owned_item(session, user.id, item_id, for_update=True)
        alert_ids = await service.resume_tracking(session, item, result)
        await session.commit()
        await send_pushes(session, context.push_gateway, alert_ids)
    return await build_price_history(session, item, store)
