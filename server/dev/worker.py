"""The development worker: `python -m dev.worker`."""

import asyncio

from dev.dependencies import create_dev_dependencies
from dev.settings import DevSettings
from wishfall.logs import configure_logging
from wishfall.worker import run_worker

if __name__ == "__main__":
    configure_logging()
    asyncio.run(run_worker(DevSettings(), create_dev_dependencies()))
