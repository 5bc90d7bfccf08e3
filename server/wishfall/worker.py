"""The background worker: `python -m wishfall.worker`. Any number of workers can run at once."""

import asyncio
import logging
import signal
from contextlib import aclosing
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wishfall.accounts import jobs as account_jobs
from wishfall.billing import jobs as billing_jobs
from wishfall.capture import jobs as capture_jobs
from wishfall.config import Settings, load_settings
from wishfall.context import AppContext, Dependencies, create_production_dependencies
from wishfall.deals import jobs as deal_jobs
from wishfall.logs import configure_logging
from wishfall.process_pool import shut_down_process_pool
from wishfall.rate_limits import jobs as rate_limit_jobs
from wishfall.tracking import jobs as tracking_jobs

logger = logging.getLogger("wishfall.worker")

JOB_MODULES = [account_jobs, billing_jobs, capture_jobs, deal_jobs, rate_limit_jobs, tracking_jobs]


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    # By default APScheduler skips a run that starts more than one second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for module in JOB_MODULES:
        module.register_jobs(scheduler, context)
    return scheduler


async def wait_for_stop_signal() -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    await stop_requested.wait()


async def run_worker(settings: Settings, dependencies: Dependencies) -> None:
    async with aclosing(AppContext(settings, dependencies)) as context:
        scheduler = create_scheduler(context)
        scheduler.start()
        logger.info("Worker started with %d jobs", len(scheduler.get_jobs()))
        await wait_for_stop_signal()
        scheduler.shutdown()
    shut_down_process_pool()


if __name__ == "__main__":
    configure_logging()
    production_settings = load_settings()
    asyncio.run(
        run_worker(production_settings, create_production_dependencies(production_settings))
    )
