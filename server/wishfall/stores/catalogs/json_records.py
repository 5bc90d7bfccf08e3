"""Validates the pages and rows of JSON catalogs."""

from decimal import Decimal
from typing import Annotated, TypeVar

from pydantic import BaseModel, BeforeValidator, JsonValue, ValidationError

from wishfall.stores.catalogs.errors import CatalogError, InvalidRowError
from wishfall.stores.catalogs.product import parse_catalog_amount

Model = TypeVar("Model", bound=BaseModel)


def _parse_amount(value: JsonValue) -> Decimal | None:
    return parse_catalog_amount(str(value)) if isinstance(value, str | int | float) else None


Amount = Annotated[Decimal, BeforeValidator(_parse_amount)]
OptionalAmount = Annotated[Decimal | None, BeforeValidator(_parse_amount)]


def parse_page(model: type[Model], content: bytes) -> Model:
    try:
        return model.model_validate_json(content.decode("utf-8-sig", errors="replace"))
    except ValidationError as error:
        raise CatalogError(f"page is not a product list: {error.errors()[0]['msg']}") from error


def parse_row(model: type[Model], record: JsonValue) -> Model:
    try:
        return model.model_validate(record)
    except ValidationError as error:
        field_path = [part for part in error.errors()[0]["loc"] if isinstance(part, str)]
        raise InvalidRowError(f"{'.'.join(field_path) or 'row'} is missing or invalid") from error
