from uuid import UUID

from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.alerts.delivery import send_pushes
from wishfall.context import ContextDep, SessionDep
from wishfall.rate_limits.service import enforce_rate_limit
from wishfall.tracking import service
from wishfall.tracking.history import build_price_history
from wishfall.tracking.schemas import PriceHistory

router = APIRouter(tags=["tracking"])


@router.get("/items/{item_id}/prices")
async def get_price_history(item_id: UUID, user: CurrentUser, session: SessionDep) -> PriceHistory:
    item, store = await service.get_item_with_store(session, user.id, item_id)
    return await build_price_history(session, item, store)


@router.post("/items/{item_id}/check")
async def check_item_again(
    item_id: UUID, user: CurrentUser, session: SessionDep, context: ContextDep
) -> PriceHistory:
    """Read an untracked item's page now, and track the item if that succeeds.

    An item that is already tracked is not fetched.
    """
    item, store = await service.get_item_with_store(session, user.id, item_id)
    if not item.price_tracked:
        # Its commit also ends the transaction before the fetch.
        await enforce_rate_limit(session, service.MANUAL_CHECK_LIMIT, user.id)
        result = await service.read_item_page(context.fetcher, item, store)
        item, store = await service.get_item_with_store(session, user.id, item_id, lock=True)
        alert_ids = await service.resume_tracking(session, item, result)
        await session.commit()
        await send_pushes(session, context.push_gateway, alert_ids)
    return await build_price_history(session, item, store)
