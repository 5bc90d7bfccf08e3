"""Refuses oversized request bodies before they are buffered."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 16 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text; this one answers in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            is_upload = Headers(scope=scope).get("content-type", "").startswith("multipart/")
            limit = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
            if received_bytes > limit:
                raise HTTPException(413, f"The request body exceeds {limit} bytes.")
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
