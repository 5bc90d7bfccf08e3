from datetime import timedelta
from enum import StrEnum


class FetchFailure(StrEnum):
    """Why a URL could not be read."""

    INVALID_URL = "invalid_url"
    ADDRESS_NOT_PUBLIC = "address_not_public"
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    TOO_MANY_REDIRECTS = "too_many_redirects"
    TOO_LARGE = "too_large"
    BLOCKED = "blocked"
    RATE_LIMITED = "rate_limited"
    NOT_FOUND = "not_found"
    SERVER_ERROR = "server_error"
    ROBOTS_DISALLOWED = "robots_disallowed"
    UNSUPPORTED_CONTENT = "unsupported_content"


class FetchError(Exception):
    """A failed outbound request. `url` is the last URL requested, after any redirects."""

    def __init__(
        self,
        reason: FetchFailure,
        url: str,
        *,
        status_code: int | None = None,
        retry_after: timedelta | None = None,
    ) -> None:
        status_suffix = f" (HTTP {status_code})" if status_code else ""
        super().__init__(f"Fetching {url} failed: {reason}{status_suffix}")
        self.reason = reason
        self.url = url
        self.status_code = status_code
        self.retry_after = retry_after
