"""The long-lived objects of a process, and the route dependencies that expose them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

import httpx
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.alerts.push import LivePushGateway, PushGateway
from wishfall.billing.verifiers import ReceiptVerifiers, create_receipt_verifiers
from wishfall.capture.fetcher import Fetcher
from wishfall.capture.transport import create_public_transport
from wishfall.config import Settings
from wishfall.database import create_database_engine
from wishfall.live.hub import LiveHub
from wishfall.mail import Mailer, create_mailer
from wishfall.media.storage import PhotoStorage


@dataclass(frozen=True)
class Dependencies:
    """The external systems, which an entry point hands in."""

    http_transport: httpx.AsyncBaseTransport
    push_gateway: PushGateway
    mailer: Mailer | None
    receipt_verifiers: ReceiptVerifiers


def create_production_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        http_transport=create_public_transport(),
        push_gateway=LivePushGateway(),
        mailer=create_mailer(settings),
        receipt_verifiers=create_receipt_verifiers(),
    )


class AppContext:
    """Opens no connection until first use. Call `aclose` before the process exits."""

    def __init__(self, settings: Settings, dependencies: Dependencies) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.create_session = async_sessionmaker(
            self.engine, class_=AsyncSession, expire_on_commit=False
        )
        self.live_hub = LiveHub(settings.database_url)
        self.fetcher = Fetcher(dependencies.http_transport, settings.public_url)
        self.photo_storage = PhotoStorage(settings.media_directory)
        self.push_gateway = dependencies.push_gateway
        self.mailer = dependencies.mailer
        self.receipt_verifiers = dependencies.receipt_verifiers

    async def aclose(self) -> None:
        await self.live_hub.aclose()
        await self.fetcher.aclose()
        await self.engine.dispose()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def open_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.create_session() as session:
        yield session


# The function scope returns the connection to the pool before a slow client reads the response.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
