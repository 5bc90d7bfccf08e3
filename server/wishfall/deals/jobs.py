from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.deals.cleanup import delete_ended_deals, delete_outdated_records
from wishfall.deals.scheduling import import_due_stores


def register_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(
        import_due_stores, "interval", minutes=5, next_run_time=get_now(), args=[context]
    )
    scheduler.add_job(delete_ended_deals, "interval", minutes=15, args=[context])
    scheduler.add_job(delete_outdated_records, "cron", hour=12, args=[context])
