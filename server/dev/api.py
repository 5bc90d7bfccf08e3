"""The development API: `python -m dev.api`, with `--reload` to restart on a code change."""

import typer
import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.dependencies import create_dev_dependencies
from dev.settings import API_PORT, DevSettings
from wishfall.application import create_app
from wishfall.logs import access_logger, configure_logging


def create_dev_app() -> ASGIApp:
    configure_logging()
    # A line per request would bury the printed addresses, mails and errors.
    access_logger.disabled = True
    # The browser preview runs on Metro's port, which is another origin. Phones need no CORS.
    return CORSMiddleware(
        create_app(DevSettings(), create_dev_dependencies()),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )


def serve_api(reload: bool = False) -> None:
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        port=API_PORT,
        reload=reload,
        reload_dirs=["wishfall", "dev"] if reload else None,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    typer.run(serve_api)
