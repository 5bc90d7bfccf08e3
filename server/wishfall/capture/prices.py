"""Parses amounts and currencies as stores and people write them."""

import re
from dataclasses import dataclass
from decimal import Decimal

# A symbol that several countries share maps to each of its currencies, the most common first.
_CURRENCIES_BY_SYMBOL = {
    "€": "EUR",
    "euro": "EUR",
    "£": "GBP EGP",
    "$": "USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU",
    "us$": "USD",
    "us $": "USD",
    "c$": "CAD",
    "ca$": "CAD",
    "cdn$": "CAD",
    "a$": "AUD",
    "au$": "AUD",
    "au $": "AUD",
    "nz$": "NZD",
    "s$": "SGD",
    "hk$": "HKD",
    "nt$": "TWD",
    "mx$": "MXN",
    "r$": "BRL",
    "zł": "PLN",
    "zl": "PLN",
    "₴": "UAH",
    "грн": "UAH",
    "гривень": "UAH",
    "₽": "RUB",
    "руб": "RUB BYN",
    "р.": "RUB BYN",
    "₸": "KZT",
    "тг": "KZT",
    "kč": "CZK",
    "ft": "HUF",
    "lei": "RON MDL",
    "лв": "BGN",
    "kn": "HRK",
    "kr": "SEK NOK DKK ISK",
    "₺": "TRY",
    "tl": "TRY",
    "₾": "GEL",
    "₪": "ILS",
    "₹": "INR",
    "rs": "INR PKR LKR NPR",
    "¥": "JPY CNY",
    "￥": "JPY CNY",
    "円": "JPY",
    "元": "CNY TWD",
    "₩": "KRW",
    "원": "KRW",
    "₫": "VND",
    "฿": "THB",
    "₱": "PHP",
    "₦": "NGN",
    "rp": "IDR",
    "rm": "MYR",
    "ر.س": "SAR",
    "د.إ": "AED",
}
_CURRENCY_CODES = {
    *" ".join(_CURRENCIES_BY_SYMBOL.values()).split(),
    *("CHF", "RSD", "ZAR", "PEN", "QAR", "AZN", "AMD", "UZS", "MAD", "KES"),
}
# Also a processor brand, so `AMD 7600` is not a price.
_CODES_EXCLUDED_FROM_TEXT = {"AMD", "PEN", "MAD", "GEL", "TRY", "COP", "PHP"}


def _build_symbol_pattern() -> str:
    symbols = [*_CURRENCIES_BY_SYMBOL, *(_CURRENCY_CODES - _CODES_EXCLUDED_FROM_TEXT)]
    words = sorted((symbol for symbol in symbols if len(symbol) > 1), key=len, reverse=True)
    signs = "".join(symbol for symbol in symbols if len(symbol) == 1)
    alternatives = "|".join(map(re.escape, words))
    return rf"(?:(?<![^\W\d])(?:{alternatives})(?![^\W\d])|[{re.escape(signs)}])"


_SYMBOL = re.compile(_build_symbol_pattern(), re.IGNORECASE)
_SYMBOL_AFTER_AMOUNT = re.compile(rf"(?:[.,][-–—]{{1,2}})?\s*({_SYMBOL.pattern})", re.IGNORECASE)
_SYMBOL_BEFORE_AMOUNT = re.compile(rf"({_SYMBOL.pattern})[.:]?\s*$", re.IGNORECASE)
_MAX_SYMBOL_DISTANCE = 10

_NUMBER = re.compile(
    r"""
    (?<!\d)
    (?:
        (?P<integer>
            [1-9]\d{0,2} (?P<group>[\s'’.,]) \d{3} (?:(?P=group)\d{3}){0,4} (?!\d)  # 1 299
          | [1-9]\d? (?:,\d{2}){1,4} ,\d{3} (?!\d)                                  # 1,29,999
          | \d{1,15} (?!\d)
        )
        (?: (?:[.,] | [.,€]\s(?=\d\d(?!\d|[.,]\d)) | €(?=\d\d\b)) (?P<fraction>\d+) )?
      | (?<![^\W\d]) \. (?P<bare_fraction>\d\d) (?![\d.,])                          # $.75
    )
    """,
    re.VERBOSE,
)
_NOT_AN_AMOUNT_SUFFIX = re.compile(r"\s?%|[.,]\d")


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
        if not _NOT_AN_AMOUNT_SUFFIX.match(text, number.end()):
            previous_end = matches[-1].end if matches else 0
            matches.append(_attach_symbol(number, previous_end))
    return matches


def parse_amount(text: str) -> Decimal | None:
    """Return the first amount with a currency symbol in `text`, or else the first number.

    A separator before exactly three digits groups thousands: `1.226 €` is 1226.
    """
    matches = find_amounts(text)
    match = max(matches, key=lambda candidate: candidate.symbol is not None, default=None)
    return match.amount if match else None


def parse_currency(text: str, local_currency: str | None = None) -> str | None:
    """Return the ISO 4217 code that `text` names, or None.

    `local_currency` decides between the currencies of a shared symbol such as `$` or `kr`.
    """
    if (code := text.strip().upper()) in _CURRENCY_CODES:
        return code
    symbols = [symbol.lower() for symbol in _SYMBOL.findall(text)]
    for symbol in symbols:
        if symbol.upper() in _CURRENCY_CODES:
            return symbol.upper()
    currencies = _CURRENCIES_BY_SYMBOL.get(symbols[0], "").split() if symbols else []
    return local_currency if local_currency in currencies else next(iter(currencies), None)


def _attach_symbol(number: re.Match[str], previous_end: int) -> PriceMatch:
    text, amount = number.string, _convert_to_decimal(number)
    start, end = number.span()
    if "€" in number[0]:
        return PriceMatch(amount, "€", start, end)
    search_start = max(previous_end, start - _MAX_SYMBOL_DISTANCE)
    if before := _SYMBOL_BEFORE_AMOUNT.search(text, search_start, start):
        return PriceMatch(amount, before[1], before.start(), end)
    if after := _SYMBOL_AFTER_AMOUNT.match(text, end):
        return PriceMatch(amount, after[1], start, after.end())
    return PriceMatch(amount, None, start, end)


def _convert_to_decimal(number: re.Match[str]) -> Decimal:
    integer = re.sub(r"\D", "", number["integer"] or "0")
    fraction = number["fraction"] or number["bare_fraction"]
    return Decimal(f"{integer}.{fraction}" if fraction else integer)
