"""HTTP access and response parsing shared by both stores' verifiers."""

from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from wishfall.billing.errors import AppStoreUnavailableError, PurchaseRefusedError

# A Google purchase takes up to three requests, which together must beat the app's 15 s timeout.
REQUEST_TIMEOUT_SECONDS = 4
UNKNOWN_PURCHASE_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

ModelT = TypeVar("ModelT", bound=BaseModel)


class StoreModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


async def send_request(
    transport: httpx.AsyncBaseTransport | None, request: httpx.Request
) -> httpx.Response:
    # Error messages name the host only, because Google's URLs contain the purchase token.
    request.extensions["timeout"] = httpx.Timeout(REQUEST_TIMEOUT_SECONDS).as_dict()
    try:
        async with httpx.AsyncClient(transport=transport) as client:
            return await client.send(request)
    except httpx.HTTPError as error:
        raise AppStoreUnavailableError(f"{request.url.host}: {type(error).__name__}") from None


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise AppStoreUnavailableError(f"{response.url.host} answered {response.status_code}")


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    require_success(response)
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise AppStoreUnavailableError(f"{response.url.host} sent no {model.__name__}") from None


def parse_purchase_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    """Like `parse_response`, but a purchase that the store does not know is a refusal."""
    if response.status_code in UNKNOWN_PURCHASE_STATUSES:
        raise PurchaseRefusedError(f"{response.url.host} does not know this purchase")
    return parse_response(response, model)
