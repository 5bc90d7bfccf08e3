"""Runs CPU-bound functions outside the serving process.

A thread would compete with the event loop for the GIL and delay every other request. With
processes, a crash in a C parser or an endless loop does not take the server down either.
"""

import asyncio
import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor
from functools import cache, partial
from typing import TypeVar, TypeVarTuple

MAX_PROCESS_COUNT = 2
CALL_TIMEOUT_SECONDS = 30
WORKER_NICENESS = 5

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


async def run_in_process(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Call a module-level `function` in a worker process.

    Raises `BrokenProcessPool` when a worker crashes or exceeds `CALL_TIMEOUT_SECONDS` during the
    call. The next call starts new workers.
    """
    call = partial(function, *arguments)
    try:
        future = _get_executor().submit(_call_with_alarm, call)
    except BrokenProcessPool:
        _get_executor.cache_clear()
        future = _get_executor().submit(_call_with_alarm, call)
    return await asyncio.wrap_future(future)


async def start_process_pool() -> None:
    """Start the workers now, so that no request spends its deadline on their imports."""
    await asyncio.gather(*(run_in_process(os.getpid) for _ in range(MAX_PROCESS_COUNT)))


def shut_down_process_pool() -> None:
    _get_executor().shutdown(cancel_futures=True)
    _get_executor.cache_clear()


def lower_priority() -> None:
    """Let the event loop and PostgreSQL run first when every core is busy.

    On Linux this affects only the calling thread.
    """
    os.nice(WORKER_NICENESS)


@cache
def _get_executor() -> ProcessPoolExecutor:
    # Forking a process that has threads and open sockets is unsafe.
    return ProcessPoolExecutor(
        MAX_PROCESS_COUNT, multiprocessing.get_context("spawn"), initializer=_initialize_worker
    )


def _initialize_worker() -> None:
    # Ctrl-C reaches the whole process group; the parent decides when its workers stop.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    lower_priority()
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """Without this, the workers of a killed parent would wait for calls forever."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def _call_with_alarm(call: Callable[[], Result]) -> Result:
    # The default action of SIGALRM ends the process, even inside C code.
    signal.alarm(CALL_TIMEOUT_SECONDS)
    try:
        return call()
    finally:
        signal.alarm(0)
