"""Languages, translated messages and price formats for pages, mail and pushes."""

import json
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache
from pathlib import Path

import babel
from babel.numbers import format_decimal, get_currency_symbol


class Locale(StrEnum):
    EN = "en"
    UK = "uk"
    PL = "pl"
    DE = "de"


BABEL_LOCALES = {locale: babel.Locale(locale.value) for locale in Locale}

# Babel ships no narrow symbols, and writes these currencies as codes outside their countries.
NARROW_SYMBOLS = {"PLN": "zł", "UAH": "₴", "EUR": "€", "USD": "$", "GBP": "£", "CZK": "Kč"}
ENGLISH_PREFIX_SYMBOLS = {"€", "$", "£"}


def parse_quality(parameters: str) -> float:
    name, _, value = parameters.partition("=")
    try:
        return float(value) if name.strip().lower() == "q" else 1.0
    except ValueError:
        return 0.0


def negotiate_locale(accept_language: str | None) -> Locale:
    """Return the supported language with the highest q-value, or English."""
    best_locale, best_quality = Locale.EN, 0.0
    for language_range in (accept_language or "").split(","):
        tag, _, parameters = language_range.partition(";")
        language = tag.strip().lower().partition("-")[0]
        quality = parse_quality(parameters)
        if language in BABEL_LOCALES and quality > best_quality:
            best_locale, best_quality = Locale(language), quality
    return best_locale


@lru_cache(maxsize=4096)
def format_price(amount: Decimal, currency: str | None, locale: Locale) -> str:
    """Format with the narrow symbol and without `.00`, as the app does: `419 zł`, `€12.50`."""
    pattern = "#,##0" if amount == amount.to_integral_value() else "#,##0.00"
    number = format_decimal(amount, pattern, BABEL_LOCALES[locale])
    if currency is None:
        return number
    symbol = NARROW_SYMBOLS.get(currency) or get_currency_symbol(currency, BABEL_LOCALES[locale])
    if locale is Locale.EN and symbol in ENGLISH_PREFIX_SYMBOLS:
        return f"{symbol}{number}"
    return f"{number}\N{NO-BREAK SPACE}{symbol}"


class MessageCatalog:
    """The messages in `directory/<locale>.json`.

    Each file maps a key to a `str.format` template, or to an object of templates by CLDR plural
    category (`one`, `few`, `many`, `other`) that the `count` value selects from.
    """

    def __init__(self, directory: Path) -> None:
        self._messages: dict[Locale, dict[str, str | dict[str, str]]] = {
            locale: json.loads((directory / f"{locale}.json").read_bytes()) for locale in Locale
        }

    def translate(self, locale: Locale, key: str, count: int = 0, **values: object) -> str:
        message = self._messages[locale][key]
        if isinstance(message, dict):
            message = message[BABEL_LOCALES[locale].plural_form(count)]
        return message.format(count=count, **values)
