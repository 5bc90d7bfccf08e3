import asyncio
import gzip
import tracemalloc
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.fetcher import MAX_REDIRECT_COUNT, Fetcher, FetchOptions
from wishfall.capture.pages import fetch_product_page
from wishfall.capture.responses import parse_retry_after

URL = "https://store.test/product"
OPTIONS = FetchOptions(max_bytes=200_000, timeout_seconds=30, obeys_robots=False)
SHORT_TIMEOUT_OPTIONS = replace(OPTIONS, timeout_seconds=0.05)
ROBOTS_OPTIONS = replace(OPTIONS, obeys_robots=True)


class BodyStream(httpx.AsyncByteStream):
    def __init__(self, chunks):
        self.chunks = chunks

    def __aiter__(self):
        return self.chunks


def create_fetcher(handle_request):
    return Fetcher(httpx.MockTransport(handle_request), "https://wishfall.test")


def serve_body(content, headers):
    return lambda _: httpx.Response(200, headers=headers, stream=httpx.ByteStream(content))


def serve_robots(robots_response):
    def handle_request(request):
        if request.url.path == "/robots.txt":
            return robots_response
        if request.url.path == "/short":
            return httpx.Response(302, headers={"Location": URL})
        return httpx.Response(200, text="page")

    return handle_request


async def get_fetch_error(handle_request, options=OPTIONS, url=URL):
    with pytest.raises(FetchError) as raised:
        await create_fetcher(handle_request).fetch_document(url, options)
    return raised.value


async def test_identifies_itself():
    fetcher = create_fetcher(
        lambda request: httpx.Response(200, text=request.headers["User-Agent"])
    )

    document = await fetcher.fetch_document(URL, OPTIONS)

    assert document.content == b"Mozilla/5.0 (compatible; WishfallBot/1.0; +https://wishfall.test)"


async def test_cookies_last_for_one_fetch():
    cookies = []

    def handle_request(request):
        cookies.append(request.headers.get("Cookie"))
        if request.url.path == "/product":
            return httpx.Response(302, headers={"Location": "/final", "Set-Cookie": "session=1"})
        return httpx.Response(200)

    fetcher = create_fetcher(handle_request)
    await fetcher.fetch_document(URL, OPTIONS)
    await fetcher.fetch_document("https://store.test/final", OPTIONS)

    assert cookies == [None, "session=1", None]


@pytest.mark.parametrize(
    ("status_code", "expected_reason"),
    [
        (403, FetchFailure.BLOCKED),
        (404, FetchFailure.NOT_FOUND),
        (410, FetchFailure.NOT_FOUND),
        (429, FetchFailure.RATE_LIMITED),
        (503, FetchFailure.SERVER_ERROR),
    ],
)
async def test_error_status_has_a_reason(status_code, expected_reason):
    error = await get_fetch_error(lambda _: httpx.Response(status_code))

    assert error.reason is expected_reason


async def test_error_carries_retry_after():
    error = await get_fetch_error(lambda _: httpx.Response(429, headers={"Retry-After": "120"}))

    assert error.retry_after == timedelta(minutes=2)


@pytest.mark.parametrize(
    ("header", "expected_delay"),
    [
        ("Fri, 01 Jan 2027 00:05:00 GMT", timedelta(minutes=5)),
        ("Thu, 31 Dec 2026 00:00:00 GMT", timedelta(0)),
        ("9" * 400, timedelta(days=1)),
        ("-5", None),
        ("soon", None),
    ],
)
def test_parse_retry_after(header, expected_delay):
    assert parse_retry_after(header, datetime(2027, 1, 1, tzinfo=UTC)) == expected_delay


async def test_endless_redirects_stop_at_the_limit():
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(302, headers={"Location": f"/{len(requests)}"})

    error = await get_fetch_error(handle_request)

    assert error.reason is FetchFailure.TOO_MANY_REDIRECTS
    assert len(requests) == MAX_REDIRECT_COUNT + 1


