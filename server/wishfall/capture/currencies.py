"""Maps the currency symbols that stores print to ISO 4217 codes."""

import re

from babel.numbers import list_currencies

# A symbol that several countries share maps to each of its currencies, the most common first.
_CURRENCIES_BY_SYMBOL = {
    "€": "EUR",
    "euro": "EUR",
    "£": "GBP EGP",
    "$": "USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU BRL DOP JMD",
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
    "rur": "RUB",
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
_ISO_CODES = frozenset(list_currencies())
# Most ISO codes are also words or brands (`ALL`, `TOP`, `AMD`), so running text recognizes few.
_CODES_IN_TEXT = (
    "USD EUR GBP PLN UAH CHF CZK HUF RON BGN SEK NOK DKK RUB BYN KZT MDL RSD CAD AUD NZD SGD HKD "
    "JPY CNY KRW INR BRL MXN ARS ZAR AED SAR ILS"
)


def _build_symbol_pattern() -> str:
    symbols = [*_CURRENCIES_BY_SYMBOL, *_CODES_IN_TEXT.split()]
    words = sorted((symbol for symbol in symbols if len(symbol) > 1), key=len, reverse=True)
    signs = "".join(symbol for symbol in symbols if len(symbol) == 1)
    alternatives = "|".join(map(re.escape, words))
    # The lookahead rejects most positions before the long alternation is tried.
    initials = re.escape("".join(sorted({symbol[0] for symbol in symbols})))
    return rf"(?=[{initials}])(?:(?<![^\W\d])(?:{alternatives})(?![^\W\d])|[{re.escape(signs)}])"


CURRENCY_SYMBOL = re.compile(_build_symbol_pattern(), re.IGNORECASE)


def get_currencies(symbol: str) -> list[str]:
    """Return the codes that a symbol or ISO code can denote, the most common first."""
    if codes := _CURRENCIES_BY_SYMBOL.get(symbol.lower()):
        return codes.split()
    return [symbol.upper()] if symbol.upper() in _ISO_CODES else []
