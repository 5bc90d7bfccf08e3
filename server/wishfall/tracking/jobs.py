import logging

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.tracking.checker import run_due_checks

logger = logging.getLogger(__name__)


async def check_prices(context: AppContext) -> None:
    if url_count := await run_due_checks(context):
        logger.info("Checked %d product URLs", url_count)


def register_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(check_prices, "interval", minutes=1, next_run_time=get_now(), args=[context])
