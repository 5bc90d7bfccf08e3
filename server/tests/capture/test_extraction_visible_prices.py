from decimal import Decimal

import pytest

from tests.capture.extraction_pages import (
    build_card,
    build_offer,
    build_product_json_ld,
    extract_page,
)
from wishfall.capture.extraction import extract_product

PRICE = '<p class="price">649,00 zł</p>'


@pytest.mark.parametrize(
    ("text", "language", "expected_price"),
    [("1.226 €", "de", "1226"), ("€1,106.18", "en", "1106.18")],
)
def test_separators_do_not_depend_on_the_host(text, language, expected_price):
    product = extract_page(f"<p>{text}</p>", language=language, url="https://shop.de/mug")

    assert (product.price, product.currency) == (Decimal(expected_price), "EUR")


@pytest.mark.parametrize(
    "content",
    [
        "68<sup>50</sup> zł",
        "68<sup>,50</sup>&nbsp;zł",
        "<span>68</span> <span>50</span> <span>zł</span>",
        "<span>68</span><span>,</span><span>50 zł</span>",
        '<b>68</b><div><span class="PriceDecimal">50<i>zł</i></span></div>',
    ],
)
def test_a_fraction_in_its_own_element_is_joined(content):
    assert extract_page(f"<div>{content}</div>").price == Decimal("68.50")


@pytest.mark.parametrize(
    "content",
    [
        "<p>Free shipping over $50</p><p>$35</p>",
        "<p>Free shipping over <b>$50</b></p><p>$35</p>",
        "<span>Free shipping</span><span>$35</span>",
        "<p>Delivery in 2 days</p><p>$35</p>",
        "<ul><li>41</li><li>42</li></ul><span>35 zł</span>",
        "<p><span>4</span><span>$35</span></p>",
        "<p><del>59 zł</del> <ins>35 zł</ins></p>",
        '<p><span class="oldPrice">59</span><span class="newPrice">35 zł</span></p>',
        '<p><span class="x1">59 zł</span><span class="x2">35 zł</span></p>',
        "<p>Was $59, now $35</p>",
        '<span class="badge">Save 20%</span><span>$35</span>',
        "<span>Pre-order</span><span>$35</span>",
        "<p>Cena z rabatem: 35 zł</p><p>Cena regularna: 59 zł</p>",
        '<label><input type="checkbox">Gift wrap <span class="price">$9</span></label><p>$35</p>',
        "<p>35 € inkl. 19% MwSt., zzgl. Versandkosten. Lieferzeit 2-3 Werktage in Deutschland</p>",
        '<p class="price"><del>59 lei</del><span>Prețul inițial: 59 lei.</span><b>35 lei</b></p>',
        "<p>3,50 zł x 10 rat</p><p>35 zł</p>",
        "<p>70 zł/kg</p><p>35 zł</p>",
        "<p>28,46 zł netto 35 zł brutto</p>",
        "<p>Cena netto: 28,46 zł</p><p>Cena brutto: 35 zł</p>",
        "<p>30 zł <span>z kodem LATO</span></p><p>Cena bez kodu 35 zł</p>",
        "<p>35 zł</p><p>10 lub więcej 30 zł</p>",
        "<p>UVP 59 €</p><p>35 €</p>",
        "<p>Oszczędzasz 24 zł</p><p>-24 zł</p><p>+5 zł</p><p>35 zł/szt.</p>",
        "<p>від 5 ₴/міс</p><p>35 ₴</p>",
        '<p hidden>10 zł</p><p style="display: none">20 zł</p><p class="d-none">30 zł</p>35 zł',
        '<p class="hidden md:block">35 zł</p>',
        '<div class="related-products"><p class="price">15 zł</p></div><p>35 zł</p>',
        build_card('<p class="price">15 zł</p>') + "<p>35 zł</p>",
    ],
)
def test_other_amounts_are_not_taken_for_the_price(content):
    assert extract_page(content).price == 35


def test_a_banner_above_the_heading_is_not_the_price():
    html = "<div>Free shipping over $50</div><h1>Blue mug</h1><span>$35</span>"

    assert extract_product(html, "https://shop.example/mug").price == 35


def test_a_net_price_is_used_when_no_other_is_shown():
    product = extract_page('<p class="price">35,00 € zzgl. MwSt.</p>')

    assert (product.price, product.currency) == (35, "EUR")


def test_a_price_just_above_the_heading_is_found():
    html = '<div><p class="price">35 zł</p><h1>Blue mug</h1></div>'

    assert extract_product(html, "https://shop.example/mug").price == 35


@pytest.mark.parametrize(
    "recommendation",
    [
        build_card('<p class="price">15 zł</p><button>Do koszyka</button>'),
        '<h2>Podobne produkty</h2><p>Talerz</p><p class="price">15 zł</p>',
        '<ul><li><a href="/a">Plate</a> 15 zł</li><li><a href="/b">Bowl</a> 19 zł</li></ul>',
    ],
)
def test_an_unavailable_product_does_not_take_a_recommended_price(recommendation):
    product = extract_page(f"<p>Produkt niedostępny</p>{recommendation}")

    assert (product.price, product.in_stock) == (None, False)


