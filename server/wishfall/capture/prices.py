"""Parses amounts and currencies as stores and people write them."""

import re
from dataclasses import dataclass
from decimal import Decimal

from wishfall.capture.currencies import CURRENCY_SYMBOL, get_currencies

_NUMBER = re.compile(
    r"""
    (?=[\d.]) (?<!\d) (?<!\d[.,])
    (?:
        (?P<integer>
            [1-9]\d{0,2} (?P<group>[^\S\n]|['’.,]) \d{3} (?:(?P=group)\d{3}){0,4} (?!\d)  # 1 299
          | [1-9]\d? (?:,\d{2}){1,4} ,\d{3} (?!\d)                                     # 1,29,999
          | \d{1,15} (?!\d)
        )
        (?:
            (?: [.,]
              | [.,]\  (?=\d\d(?![.,]?\d))                                             # 119. 95
              | €\ ? (?=\d\d$)                                                         # 35€ 99
            )
            (?P<fraction>\d+)
        )?
      | (?<!\w) \. (?P<bare_fraction>\d\d) (?![\d.,])                                  # $.75
    )
    """,
    re.VERBOSE | re.MULTILINE,
)
_PERCENT_OR_DATE_SUFFIX = re.compile(r"\s?%|[.,]\d")

_MAX_SYMBOL_GAP = 6
_MAX_SYMBOL_LENGTH = 8
_GAP = rf"(?P<gap>\s{{0,{_MAX_SYMBOL_GAP}}})"
_SYMBOL = rf"(?P<symbol>{CURRENCY_SYMBOL.pattern})"
_SYMBOL_BEFORE_AMOUNT = re.compile(rf"{_SYMBOL}[.:]?{_GAP}\Z", re.IGNORECASE)
_SYMBOL_AFTER_AMOUNT = re.compile(rf"(?:[.,][-–—]{{1,2}})?{_GAP}{_SYMBOL}", re.IGNORECASE)
_GAP_BEFORE_DIGIT = re.compile(rf"{_GAP}\d")
_FREE_OF_CHARGE = re.compile(r"\W*(?:free|gratis|kostenlos|безкоштовно)\W*", re.IGNORECASE)
_RANGE_SEPARATOR = re.compile(r"\s*(?:[-–—]|to|do|до|bis)\s*")


@dataclass(frozen=True)
class PriceMatch:
    """An amount in a text, with the currency symbol beside it. The span covers both."""

    amount: Decimal
    symbol: str | None
    start: int
    end: int


def find_amounts(text: str) -> list[PriceMatch]:
    """Return the numbers of `text` in order, except percentages and dates."""
    matches: list[PriceMatch] = []
    for number in _NUMBER.finditer(text):
        if not _PERCENT_OR_DATE_SUFFIX.match(text, number.end()):
            previous_end = matches[-1].end if matches else 0
            matches.append(_attach_symbol(number, previous_end))
    return matches


def parse_amount(text: str) -> Decimal | None:
    """Return the first amount with a currency symbol in `text`, or else the first number.

    A separator before exactly three digits groups thousands: `1.226 €` is 1226. A range gives
    its lower bound.
    """
    matches = find_amounts(text)
    if not matches:
        return Decimal(0) if _FREE_OF_CHARGE.fullmatch(text) else None
    index = next((index for index, match in enumerate(matches) if match.symbol), 0)
    if index > 0 and _is_range(matches[index - 1], matches[index], text):
        index -= 1
    return matches[index].amount


def parse_currency(text: str) -> str | None:
    """Return the ISO 4217 code that `text` names. The least ambiguous symbol wins: `$5 CAD`."""
    symbols = [text.strip(), *CURRENCY_SYMBOL.findall(text)]
    candidates = [currencies for symbol in symbols if (currencies := get_currencies(symbol))]
    return min(candidates, key=len)[0] if candidates else None


def _is_range(lower: PriceMatch, upper: PriceMatch, text: str) -> bool:
    has_separator = _RANGE_SEPARATOR.fullmatch(text, lower.end, upper.start) is not None
    return has_separator and lower.amount < upper.amount


def _attach_symbol(number: re.Match[str], previous_end: int) -> PriceMatch:
    text, amount = number.string, _convert_to_decimal(number)
    start, end = number.span()
    if "€" in number[0]:
        return PriceMatch(amount, "€", start, end)
    search_start = max(previous_end, start - _MAX_SYMBOL_GAP - _MAX_SYMBOL_LENGTH)
    before = _SYMBOL_BEFORE_AMOUNT.search(text, search_start, start)
    after = _SYMBOL_AFTER_AMOUNT.match(text, end)
    if after and _is_nearer_to_next_number(after):
        after = None
    if before and after and _is_more_specific(after["symbol"], before["symbol"]):
        return PriceMatch(amount, after["symbol"], before.start(), after.end())
    if after and (before is None or len(after["gap"]) < len(before["gap"])):
        return PriceMatch(amount, after["symbol"], start, after.end())
    if before:
        return PriceMatch(amount, before["symbol"], before.start(), end)
    return PriceMatch(amount, None, start, end)


def _is_nearer_to_next_number(symbol: re.Match[str]) -> bool:
    """In `size 42 $35` the symbol belongs to 35."""
    following = _GAP_BEFORE_DIGIT.match(symbol.string, symbol.end())
    return following is not None and len(following["gap"]) < len(symbol["gap"])


def _is_more_specific(symbol: str, other_symbol: str) -> bool:
    """In `$35 CAD` the code narrows the sign."""
    return set(get_currencies(symbol)) < set(get_currencies(other_symbol))


def _convert_to_decimal(number: re.Match[str]) -> Decimal:
    integer = re.sub(r"\D", "", number["integer"] or "0")
    fraction = number["fraction"] or number["bare_fraction"]
    return Decimal(f"{integer}.{fraction}" if fraction else integer)
