import json
from decimal import Decimal
from pathlib import Path
from string import Formatter

import pytest

import wishfall
from wishfall.localization import BABEL_LOCALES, Locale, format_price, negotiate_locale

MESSAGE_DIRECTORIES = sorted(Path(wishfall.__file__).parent.glob("*/messages"))

parametrize_catalogs = pytest.mark.parametrize(
    "directory", MESSAGE_DIRECTORIES, ids=lambda directory: directory.parent.name
)
parametrize_locales = pytest.mark.parametrize("locale", Locale)


def load_messages(directory, locale):
    return json.loads((directory / f"{locale}.json").read_bytes())


def collect_placeholders(message):
    templates = message.values() if isinstance(message, dict) else [message]
    return {name for template in templates for _, name, _, _ in Formatter().parse(template) if name}


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("uk-UA", "uk"),
        ("de-AT", "de"),
        ("fr, pl;q=0.8", "pl"),
        ("en;q=0.5, DE ; Q=0.9", "de"),
        ("pl, de", "pl"),
        ("pl;q=0", "en"),
        ("pl;q=high", "en"),
        ("fr", "en"),
        (None, "en"),
    ],
)
def test_negotiate_locale(header, expected):
    assert negotiate_locale(header) == expected


@pytest.mark.parametrize(
    ("amount", "currency", "locale", "expected"),
    [
        ("419.00", "PLN", Locale.EN, "419 zł"),
        ("2100.00", "UAH", Locale.UK, "2 100 ₴"),
        ("1226.50", "EUR", Locale.DE, "1.226,50 €"),
        ("1226.50", "EUR", Locale.EN, "€1,226.50"),
        ("12.00", None, Locale.PL, "12"),
    ],
)
def test_format_price(amount, currency, locale, expected):
    assert format_price(Decimal(amount), currency, locale) == expected.replace(" ", "\xa0")


@parametrize_catalogs
@parametrize_locales
def test_catalog_has_the_keys_and_placeholders_of_english(directory, locale):
    english, translated = (
        {key: collect_placeholders(message) for key, message in messages.items()}
        for messages in (load_messages(directory, Locale.EN), load_messages(directory, locale))
    )

    assert translated == english


@parametrize_catalogs
@parametrize_locales
def test_plural_messages_have_every_category_of_the_language(directory, locale):
    categories = {BABEL_LOCALES[locale].plural_form(count) for count in range(200)}

    incomplete_keys = [
        key
        for key, message in load_messages(directory, locale).items()
        if isinstance(message, dict) and not categories <= message.keys()
    ]

    assert incomplete_keys == []
