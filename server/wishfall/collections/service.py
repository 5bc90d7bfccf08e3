from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.locks import lock_user
from wishfall.collections.models import Collection, CollectionItem
from wishfall.collections.schemas import CollectionSummary
from wishfall.errors import ConflictError, NotFoundError
from wishfall.items.models import Item, ItemStatus


class CollectionNameTakenError(ConflictError):
    code = "collection_name_taken"


async def get_owned_collection(
    session: AsyncSession, user_id: UUID, collection_id: UUID
) -> Collection:
    result = await session.exec(
        select(Collection).where(Collection.id == collection_id, Collection.user_id == user_id)
    )
    collection = result.one_or_none()
    if collection is None:
        raise NotFoundError(f"Collection {collection_id} does not exist.")
    return collection


async def load_collection_summaries(
    session: AsyncSession, user_id: UUID
) -> list[CollectionSummary]:
    return await _load_summaries(session, col(Collection.user_id) == user_id)


async def add_collection(session: AsyncSession, user_id: UUID, name: str) -> CollectionSummary:
    collections = await _lock_collections(session, user_id)
    _validate_unique_name(name, collections)
    position = collections[-1].position + 1 if collections else 0
    collection = Collection(user_id=user_id, name=name, position=position)
    session.add(collection)
    return CollectionSummary(id=collection.id, name=name, item_count=0)


async def set_collection_name(
    session: AsyncSession, user_id: UUID, collection_id: UUID, name: str
) -> CollectionSummary:
    collections = await _lock_collections(session, user_id)
    collection = await get_owned_collection(session, user_id, collection_id)
    _validate_unique_name(name, [other for other in collections if other is not collection])
    collection.name = name
    [summary] = await _load_summaries(session, col(Collection.id) == collection_id)
    return summary


async def set_collection_order(
    session: AsyncSession, user_id: UUID, collection_ids: Sequence[UUID]
) -> None:
    collections = await _lock_collections(session, user_id)
    _validate_ids_found(collection_ids, [collection.id for collection in collections])
    ranks = {collection_id: rank for rank, collection_id in enumerate(collection_ids)}
    ordered = sorted(collections, key=lambda row: ranks.get(row.id, len(collection_ids)))
    for position, collection in enumerate(ordered):
        collection.position = position


async def remove_collection(session: AsyncSession, user_id: UUID, collection_id: UUID) -> None:
    await lock_user(session, user_id)
    await session.delete(await get_owned_collection(session, user_id, collection_id))


async def set_item_collections(
    session: AsyncSession, item: Item, collection_ids: Sequence[UUID]
) -> None:
    # The lock keeps a collection from being deleted before its link is inserted.
    result = await session.exec(
        select(Collection.id)
        .where(Collection.user_id == item.user_id, col(Collection.id).in_(collection_ids))
        .with_for_update(read=True, key_share=True)
    )
    owned_ids = result.all()
    _validate_ids_found(collection_ids, owned_ids)
    await session.exec(delete(CollectionItem).where(col(CollectionItem.item_id) == item.id))
    session.add_all(
        CollectionItem(collection_id=collection_id, item_id=item.id) for collection_id in owned_ids
    )


async def _lock_collections(session: AsyncSession, user_id: UUID) -> Sequence[Collection]:
    """Return the user's collections in order; no other request changes them until the commit."""
    await lock_user(session, user_id)
    result = await session.exec(
        select(Collection).where(Collection.user_id == user_id).order_by(col(Collection.position))
    )
    return result.all()


async def _load_summaries(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[CollectionSummary]:
    item_count = func.count().filter(col(Item.status) == ItemStatus.ACTIVE)
    result = await session.exec(
        select(Collection.id, Collection.name, item_count.label("item_count"))
        .select_from(Collection)
        .outerjoin(CollectionItem)
        .outerjoin(Item)
        .where(condition)
        .group_by(col(Collection.id))
        .order_by(col(Collection.position))
    )
    return [CollectionSummary.model_validate(row) for row in result]


def _validate_unique_name(name: str, collections: Sequence[Collection]) -> None:
    if any(collection.name.casefold() == name.casefold() for collection in collections):
        raise CollectionNameTakenError("Another collection has this name.")


def _validate_ids_found(requested_ids: Sequence[UUID], found_ids: Sequence[UUID]) -> None:
    if missing_ids := set(requested_ids) - set(found_ids):
        raise NotFoundError(f"Collection {missing_ids.pop()} does not exist.")
