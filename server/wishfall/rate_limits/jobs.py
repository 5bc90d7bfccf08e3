from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel import col, delete

from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.rate_limits.models import RateLimitWindow


async def delete_expired_windows(context: AppContext) -> None:
    async with context.create_session() as session:
        await session.exec(
            delete(RateLimitWindow).where(col(RateLimitWindow.expires_at) <= get_now())
        )
        await session.commit()


def register_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(delete_expired_windows, "interval", minutes=15, args=[context])
