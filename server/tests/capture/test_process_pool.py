import os
from concurrent.futures.process import BrokenProcessPool

import pytest

from wishfall.process_pool import run_in_process


async def test_function_runs_in_another_process():
    assert await run_in_process(os.getpid) != os.getpid()


async def test_pool_recovers_after_a_worker_crashes():
    with pytest.raises(BrokenProcessPool):
        await run_in_process(os._exit, 1)

    assert await run_in_process(abs, -1) == 1
