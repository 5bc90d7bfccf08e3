"""Reads HTTP responses from servers that may be slow, broken or hostile."""

import asyncio
import zlib
from collections.abc import AsyncGenerator, AsyncIterator, Iterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from typing import cast

import httpx

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.transport import AddressNotPublicError

MAX_RETRY_AFTER = timedelta(days=1)

_INFLATED_CHUNK_BYTES = 64 * 1024
_GZIP_OR_ZLIB_WBITS = zlib.MAX_WBITS | 32
_FAILURE_BY_STATUS: dict[int, FetchFailure] = {
    HTTPStatus.NOT_FOUND: FetchFailure.NOT_FOUND,
    HTTPStatus.GONE: FetchFailure.NOT_FOUND,
    HTTPStatus.TOO_MANY_REQUESTS: FetchFailure.RATE_LIMITED,
}


@asynccontextmanager
async def raise_fetch_errors(url: str, deadline: float) -> AsyncIterator[None]:
    """Cancel the block at `deadline` (event loop time) and raise its failures as `FetchError`."""
    try:
        async with asyncio.timeout_at(deadline):
            yield
    except (TimeoutError, httpx.TimeoutException) as error:
        raise FetchError(FetchFailure.TIMEOUT, url) from error
    except AddressNotPublicError as error:
        raise FetchError(FetchFailure.ADDRESS_NOT_PUBLIC, url) from error
    except (httpx.InvalidURL, UnicodeError) as error:
        raise FetchError(FetchFailure.INVALID_URL, url) from error
    except (httpx.HTTPError, zlib.error) as error:
        raise FetchError(FetchFailure.UNREACHABLE, url) from error


def raise_for_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    default_reason = FetchFailure.BLOCKED if response.is_client_error else FetchFailure.SERVER_ERROR
    raise FetchError(
        _FAILURE_BY_STATUS.get(response.status_code, default_reason),
        str(response.url),
        status_code=response.status_code,
        retry_after=parse_retry_after(response.headers.get("Retry-After", ""), datetime.now(UTC)),
    )


def parse_retry_after(header: str, now: datetime) -> timedelta | None:
    """Parse a number of seconds or an HTTP date into a delay of at most `MAX_RETRY_AFTER`."""
    try:
        if header.isdecimal():
            seconds = float(header)
        else:
            seconds = (parsedate_to_datetime(header).replace(tzinfo=UTC) - now).total_seconds()
    except (ValueError, OverflowError):
        return None
    return timedelta(seconds=min(max(seconds, 0), MAX_RETRY_AFTER.total_seconds()))


async def iterate_body(
    response: httpx.Response, max_bytes: int, deadline: float
) -> AsyncGenerator[bytes]:
    """Yield the decompressed body, and raise `FetchError` once it exceeds `max_bytes`."""
    url = str(response.url)
    chunks = _decode_body(response)
    byte_count = 0
    while True:
        async with raise_fetch_errors(url, deadline):
            chunk = await anext(chunks, None)
        if chunk is None:
            return
        byte_count += len(chunk)
        if byte_count > max_bytes:
            raise FetchError(FetchFailure.TOO_LARGE, url)
        yield chunk


def _decode_body(response: httpx.Response) -> AsyncIterator[bytes]:
    # `Response.aiter_bytes` inflates each chunk without a limit: 64 kB can become 64 MB.
    raw_chunks = aiter(cast(httpx.AsyncByteStream, response.stream))
    encoding = response.headers.get("Content-Encoding", "").lower()
    if encoding in ("", "identity"):
        return raw_chunks
    if encoding in ("gzip", "x-gzip", "deflate"):
        return _inflate_stream(raw_chunks)
    raise FetchError(FetchFailure.UNSUPPORTED_CONTENT, str(response.url))


async def _inflate_stream(raw_chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    decompressor = zlib.decompressobj(_GZIP_OR_ZLIB_WBITS)

    def inflate_chunk(data: bytes) -> Iterator[bytes]:
        while chunk := decompressor.decompress(data, _INFLATED_CHUNK_BYTES):
            yield chunk
            data = decompressor.unconsumed_tail

    async for raw_chunk in raw_chunks:
        # Reading past the end of the compressed data lets the connection be reused.
        if not decompressor.eof:
            for chunk in inflate_chunk(raw_chunk):
                yield chunk
    if not decompressor.eof:
        raise zlib.error("The compressed body is truncated")
