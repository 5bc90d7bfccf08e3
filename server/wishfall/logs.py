"""Logging that keeps request paths, which contain event slugs, out of the log."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("wishfall.access")


def is_free_of_websocket_path(record: logging.LogRecord) -> bool:
    return '"WebSocket ' not in str(record.msg)


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(is_free_of_websocket_path)
    # At INFO, httpx logs the URL of every saved product and APScheduler every job run.
    for logger_name in ("httpx", "apscheduler"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)


class AccessLogMiddleware:
    """Logs the method, route template, status and duration of each HTTP request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                template = getattr(scope.get("route"), "path", "(no route)")
                duration_ms = (time.perf_counter() - start_time) * 1000
                access_logger.info(
                    "%s %s %d %.0f ms", scope["method"], template, message["status"], duration_ms
                )
            await send(message)

        await self.app(scope, receive, log_and_send)
