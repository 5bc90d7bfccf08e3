from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wishfall.context import AppContext


def register_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    pass
