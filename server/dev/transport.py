import httpx

from dev.settings import DEMO_STORES_PORT
from wishfall.capture.transport import create_public_transport


class DemoStoreTransport(httpx.AsyncBaseTransport):
    """Sends `<store>.localhost` to the demo stores, and other hosts to the production transport."""

    def __init__(self, port: int = DEMO_STORES_PORT) -> None:
        self._port = port
        self._demo_transport = httpx.AsyncHTTPTransport()
        self._public_transport = create_public_transport()

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if not request.url.host.endswith(".localhost"):
            return await self._public_transport.handle_async_request(request)
        loopback_request = httpx.Request(
            request.method,
            request.url.copy_with(scheme="http", host="127.0.0.1", port=self._port),
            headers=request.headers,
            stream=request.stream,
            extensions=request.extensions,
        )
        return await self._demo_transport.handle_async_request(loopback_request)

    async def aclose(self) -> None:
        await self._demo_transport.aclose()
        await self._public_transport.aclose()
