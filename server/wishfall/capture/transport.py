"""The production HTTP transport, which connects to public addresses only.

Users choose the URLs that the server fetches. The check runs where the socket is opened, on the
resolved address, so neither a redirect nor a changed DNS answer can reach a private network.
"""

import asyncio
import socket
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Iterator
from contextlib import contextmanager, suppress
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

import httpcore
import httpx

MAX_CONNECTION_COUNT = 200
MAX_IDLE_CONNECTION_COUNT = 20
KEEPALIVE_SECONDS = 5
# Leaves time to try a host's next address when one of them drops packets.
FALLBACK_CONNECT_TIMEOUT_SECONDS = 3

_GLOBAL_UNICAST_IPV6 = ip_network("2000::/3")
# Ranges that `is_global` accepts in some Python releases: IETF assignments and 6to4 tunnels.
_SPECIAL_PURPOSE_NETWORKS = (
    ip_network("192.0.0.0/24"),
    ip_network("192.88.99.0/24"),
    ip_network("2002::/16"),
)

IpAddress = IPv4Address | IPv6Address
Resolver = Callable[[str], Awaitable[list[IpAddress]]]


class AddressNotPublicError(httpx.ConnectError):
    pass


def is_public_address(address: IpAddress) -> bool:
    # IPv4-mapped and NAT64 addresses, which can embed a private one, are outside this range.
    if address.version == 6 and address not in _GLOBAL_UNICAST_IPV6:
        return False
    if any(address in network for network in _SPECIAL_PURPOSE_NETWORKS):
        return False
    return address.is_global and not address.is_multicast


async def resolve_host(host: str) -> list[IpAddress]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in records]


class PublicAddressBackend(httpcore.AsyncNetworkBackend):
    """Resolves a host once and passes only the checked addresses to `backend`."""

    def __init__(self, resolver: Resolver, backend: httpcore.AsyncNetworkBackend) -> None:
        self._resolver = resolver
        self._backend = backend

    async def connect_tcp(
        self,
        host: str,
        port: int,
        timeout: float | None = None,  # noqa: ASYNC109 (httpcore defines the signature)
        local_address: str | None = None,
        socket_options: Iterable[httpcore.SOCKET_OPTION] | None = None,
    ) -> httpcore.AsyncNetworkStream:
        *first_addresses, last_address = await self._resolve_public_addresses(host)
        for address in first_addresses:
            with suppress(httpcore.ConnectError, httpcore.ConnectTimeout):
                return await self._backend.connect_tcp(
                    address, port, FALLBACK_CONNECT_TIMEOUT_SECONDS, local_address, socket_options
                )
        return await self._backend.connect_tcp(
            last_address, port, timeout, local_address, socket_options
        )

    async def _resolve_public_addresses(self, host: str) -> list[str]:
        try:
            addresses = await self._resolver(host)
        except (OSError, UnicodeError) as error:
            raise httpx.ConnectError(f"Host {host} does not resolve") from error
        if not all(is_public_address(address) for address in addresses):
            raise AddressNotPublicError(f"Host {host} resolves to a non-public address")
        return [str(address) for address in addresses]


@contextmanager
def _translate_httpcore_errors() -> Iterator[None]:
    try:
        yield
    except httpcore.TimeoutException as error:
        raise httpx.TimeoutException(str(error)) from error
    except (httpcore.NetworkError, httpcore.ProtocolError, OSError) as error:
        raise httpx.TransportError(str(error)) from error


class _ResponseStream(httpx.AsyncByteStream):
    def __init__(self, response: httpcore.Response) -> None:
        self._response = response

    async def __aiter__(self) -> AsyncIterator[bytes]:
        with _translate_httpcore_errors():
            async for chunk in self._response.aiter_stream():
                yield chunk

    async def aclose(self) -> None:
        await self._response.aclose()


class BackendTransport(httpx.AsyncBaseTransport):
    """An httpx transport on a given network backend, which `AsyncHTTPTransport` does not accept."""

    def __init__(self, backend: httpcore.AsyncNetworkBackend) -> None:
        self._pool = httpcore.AsyncConnectionPool(
            ssl_context=httpx.create_ssl_context(),
            max_connections=MAX_CONNECTION_COUNT,
            max_keepalive_connections=MAX_IDLE_CONNECTION_COUNT,
            keepalive_expiry=KEEPALIVE_SECONDS,
            network_backend=backend,
        )

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        url = request.url
        core_request = httpcore.Request(
            request.method,
            httpcore.URL(
                scheme=url.raw_scheme, host=url.raw_host, port=url.port, target=url.raw_path
            ),
            headers=request.headers.raw,
            content=request.stream,
            extensions=request.extensions,
        )
        with _translate_httpcore_errors():
            response = await self._pool.handle_async_request(core_request)
        return httpx.Response(
            response.status, headers=response.headers, stream=_ResponseStream(response)
        )

    async def aclose(self) -> None:
        await self._pool.aclose()


def create_public_transport() -> httpx.AsyncBaseTransport:
    return BackendTransport(PublicAddressBackend(resolve_host, httpcore.AnyIOBackend()))
