"""Runs CPU-bound functions outside the serving process.

A thread would compete with the event loop for the GIL and delay every other request. A process
can also be killed at a deadline, and a crash in a C parser does not take the server with it.
"""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

import anyio
import anyio.to_process

MAX_PROCESS_COUNT = 2

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

_limiter = anyio.CapacityLimiter(MAX_PROCESS_COUNT)


async def run_in_process(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Call a module-level `function` in a worker process, which is killed on cancellation.

    Raises `anyio.BrokenWorkerProcess` if that process dies.
    """
    return await anyio.to_process.run_sync(function, *arguments, cancellable=True, limiter=_limiter)
