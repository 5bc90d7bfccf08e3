"""Assembles the FastAPI application from the features' routers."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from wishfall.accounts.router import router as accounts_router
from wishfall.alerts.router import router as alerts_router
from wishfall.billing.router import router as billing_router
from wishfall.body_limit import BodyLimitMiddleware
from wishfall.capture.router import router as capture_router
from wishfall.collections.router import router as collections_router
from wishfall.config import Settings
from wishfall.context import AppContext, Dependencies
from wishfall.deals.router import router as deals_router
from wishfall.error_handlers import ErrorResponse, register_error_handlers
from wishfall.events.router import router as events_router
from wishfall.guest.router import router as guest_router
from wishfall.health import router as health_router
from wishfall.items.router import router as items_router
from wishfall.logs import AccessLogMiddleware
from wishfall.media.router import router as media_router
from wishfall.moderation.router import router as moderation_router
from wishfall.privacy.router import router as privacy_router
from wishfall.process_pool import shut_down_process_pool, start_process_pool
from wishfall.statistics.router import router as statistics_router
from wishfall.stores.router import router as stores_router
from wishfall.tracking.router import router as tracking_router
from wishfall.web.router import router as web_router

# A request is compared with the routes in this order, so the most requested come first.
ROUTERS = [
    items_router,
    media_router,
    alerts_router,
    deals_router,
    guest_router,
    tracking_router,
    accounts_router,
    collections_router,
    events_router,
    capture_router,
    stores_router,
    web_router,
    health_router,
    billing_router,
    moderation_router,
    privacy_router,
    statistics_router,
]


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    await start_process_pool()
    # Each full collection would otherwise stall all requests while it scans the imported modules.
    gc.freeze()
    async with aclosing(app.state.context):
        yield
    shut_down_process_pool()


def create_app_without_context() -> FastAPI:
    """Enough to export the OpenAPI file. Serving a request needs `app.state.context` too."""
    app = FastAPI(
        title="Wishfall",
        version="1.0.0",
        lifespan=manage_resources,
        # The interactive documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
        # The generated client names each call after its route function.
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(AccessLogMiddleware)
    return app


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    app = create_app_without_context()
    app.state.context = AppContext(settings, dependencies)
    return app
