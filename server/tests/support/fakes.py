"""In-process replacements for external systems."""

import inspect

import httpx

from wishfall.mail import MailError


class FakeStoreServer:
    """Answers the fetcher's requests by exact URL; any other URL is 404."""

    def __init__(self):
        self.requests = []
        self.transport = httpx.MockTransport(self._handle_request)
        self._handlers = {}

    def add_handler(self, url, handler):
        """`handler(request)` returns an `httpx.Response` or raises; it can be async."""
        self._handlers[str(httpx.URL(url))] = handler

    def add_response(self, url, status_code=200, **response_arguments):
        self.add_handler(url, lambda _request: httpx.Response(status_code, **response_arguments))

    def count_requests(self, url):
        return sum(request.url == url for request in self.requests)

    async def _handle_request(self, request):
        self.requests.append(request)
        handler = self._handlers.get(str(request.url))
        response = handler(request) if handler else httpx.Response(404)
        return await response if inspect.isawaitable(response) else response


class RecordingMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_down = False

    async def send(self, mail):
        if self.is_down:
            raise MailError("SMTP host is down")
        self.sent_mails.append(mail)
