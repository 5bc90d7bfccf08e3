"""The one outbound HTTP client for product pages, photos and catalog feeds."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass

import httpx

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.responses import iterate_body, raise_fetch_errors, raise_for_status
from wishfall.capture.robots import RobotsCache, RobotsPolicy, parse_robots

PRODUCT_TOKEN = "WishfallBot"
MAX_REDIRECT_COUNT = 10
MAX_PORT = 65535


@dataclass(frozen=True)
class FetchOptions:
    """`max_bytes` counts decompressed bytes; `timeout_seconds` includes redirects and the body."""

    max_bytes: int
    timeout_seconds: float
    accept: str = "*/*"
    obeys_robots: bool = True


@dataclass(frozen=True)
class FetchedDocument:
    url: str
    headers: httpx.Headers
    charset: str | None
    content: bytes


@dataclass(frozen=True)
class StreamedDocument:
    url: str
    headers: httpx.Headers
    charset: str | None
    chunks: AsyncIterator[bytes]


# RFC 9309 requires a crawler to parse the first 500 KiB.
_ROBOTS_OPTIONS = FetchOptions(
    max_bytes=512 * 1024, timeout_seconds=5, accept="text/plain", obeys_robots=False
)
# RFC 9309 calls these "unavailable", which permits every path. Other failures permit none.
_ROBOTS_UNAVAILABLE_REASONS = (
    FetchFailure.NOT_FOUND,
    FetchFailure.BLOCKED,
    FetchFailure.TOO_MANY_REDIRECTS,
)


class Fetcher:
    """Every failure, including a status outside 2xx, is raised as `FetchError`."""

    def __init__(self, transport: httpx.AsyncBaseTransport, public_url: str) -> None:
        self._transport = transport
        self._user_agent = f"Mozilla/5.0 (compatible; {PRODUCT_TOKEN}/1.0; +{public_url})"
        self._robots_cache = RobotsCache(self._fetch_robots_policy)

    async def aclose(self) -> None:
        await self._transport.aclose()

    async def fetch_document(self, url: str, options: FetchOptions) -> FetchedDocument:
        async with self.stream_document(url, options) as document:
            content = b"".join([chunk async for chunk in document.chunks])
        return FetchedDocument(document.url, document.headers, document.charset, content)

    @asynccontextmanager
    async def stream_document(
        self, url: str, options: FetchOptions
    ) -> AsyncIterator[StreamedDocument]:
        deadline = asyncio.get_running_loop().time() + options.timeout_seconds
        response = await self._follow_redirects(url, options, deadline)
        chunks = iterate_body(response, options.max_bytes, deadline)
        async with aclosing(response), aclosing(chunks):
            raise_for_status(response)
            yield StreamedDocument(
                str(response.url), response.headers, response.charset_encoding, chunks
            )

    async def is_allowed_by_robots(self, url: str) -> bool:
        """Raises `FetchError` when the origin's robots.txt is temporarily unreachable."""
        parsed_url = httpx.URL(url)
        origin = f"{parsed_url.scheme}://{parsed_url.netloc.decode()}"
        policy = await self._robots_cache.get_policy(origin)
        return policy.allows_path(parsed_url.raw_path.decode())

    async def _follow_redirects(
        self, url: str, options: FetchOptions, deadline: float
    ) -> httpx.Response:
        # httpx's own `follow_redirects` reads each redirect's body without a size limit.
        client = self._create_client(options)
        async with raise_fetch_errors(url, deadline):
            request = client.build_request("GET", url)
        for _ in range(MAX_REDIRECT_COUNT + 1):
            async with raise_fetch_errors(str(request.url), deadline):
                await self._validate_target(request.url, options)
                response = await client.send(request, stream=True)
            if response.next_request is None:
                return response
            await response.aclose()
            request = response.next_request
        raise FetchError(FetchFailure.TOO_MANY_REDIRECTS, url)

    def _create_client(self, options: FetchOptions) -> httpx.AsyncClient:
        """A client holds a cookie jar, so each fetch has its own on the shared transport."""
        return httpx.AsyncClient(
            transport=self._transport,
            headers={
                "User-Agent": self._user_agent,
                "Accept": options.accept,
                "Accept-Encoding": "gzip",
            },
            timeout=None,
            trust_env=False,
        )

    async def _validate_target(self, url: httpx.URL, options: FetchOptions) -> None:
        is_valid_port = url.port is None or 0 < url.port <= MAX_PORT
        if url.scheme not in ("http", "https") or not url.host or not is_valid_port:
            raise FetchError(FetchFailure.INVALID_URL, str(url))
        if options.obeys_robots and not await self.is_allowed_by_robots(str(url)):
            raise FetchError(FetchFailure.ROBOTS_DISALLOWED, str(url))

    async def _fetch_robots_policy(self, origin: str) -> RobotsPolicy:
        content = bytearray()
        try:
            async with self.stream_document(f"{origin}/robots.txt", _ROBOTS_OPTIONS) as document:
                async for chunk in document.chunks:
                    content += chunk
        except FetchError as error:
            if error.reason in _ROBOTS_UNAVAILABLE_REASONS:
                return RobotsPolicy()
            if error.reason is not FetchFailure.TOO_LARGE:
                raise
        return parse_robots(content.decode("utf-8-sig", errors="replace"), PRODUCT_TOKEN)
