"""Drives every operation of the OpenAPI document with one invalid value at a time."""

import base64
import json
from dataclasses import dataclass
from urllib.parse import quote

import pytest
from sqlmodel import delete

from tests.support.factories import PASSWORD, insert_item
from tests.support.pages import build_image
from tests.support.responses import get_error
from wishfall.application import create_app_without_context
from wishfall.body_limit import MAX_BODY_BYTES, MAX_UPLOAD_BYTES
from wishfall.rate_limits.models import RateLimitWindow

OPENAPI = create_app_without_context().openapi()
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"

# No parameter or field accepts these.
REFUSED_TEXTS = ["a\0b", "a" * 20_000]
REFUSED_VALUES = [*REFUSED_TEXTS, "\ud800", 10**40, -1e300, {"a": 1}, [["a\0"]]]
# Some fields accept these, and none may fail on them.
UNUSUAL_TEXTS = ["", " ", "javascript:alert(1)", "http://[", "%_\\'\"", "NaN", "1e999", "-1", "😀"]
UNUSUAL_TEXTS += ["9" * 40, "0001-01-01", "9999-12-31", UNKNOWN_ID]
UNUSUAL_VALUES = [*UNUSUAL_TEXTS, None, True, [], [UNKNOWN_ID] * 2, [UNKNOWN_ID] * 5000]
CURSOR_PARTS = [
    10**40,
    "a\0",
    "NaN",
    "1e999999",
    None,
    "2027-01-01T00:00:00",
    "0001-01-01T00:00+14:00",
]


@dataclass
class Operation:
    method: str
    path: str
    locations: dict
    media_type: str | None

    def list_names(self, *locations):
        return [name for name, location in self.locations.items() if location in locations]


def parse_operation(method, path, definition):
    locations = {entry["name"]: entry["in"] for entry in definition.get("parameters", [])}
    content = definition.get("requestBody", {}).get("content", {})
    for body in content.values():
        # An optional body is a union of its schema and null.
        reference = body["schema"].get("anyOf", [body["schema"]])[0]["$ref"]
        schema = OPENAPI["components"]["schemas"][reference.rpartition("/")[2]]
        locations |= dict.fromkeys(schema["properties"], "body")
    return Operation(method.upper(), path, locations, next(iter(content), None))