@pytest.mark.parametrize("location", ["ftp://store.test/a", "http://store.test:99999/"])
async def test_redirect_to_an_unsupported_url_is_refused(location):
    error = await get_fetch_error(lambda _: httpx.Response(302, headers={"Location": location}))

    assert error.reason is FetchFailure.INVALID_URL


async def test_hanging_store_times_out():
    async def handle_request(_):
        await asyncio.Event().wait()

    error = await get_fetch_error(handle_request, SHORT_TIMEOUT_OPTIONS)

    assert error.reason is FetchFailure.TIMEOUT


async def test_slow_body_times_out():
    async def generate_chunks():
        while True:
            yield b"x"
            await asyncio.sleep(0.01)

    response = httpx.Response(200, stream=BodyStream(generate_chunks()))

    error = await get_fetch_error(lambda _: response, SHORT_TIMEOUT_OPTIONS)

    assert error.reason is FetchFailure.TIMEOUT


async def test_gzip_body_at_the_limit_is_decompressed():
    content = b"x" * OPTIONS.max_bytes
    fetcher = create_fetcher(serve_body(gzip.compress(content), {"Content-Encoding": "gzip"}))

    assert (await fetcher.fetch_document(URL, OPTIONS)).content == content


async def test_body_over_the_limit_is_refused():
    error = await get_fetch_error(serve_body(b"x" * (OPTIONS.max_bytes + 1), {}))

    assert error.reason is FetchFailure.TOO_LARGE


async def test_compression_bomb_is_not_inflated():
    handle_request = serve_body(gzip.compress(bytes(50_000_000)), {"Content-Encoding": "gzip"})

    tracemalloc.start()
    error = await get_fetch_error(handle_request)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert error.reason is FetchFailure.TOO_LARGE
    assert peak_bytes < 5_000_000


async def test_truncated_gzip_body_is_an_error():
    content = gzip.compress(b"x" * 1000)[:-10]

    error = await get_fetch_error(serve_body(content, {"Content-Encoding": "gzip"}))

    assert error.reason is FetchFailure.UNREACHABLE


async def test_robots_rules_apply_after_a_redirect():
    handle_request = serve_robots(httpx.Response(200, text="User-agent: *\nDisallow: /product"))

    error = await get_fetch_error(handle_request, ROBOTS_OPTIONS, "https://store.test/short")

    assert (error.reason, error.url) == (FetchFailure.ROBOTS_DISALLOWED, URL)


@pytest.mark.parametrize("status_code", [403, 404])
async def test_unavailable_robots_file_allows_every_path(status_code):
    fetcher = create_fetcher(serve_robots(httpx.Response(status_code)))

    assert (await fetcher.fetch_document(URL, ROBOTS_OPTIONS)).content == b"page"


async def test_robots_server_error_fails_the_fetch():
    error = await get_fetch_error(serve_robots(httpx.Response(503)), ROBOTS_OPTIONS)

    assert error.reason is FetchFailure.SERVER_ERROR


@pytest.mark.parametrize(
    ("content_type", "declaration", "encoding"),
    [
        ("text/html; charset=windows-1251", "", "windows-1251"),
        ("text/html", '<meta charset="windows-1251">', "windows-1251"),
        ("text/html; charset=windows-1251", "", "utf-8-sig"),
        ("text/html; charset=unknown", "", "utf-8"),
    ],
)
async def test_product_page_is_decoded(content_type, declaration, encoding):
    content = f'{declaration}<meta property="og:title" content="Кавоварка">'.encode(encoding)
    fetcher = create_fetcher(serve_body(content, {"Content-Type": content_type}))

    page = await fetch_product_page(fetcher, URL, obeys_robots=False)

    assert page.product.title == "Кавоварка"


async def test_product_page_must_be_html():
    fetcher = create_fetcher(serve_body(b"%PDF-1.7", {"Content-Type": "application/pdf"}))

    with pytest.raises(FetchError) as raised:
        await fetch_product_page(fetcher, URL, obeys_robots=False)

    assert raised.value.reason is FetchFailure.UNSUPPORTED_CONTENT
