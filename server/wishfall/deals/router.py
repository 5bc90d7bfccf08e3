from uuid import UUID

from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.context import ContextDep, SessionDep
from wishfall.deals import feed, picks, saving
from wishfall.deals.schemas import DealCard, SavedDeal
from wishfall.pagination import DEFAULT_PAGE_SIZE, CursorParameter, LimitParameter, Page

router = APIRouter(tags=["deals"])


@router.get("/deals")
async def list_deals(
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> Page[DealCard]:
    """List the deals of the stores that the user follows and has not hidden, newest first."""
    return await feed.list_feed_page(
        session, user.id, context.settings.public_url, cursor=cursor, limit=limit
    )


@router.get("/deals/picks")
async def list_picks(user: CurrentUser, session: SessionDep, context: ContextDep) -> list[DealCard]:
    """List today's personal picks, at most 10."""
    cards = await picks.get_or_create_picks(session, user.id, context.settings.public_url)
    await session.commit()
    return cards


@router.post("/deals/{deal_id}/save")
async def save_deal(
    deal_id: UUID, user: CurrentUser, session: SessionDep, context: ContextDep
) -> SavedDeal:
    """Save the deal's product as an item. Answers 402 `item_limit_reached` at the plan's limit."""
    result = await saving.save_deal(session, context, user.id, deal_id)
    await session.commit()
    return SavedDeal(
        item_id=result.item.id,
        is_created=result.is_created,
        price_tracked=result.item.price_tracked,
    )
