from http import HTTPStatus

from fastapi import APIRouter

from wishfall.context import SessionDep
from wishfall.statistics.schemas import UsageReport
from wishfall.statistics.service import increment_counter

router = APIRouter(tags=["statistics"])


# No authentication and no rate limit, since either would tie the request to a user or an address.
@router.post("/statistics", status_code=HTTPStatus.NO_CONTENT)
async def count_usage(body: UsageReport, session: SessionDep) -> None:
    await increment_counter(session, body.counter)
    await session.commit()
