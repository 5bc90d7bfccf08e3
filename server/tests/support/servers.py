import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


async def wait_until(condition, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while not condition():  # noqa: ASYNC110 - the polled state has no event to await.
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a loopback port in the running event loop, and yield `host:port`."""
    config = uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
