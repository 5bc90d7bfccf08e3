from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.context import SessionDep
from wishfall.stores import follows
from wishfall.stores.schemas import DealStore, StoreFollowUpdate

router = APIRouter(tags=["stores"])


@router.get("/stores")
async def list_stores(user: CurrentUser, session: SessionDep) -> list[DealStore]:
    """List the stores whose catalog is read, by country and name."""
    return await follows.list_deal_stores(session, user.id)


@router.patch("/stores/{store_id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def update_store_follow(
    store_id: UUID, body: StoreFollowUpdate, user: CurrentUser, session: SessionDep
) -> None:
    await follows.update_store_follow(session, user.id, store_id, body)
    await session.commit()
