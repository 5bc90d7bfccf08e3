"""Runs the asynchronous body of a CLI command."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from typing import TypeVar

from wishfall.config import load_settings
from wishfall.context import AppContext, create_production_dependencies

Result = TypeVar("Result")


def run_command(command: Callable[[AppContext], Awaitable[Result]]) -> Result:
    """Call `command` with a production context built from the environment."""
    settings = load_settings()

    async def run_with_context() -> Result:
        context = AppContext(settings, create_production_dependencies(settings))
        async with aclosing(context):
            return await command(context)

    return asyncio.run(run_with_context())
