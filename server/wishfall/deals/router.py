from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.context import ContextDep, SessionDep
from wishfall.deals import feed, picks
from wishfall.deals.schemas import DealCard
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
