from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.authentication import CurrentUser
from wishfall.collections.service import get_owned_collection
from wishfall.context import AppContext, ContextDep, SessionDep
from wishfall.events.live import announce_item_change
from wishfall.items.listing import ItemFilter, count_active_items, load_item_page
from wishfall.items.models import Item, ItemStatus
from wishfall.items.photos import replace_item_photo
from wishfall.items.responses import load_item_detail
from wishfall.items.saving import save_link
from wishfall.items.schemas import (
    ItemCounts,
    ItemCreate,
    ItemDetail,
    ItemSort,
    ItemSummary,
    ItemUpdate,
)
from wishfall.items.service import apply_item_update, get_owned_item, set_item_status
from wishfall.pagination import DEFAULT_PAGE_SIZE, CursorParameter, LimitParameter, Page
from wishfall.schemas import TextParameter

MAX_SEARCH_LENGTH = 300

router = APIRouter(prefix="/items", tags=["items"])


async def _commit_and_describe(
    session: AsyncSession, context: AppContext, item: Item
) -> ItemDetail:
    detail = await load_item_detail(session, context.settings.public_url, item.user_id, item.id)
    await session.commit()
    return detail


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": ItemDetail, "description": "The link was already saved."}},
)
async def create_item(
    body: ItemCreate,
    response: Response,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
) -> ItemDetail:
    """Save a link. Answers 402 `item_limit_reached` at the plan's limit."""
    result = await save_link(session, context, user.id, body)
    if not result.is_created:
        response.status_code = HTTPStatus.OK
    return await _commit_and_describe(session, context, result.item)


@router.get("")
async def list_items(
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    status: ItemStatus = ItemStatus.ACTIVE,
    collection_id: Annotated[UUID | None, Query(alias="collectionId")] = None,
    search: Annotated[TextParameter, Query(max_length=MAX_SEARCH_LENGTH)] = "",
    sort: ItemSort = ItemSort.NEWEST,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> Page[ItemSummary]:
    """Each word of `search` must occur in the title or the store's name."""
    if collection_id:
        await get_owned_collection(session, user.id, collection_id)
    return await load_item_page(
        session,
        context.settings.public_url,
        user.id,
        item_filter=ItemFilter(status, collection_id, search),
        sort=sort,
        cursor=cursor,
        limit=limit,
    )


@router.get("/counts")
async def get_item_counts(user: CurrentUser, session: SessionDep) -> ItemCounts:
    return await count_active_items(session, user.id)


@router.get("/{item_id}")
async def get_item(
    item_id: UUID, user: CurrentUser, session: SessionDep, context: ContextDep
) -> ItemDetail:
    return await load_item_detail(session, context.settings.public_url, user.id, item_id)


@router.patch("/{item_id}")
async def update_item(
    item_id: UUID, body: ItemUpdate, user: CurrentUser, session: SessionDep, context: ContextDep
) -> ItemDetail:
    item = await get_owned_item(session, user.id, item_id, for_update=True)
    await apply_item_update(session, item, body)
    await announce_item_change(session, item.id)
    return await _commit_and_describe(session, context, item)


@router.put("/{item_id}/photo")
async def upload_item_photo(
    item_id: UUID, photo: UploadFile, user: CurrentUser, session: SessionDep, context: ContextDep
) -> ItemDetail:
    content = await photo.read()
    await replace_item_photo(session, context.photo_storage, user.id, item_id, content)
    return await load_item_detail(session, context.settings.public_url, user.id, item_id)


@router.post("/{item_id}/bought")
async def mark_item_bought(
    item_id: UUID, user: CurrentUser, session: SessionDep, context: ContextDep
) -> ItemDetail:
    item = await get_owned_item(session, user.id, item_id, for_update=True)
    set_item_status(item, ItemStatus.BOUGHT)
    return await _commit_and_describe(session, context, item)


@router.post("/{item_id}/restore")
async def restore_item(
    item_id: UUID, user: CurrentUser, session: SessionDep, context: ContextDep
) -> ItemDetail:
    item = await get_owned_item(session, user.id, item_id, for_update=True)
    set_item_status(item, ItemStatus.ACTIVE)
    return await _commit_and_describe(session, context, item)


@router.delete("/{item_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_item(
    item_id: UUID, user: CurrentUser, session: SessionDep, context: ContextDep
) -> None:
    """Also removes the item from its collections and events, with any reservation."""
    item = await get_owned_item(session, user.id, item_id, for_update=True)
    await announce_item_change(session, item.id)
    await session.delete(item)
    await session.commit()
    if item.photo_name:
        await context.photo_storage.delete_photos([item.photo_name])
