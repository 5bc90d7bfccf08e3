from fastapi import APIRouter
from sqlmodel import literal, select

from wishfall.context import SessionDep
from wishfall.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Answer 200 when the database answers, and 503 when it does not."""
    await session.exec(select(literal(1)))
    return Health(status="ok")
