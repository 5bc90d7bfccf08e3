"""No test here opens a socket: the resolver and the network backend are both fakes."""

import socket
from ipaddress import ip_address

import httpcore
import pytest

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.fetcher import Fetcher, FetchOptions
from wishfall.capture.transport import BackendTransport, PublicAddressBackend, is_public_address

OPTIONS = FetchOptions(max_bytes=1000, timeout_seconds=5, obeys_robots=False)
PUBLIC_ADDRESS = "93.184.216.34"
OTHER_PUBLIC_ADDRESS = "93.184.216.35"
OK_RESPONSE = b"HTTP/1.1 200 OK\r\nConnection: close\r\nContent-Length: 2\r\n\r\nok"


class FakeBackend(httpcore.AsyncNetworkBackend):
    def __init__(self, response_by_address):
        self.response_by_address = response_by_address
        self.connected_addresses = []

    async def connect_tcp(self, host, port, *_):
        self.connected_addresses.append(host)
        if host not in self.response_by_address:
            raise httpcore.ConnectError("Connection refused")
        return httpcore.AsyncMockStream([self.response_by_address[host]])


def create_fetcher(addresses_by_host, backend):
    async def resolve_host(host):
        if host not in addresses_by_host:
            raise socket.gaierror
        return [ip_address(address) for address in addresses_by_host[host]]

    transport = BackendTransport(PublicAddressBackend(resolve_host, backend))
    return Fetcher(transport, "https://wishfall.test")


async def get_failure_reason(fetcher):
    with pytest.raises(FetchError) as raised:
        await fetcher.fetch_document("http://store.test/", OPTIONS)
    return raised.value.reason


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:220:1::1"])
def test_global_unicast_address_is_public(address):
    assert is_public_address(ip_address(address))


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "127.0.0.1",
        "10.0.0.1",
        "172.16.0.1",
        "192.168.0.1",
        "169.254.0.1",
        "100.64.0.1",
        "192.0.0.100",
        "224.0.0.1",
        "255.255.255.255",
        "::",
        "::1",
        "fe80::1",
        "fc00::1",
        "ff02::1",
        "::ffff:10.0.0.1",
        "64:ff9b::10.0.0.1",
        "2002:a00:1::",
        "2001:0:a00:1::",
    ],
)
def test_special_purpose_address_is_not_public(address):
    assert not is_public_address(ip_address(address))


async def test_connects_to_the_checked_address_instead_of_the_host_name():
    backend = FakeBackend({PUBLIC_ADDRESS: OK_RESPONSE})
    fetcher = create_fetcher({"store.test": [PUBLIC_ADDRESS]}, backend)

    document = await fetcher.fetch_document("http://store.test/", OPTIONS)

    assert document.content == b"ok"
    assert backend.connected_addresses == [PUBLIC_ADDRESS]


async def test_falls_back_to_the_next_address():
    backend = FakeBackend({OTHER_PUBLIC_ADDRESS: OK_RESPONSE})
    fetcher = create_fetcher({"store.test": [PUBLIC_ADDRESS, OTHER_PUBLIC_ADDRESS]}, backend)

    await fetcher.fetch_document("http://store.test/", OPTIONS)

    assert backend.connected_addresses == [PUBLIC_ADDRESS, OTHER_PUBLIC_ADDRESS]


async def test_refuses_a_host_with_any_private_address():
    backend = FakeBackend({PUBLIC_ADDRESS: OK_RESPONSE})
    fetcher = create_fetcher({"store.test": [PUBLIC_ADDRESS, "127.0.0.1"]}, backend)

    assert await get_failure_reason(fetcher) is FetchFailure.ADDRESS_NOT_PUBLIC
    assert backend.connected_addresses == []


async def test_refuses_a_redirect_to_a_private_address():
    redirect = b"HTTP/1.1 302 Found\r\nLocation: http://internal.test/\r\nContent-Length: 0\r\n\r\n"
    backend = FakeBackend({PUBLIC_ADDRESS: redirect})
    addresses_by_host = {"store.test": [PUBLIC_ADDRESS], "internal.test": ["127.0.0.1"]}
    fetcher = create_fetcher(addresses_by_host, backend)

    assert await get_failure_reason(fetcher) is FetchFailure.ADDRESS_NOT_PUBLIC
    assert backend.connected_addresses == [PUBLIC_ADDRESS]


async def test_unknown_host_is_unreachable():
    fetcher = create_fetcher({}, FakeBackend({}))

    assert await get_failure_reason(fetcher) is FetchFailure.UNREACHABLE


@pytest.mark.parametrize(
    "response", [b"SSH-2.0\r\n\r\n", b"HTTP/1.1 200 OK\r\nContent-Length: 100\r\n\r\ntruncated"]
)
async def test_malformed_response_is_unreachable(response):
    backend = FakeBackend({PUBLIC_ADDRESS: response})
    fetcher = create_fetcher({"store.test": [PUBLIC_ADDRESS]}, backend)

    assert await get_failure_reason(fetcher) is FetchFailure.UNREACHABLE
