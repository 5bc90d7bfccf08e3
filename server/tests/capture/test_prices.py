from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given
from hypothesis import strategies as st

from wishfall.capture.prices import parse_amount, parse_currency


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("1.226 €", "1226"),
        ("€1,106.18", "1106.18"),
        ("12,34", "12.34"),
        ("1 299,99", "1299.99"),
        ("1\u202f299,99\xa0₴", "1299.99"),
        ("1,299.99", "1299.99"),
        ("1.299,99", "1299.99"),
        ("CHF 1'049.50", "1049.50"),
        ("₹1,29,999", "129999"),
        ("1.899,- €", "1899"),
        ("0,500", "0.5"),
        ("$.75", "0.75"),
        ("35€ 99", "35.99"),
        ("130, 38 zł", "130.38"),
        ("3 for 14,85 EUR", "14.85"),
        ("size 42 $35", "35"),
        ("-20% 79 zł", "79"),
        ("od 26 do 50 zł", "26"),
        ("Free", "0"),
    ],
)
def test_parse_amount_reads_the_amount(text, expected_amount):
    assert parse_amount(text) == Decimal(expected_amount)


@pytest.mark.parametrize("text", ["", "Ask for a price", "40% off", "15.08.2027", "9" * 40])
def test_parse_amount_returns_none_without_an_amount(text):
    assert parse_amount(text) is None


@pytest.mark.parametrize(
    ("text", "expected_currency"),
    [
        ("29,99 €", "EUR"),
        ("129zł", "PLN"),
        ("540 грн.", "UAH"),
        (" pln ", "PLN"),
        ("$35", "USD"),
        ("$35 CAD", "CAD"),
        ("R$ 139,99", "BRL"),
        ("29,99", None),
        ("AMD 7600, top model", None),
        ("Europe", None),
    ],
)
def test_parse_currency_never_defaults(text, expected_currency):
    assert parse_currency(text) == expected_currency


@given(
    amount=st.decimals(min_value="0.01", max_value="999999999.99", places=2),
    currency=st.sampled_from(["PLN", "UAH", "EUR", "USD", "GBP"]),
    locale=st.sampled_from(["en", "uk", "pl", "de"]),
)
def test_a_formatted_price_parses_back(amount, currency, locale):
    text = format_currency(amount, currency, locale=locale)

    assert (parse_amount(text), parse_currency(text)) == (amount, currency)
