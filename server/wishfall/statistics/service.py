from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_today
from wishfall.statistics.models import DailyCount, UsageCounter


async def increment_counter(session: AsyncSession, counter: UsageCounter) -> None:
    await session.exec(
        insert(DailyCount)
        .values(day=get_today(), counter=counter, total=1)
        .on_conflict_do_update(
            index_elements=["day", "counter"], set_={"total": col(DailyCount.total) + 1}
        )
    )
