"""Reads JSON whose shape a store controls, so that any value can have any type."""

import json
import re
from decimal import Decimal
from typing import TypeAlias

from wishfall.capture.extraction.text import decode_markup_text
from wishfall.capture.prices import parse_amount, parse_currency

JsonObject: TypeAlias = dict[str, object]

# `strict=False` accepts the raw line breaks that templates leave inside descriptions.
_DECODER = json.JSONDecoder(strict=False, parse_float=Decimal)
_PLAIN_DECIMAL = re.compile(r"\d{1,15}(?:\.\d+)?(?:[eE][+-]?\d{1,3})?")
_MAX_AMOUNT_TEXT_LENGTH = 100
_MAX_LIST_LENGTH = 500


def decode_json(source: str, start: int = 0) -> object:
    """Return the value that begins at `start`, ignoring what follows it; None when malformed."""
    try:
        return _DECODER.raw_decode(source, start)[0]
    except (ValueError, ArithmeticError, RecursionError):
        return None


def decode_json_after(prefix: re.Pattern[str], source: str) -> object:
    match = prefix.search(source)
    return decode_json(source, match.end()) if match else None


def as_list(value: object) -> list[object]:
    return value[:_MAX_LIST_LENGTH] if isinstance(value, list) else [value]


def as_objects(value: object) -> list[JsonObject]:
    return [entry for entry in as_list(value) if isinstance(entry, dict)]


def as_object(value: object) -> JsonObject:
    return next(iter(as_objects(value)), {})


def as_text(value: object) -> str | None:
    """Return the first non-empty string or number in `value`."""
    for entry in as_list(value):
        scalar = entry.get("@value") if isinstance(entry, dict) else entry
        is_text = isinstance(scalar, str | int | Decimal) and not isinstance(scalar, bool)
        if is_text and (text := decode_markup_text(str(scalar))):
            return text
    return None


def as_boolean(value: object) -> bool | None:
    return value if isinstance(value, bool) else None


def as_amount(value: object) -> Decimal | None:
    """Return a positive amount. Stores publish 0 for "no price" and format some values."""
    text = as_text(value)
    if text is None or text.startswith("-") or len(text) > _MAX_AMOUNT_TEXT_LENGTH:
        return None
    amount = Decimal(text) if _PLAIN_DECIMAL.fullmatch(text) else parse_amount(text)
    return amount or None


def as_currency(value: object) -> str | None:
    return parse_currency(as_text(value) or "")