@pytest.mark.parametrize(
    ("markup_price", "content"),
    [
        (729, f"<s>729,00 zł</s>{PRICE}"),
        (599, f"{PRICE}<p>599,00 zł z kodem LATO</p>"),
        (527.64, PRICE),
        (64900, PRICE),
    ],
    ids=["list price", "coupon price", "net price", "minor units"],
)
def test_the_shown_price_corrects_wrong_markup(markup_price, content):
    head = build_product_json_ld(build_offer(markup_price))

    assert extract_page(content, head=head).price == 649


def test_an_unrelated_shown_amount_does_not_correct_markup():
    assert extract_page("<p>15 zł</p>", head=build_product_json_ld(build_offer(649))).price == 649


@pytest.mark.parametrize(
    ("content", "url", "expected_currency"),
    [
        ("<p>29,99 €</p>", "https://shop.pl/mug", "EUR"),
        ('<p class="price">29,99</p>', "https://shop.pl/mug", None),
        ("<p>$29.99</p>", "https://shop.ca/mug", "CAD"),
        ("<p>$29.99 AUD</p>", "https://shop.com/mug", "AUD"),
        ("<p>29,99 kr</p>", "https://shop.dk/mug", "DKK"),
    ],
)
def test_the_currency_comes_from_the_symbol(content, url, expected_currency):
    product = extract_page(content, url=url)

    assert (product.price, product.currency) == (Decimal("29.99"), expected_currency)


def test_the_shown_symbol_corrects_a_default_currency_in_markup():
    head = build_product_json_ld(build_offer(649, priceCurrency="USD"))

    assert extract_page(PRICE, head=head).currency == "PLN"


@pytest.mark.parametrize(
    ("content", "expected_prior_price"),
    [
        ("<del>729 zł</del>", 729),
        ('<span class="text-sm line-through">729 zł</span>', 729),
        ("<p>Cena regularna: 729 zł</p>", 729),
        ("<b>brutto</b><b>/</b><b>1</b><b>para</b><p>Cena regularna: <del>729 zł</del></p>", 729),
        ('<span data-qaid="old_price">729 zł</span>', 729),
        ("<p><span>729 zł</span><span>-11%</span></p>", 729),
        ("<p><span>729 zł</span><span>-30%</span></p>", None),
        ("<p>Cena regularna: 649 zł</p>", None),
        ("<p>Cena sugerowana: <s>729 zł</s></p>", None),
    ],
)
def test_a_prior_price_is_never_the_30_day_low(content, expected_prior_price):
    product = extract_page(PRICE + content)

    assert (product.price, product.prior_price) == (649, expected_prior_price)
    assert product.lowest30 is None


@pytest.mark.parametrize(
    "statement",
    [
        "Najniższa cena z 30 dni przed obniżką: 669,00 zł",
        "Najniższa cena z <b>30 dni</b> przed obniżką <del>669,00 zł</del>",
        "Najniższa cena produktu w okresie 30 dni przed wprowadzeniem obniżki: <b>669 zł</b>",
        "Najniższa cena: 669 zł",
        "Najniższa cena z ostatnich 30 dni: 669,00",
        "Najniższa cena z ostatnich 30 dni: 669,-",
        "669,00 zł - najniższa cena z 30 dni przed obniżką",
        "30-Tage-Bestpreis: 669 zł",
        "Bester Preis der letzten 30 Tage: 669 zł",
        "Letzter niedrigster Preis: 669 zł",
        "Lowest price in the last 30 days: 669 zł",
        '<span class="omnibus_price__value">669 zł</span>',
        "Najniższa cena z ostatnich 30 dni: 649 zł</p><p>Najniższa cena przed obniżką: 669 zł",
    ],
)
def test_the_stated_30_day_low_is_read(statement):
    product = extract_page(f"{PRICE}<p>{statement}</p>")

    assert (product.price, product.lowest30) == (649, 669)


@pytest.mark.parametrize(
    "content",
    [
        "<p>Najniższa cena od premiery: 599 zł</p>",
        "<p>Najniższa cena z 14 dni: 599 zł</p>",
        "<p>Gwarancja: najniższa cena</p>",
        "<div hidden><p>Najniższa cena z 30 dni przed obniżką: 599 zł</p></div>",
        '<p class="omnibus_price --hidden">Najniższa cena z 30 dni: 599 zł</p>',
        build_card("<p>Najniższa cena z 30 dni przed obniżką: 599 zł</p>"),
    ],
)
def test_other_lowest_price_statements_are_ignored(content):
    product = extract_page(PRICE + content)

    assert (product.price, product.lowest30) == (649, None)


def test_a_lowest_price_badge_does_not_claim_the_price():
    product = extract_page(f"<span>Lowest price in 30 days</span>{PRICE}")

    assert (product.price, product.lowest30) == (649, None)


def test_the_prior_price_can_follow_the_30_day_low():
    product = extract_page(
        f"{PRICE}<p>Najniższa cena z 30 dni przed obniżką: <s>669 zł</s></p><del>729 zł</del>"
    )

    assert (product.prior_price, product.lowest30) == (729, 669)
