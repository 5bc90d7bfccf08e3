from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wishfall.capture.service import delete_expired_previews
from wishfall.context import AppContext


def register_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(delete_expired_previews, "interval", minutes=15, args=[context])
