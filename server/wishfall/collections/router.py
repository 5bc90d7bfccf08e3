from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.collections import service
from wishfall.collections.schemas import CollectionInput, CollectionOrder, CollectionSummary
from wishfall.context import SessionDep

router = APIRouter(prefix="/collections", tags=["collections"])


@router.get("")
async def list_collections(user: CurrentUser, session: SessionDep) -> list[CollectionSummary]:
    return await service.load_collection_summaries(session, user.id)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_collection(
    body: CollectionInput, user: CurrentUser, session: SessionDep
) -> CollectionSummary:
    summary = await service.add_collection(session, user.id, body.name)
    await session.commit()
    return summary


@router.put("/order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_collections(
    body: CollectionOrder, user: CurrentUser, session: SessionDep
) -> None:
    await service.set_collection_order(session, user.id, body.collection_ids)
    await session.commit()


@router.patch("/{collection_id}")
async def rename_collection(
    collection_id: UUID, body: CollectionInput, user: CurrentUser, session: SessionDep
) -> CollectionSummary:
    summary = await service.set_collection_name(session, user.id, collection_id, body.name)
    await session.commit()
    return summary


@router.delete("/{collection_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_collection(collection_id: UUID, user: CurrentUser, session: SessionDep) -> None:
    """The collection's items stay saved."""
    await service.remove_collection(session, user.id, collection_id)
    await session.commit()