OPERATIONS = [
    parse_operation(method, path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
JSON_OPERATIONS = [
    operation for operation in OPERATIONS if operation.media_type == "application/json"
]
PARAMETER_OPERATIONS = [
    operation for operation in OPERATIONS if operation.list_names("path", "query", "header")
]
CURSOR_OPERATIONS = [operation for operation in OPERATIONS if "cursor" in operation.locations]


def parametrize_operations(operations):
    return pytest.mark.parametrize(
        "operation", operations, ids=lambda operation: f"{operation.method} {operation.path}"
    )


@pytest.fixture
async def valid_values(owner, session):
    """Values by parameter or field name, which refer to existing rows where they can."""
    item = await insert_item(session, owner.user)
    item_id = str(item.id)
    collection = (await owner.post("/collections", json={"name": "Home"})).json()
    event = (await owner.post("/events", json={"title": "Party", "occasion": "other"})).json()
    await owner.post(f"/events/{event['id']}/gifts", json={"itemIds": [item_id]})
    event = (await owner.post(f"/events/{event['id']}/publish")).json()
    gift_id = event["gifts"][0]["id"]
    return {
        "X-Guest-Token": "a" * 43,
        "alert_id": UNKNOWN_ID,
        "collectionIds": [collection["id"]],
        "collection_id": collection["id"],
        "counter": "app_opened",
        "email": "owner@example.com",
        "event_id": event["id"],
        "giftId": gift_id,
        "giftIds": [gift_id],
        "gift_id": gift_id,
        "itemIds": [item_id],
        "item_id": item_id,
        "name": "Garden",
        "occasion": "other",
        "password": PASSWORD,
        "reason": "spam",
        "receipt": "unknown",
        "refreshToken": "unknown",
        "size": "grid",
        "slug": event["slug"],
        "store": "apple",
        "store_id": str(item.store_id),
        "text": "https://shop.example/lamp",
        "title": "Lamp",
        "url": "https://shop.example/lamp",
    }


@pytest.fixture
def send_request(owner, session, operation, valid_values):
    async def send_with_overrides(overrides, content=None):
        values = valid_values | overrides
        path, query, headers, body = (
            {name: values[name] for name in operation.list_names(location) if name in values}
            for location in ("path", "query", "header", "body")
        )
        # A 429 would hide the route's own answer.
        await session.exec(delete(RateLimitWindow))
        await session.commit()
        return await owner.request(
            operation.method,
            operation.path.format_map({name: quote(text, safe="") for name, text in path.items()}),
            params=query,
            headers={"Content-Type": "application/json"}
            | {name: text.encode() for name, text in headers.items()},
            content=content or json.dumps(body),
        )

    return send_with_overrides


def is_refusal(response):
    return response.is_client_error and "code" in response.json()


def is_handled(response):
    return response.status_code < 400 or is_refusal(response)


async def find_violations(send_request, names, values, is_expected):
    return [
        (name, repr(value)[:40], response.status_code)
        for name in names
        for value in values
        if not is_expected(response := await send_request({name: value}))
    ]


@parametrize_operations(JSON_OPERATIONS)
async def test_valid_values_pass_validation(send_request):
    """Otherwise the tests below would stop at a field other than the one that they vary."""
    assert "invalid_request" not in (await send_request({})).text


@parametrize_operations(JSON_OPERATIONS)
async def test_invalid_field_is_refused(send_request, operation):
    names = operation.list_names("body")

    assert await find_violations(send_request, names, REFUSED_VALUES, is_refusal) == []


@parametrize_operations(JSON_OPERATIONS)
async def test_unusual_field_causes_no_server_error(send_request, operation):
    names = operation.list_names("body")

    assert await find_violations(send_request, names, UNUSUAL_VALUES, is_handled) == []


@parametrize_operations(PARAMETER_OPERATIONS)
async def test_invalid_parameter_is_refused(send_request, operation):
    names = operation.list_names("path", "query", "header")

    assert await find_violations(send_request, names, REFUSED_TEXTS, is_refusal) == []


@parametrize_operations(PARAMETER_OPERATIONS)
async def test_unusual_parameter_causes_no_server_error(send_request, operation):
    names = operation.list_names("path", "query", "header")
    texts = [text for text in UNUSUAL_TEXTS if text]

    assert await find_violations(send_request, names, texts, is_handled) == []


@parametrize_operations(CURSOR_OPERATIONS)
async def test_forged_cursor_causes_no_server_error(send_request):
    sort_keys = [
        sort_key
        for part in CURSOR_PARTS
        for sort_key in ([part], [part, part], [part, UNKNOWN_ID], [part, part, UNKNOWN_ID])
    ]
    cursors = [base64.urlsafe_b64encode(json.dumps(key).encode()).decode() for key in sort_keys]

    assert await find_violations(send_request, ["cursor"], cursors, is_handled) == []


@parametrize_operations(JSON_OPERATIONS)
async def test_malformed_body_is_refused(send_request):
    bodies = [b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b'{"a":' + b"9" * 10_000 + b"}"]

    responses = [await send_request({}, content=body) for body in bodies]

    assert [is_refusal(response) for response in responses] == [True] * len(bodies)


@parametrize_operations(JSON_OPERATIONS)
async def test_oversized_body_is_refused(send_request):
    response = await send_request({}, content=b" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "request_too_large")


async def test_oversized_upload_is_refused(owner, valid_values):
    photo = build_image() + bytes(MAX_UPLOAD_BYTES)

    response = await owner.put(f"/items/{valid_values['item_id']}/photo", files={"photo": photo})

    assert get_error(response) == (413, "request_too_large")
