from decimal import Decimal

import pytest

from tests.capture.extraction_pages import (
    PAGE_URL,
    build_json_ld,
    build_meta,
    build_offer,
    build_product_json_ld,
    extract_page,
)
from wishfall.capture.extraction import ExtractedProduct


def build_microdata(content, name="Blue mug"):
    return (
        f'<div itemscope itemtype="https://schema.org/Product"><b itemprop="name">{name}</b>'
        f'<p itemprop="offers" itemscope itemtype="https://schema.org/Offer">{content}</p></div>'
    )


def test_json_ld_gives_the_whole_product():
    strikethrough = {"priceType": "https://schema.org/StrikethroughPrice", "price": 59}
    offer = build_offer("49.90", availability="InStock", priceSpecification=strikethrough)
    head = build_product_json_ld(offer, image={"url": "/mug.jpg"})

    assert extract_page(head=head + build_meta({"og:site_name": "Shop"})) == ExtractedProduct(
        title="Blue mug",
        image_url="https://shop.example/mug.jpg",
        price=Decimal("49.90"),
        currency="PLN",
        in_stock=True,
        prior_price=Decimal(59),
        site_name="Shop",
    )


@pytest.mark.parametrize(
    "offers",
    [
        build_offer(1299),
        build_offer("1 299,00 zł"),
        build_offer("1298.999"),
        build_offer(1299, addOn=build_offer(99)),
        [build_offer(999, validForMemberTier={"name": "Gold"}), build_offer(1299)],
        [build_offer(999, itemCondition="https://schema.org/UsedCondition"), build_offer(1299)],
        [build_offer(999, availability="OutOfStock"), build_offer(1299, availability="InStock")],
        {"@type": "AggregateOffer", "lowPrice": 1299, "highPrice": 1500},
        {"@type": "AggregateOffer", "offers": [build_offer(1299)]},
        {
            "priceSpecification": [
                {"price": 1500, "priceType": "https://schema.org/ListPrice"},
                {"price": 13, "referenceQuantity": {"value": 1}},
                {"price": 1056, "valueAddedTaxIncluded": False},
                {"price": 1299},
            ]
        },
    ],
)
def test_the_unconditional_offer_gives_the_price(offers):
    assert extract_page(head=build_product_json_ld(offers)).price == Decimal(1299)


@pytest.mark.parametrize("price", [0, "0.00", -5, "", None, True, "on request", 10**12, 1e300])
def test_an_implausible_markup_price_is_no_price(price):
    assert extract_page(head=build_product_json_ld(build_offer(price))).price is None


def test_scripts_that_share_an_id_are_merged():
    fragments = [
        {"@id": "/mug", "@type": "http://schema.org/Product", "offers": build_offer(49)},
        {"@id": "/mug", "offers": {"availability": "https://schema.org/OutOfStock"}},
    ]

    product = extract_page(head="".join(map(build_json_ld, fragments)))

    assert (product.price, product.in_stock) == (Decimal(49), False)


def test_graph_references_are_resolved():
    graph = [
        {"@type": "Product", "name": "Blue mug", "offers": {"@id": "#o"}, "image": {"@id": "#i"}},
        build_offer(49, **{"@id": "#o"}),
        {"@id": "#i", "@type": "ImageObject", "contentUrl": "/mug.jpg"},
    ]

    product = extract_page(head=build_json_ld({"@graph": graph}))

    assert (product.price, product.image_url) == (Decimal(49), "https://shop.example/mug.jpg")


@pytest.mark.parametrize(
    "source",
    [
        '//<![CDATA[\n{"@type": "Product", "offers": {"price": 49}}\n//]]>',
        '{"@type": "Product", "description": "two\nlines", "offers": {"price": 49}};',
        '{"@type": "Product", "offers": {"price": 49,},}',
        '{"@type": "Product", "description": "a 5" mug", "offers": {"price": 49}}',
    ],
)
def test_common_json_ld_syntax_errors_are_tolerated(source):
    assert extract_page(f'<script type="application/ld+json">{source}</script>').price == 49


def test_the_main_product_is_chosen_among_several():
    recommendation = build_product_json_ld(build_offer(15), name="Red plate")

    assert extract_page(head=recommendation + build_product_json_ld(build_offer(49))).price == 49


@pytest.mark.parametrize(
    "markup",
    [
        build_product_json_ld(build_offer(15), name="Red plate", url="/products/red-plate"),
        build_product_json_ld(None, isSimilarTo={"@type": "Product", "offers": build_offer(15)}),
        build_json_ld(
            {
                "@type": "ItemList",
                "itemListElement": [{"@type": "Product", "offers": build_offer(15)}],
            }
        ),
    ],
)
def test_a_recommended_product_never_gives_the_price(markup):
    assert extract_page(head=markup).price is None


def test_json_ld_and_microdata_agree_despite_trailing_zeros():
    microdata = build_microdata('<meta itemprop="price" content="2879.20">')

    product = extract_page(microdata, head=build_product_json_ld(build_offer(2879.2)))

    assert str(product.price) == "2879.20"


def test_microdata_skips_a_crossed_out_price():
    prices = '<s itemprop="price" content="899">899</s><b itemprop="price">719<sup>20</sup></b>'

    assert extract_page(build_microdata(prices)).price == Decimal("719.20")


def test_microdata_of_another_product_is_ignored():
    recommendation = build_microdata('<meta itemprop="price" content="15">', name="Red plate")
    main_product = build_microdata('<meta itemprop="price" content="49">')

    assert extract_page(recommendation + main_product).price == 49


def test_a_single_price_property_needs_no_scope():
    assert extract_page('<meta itemprop="price" content="49.90">').price == Decimal("49.90")


def test_open_graph_sale_price_outranks_the_listed_price():
    properties = {
        "product:price:amount": "729.00",
        "product:sale_price:amount": "649.00",
        "product:price:currency": "UAH",
        "product:availability": "out of stock",
    }

    product = extract_page(head=build_meta(properties))

    assert (product.price, product.prior_price) == (649, 729)
    assert (product.currency, product.in_stock) == ("UAH", False)


VARIANT_OFFERS = [
    build_offer("319.50", sku="MUG-A", url="?variant=1", availability="InStock"),
    build_offer("429.50", sku="MUG-B", url="?variant=2", availability="OutOfStock"),
]


@pytest.mark.parametrize("selector", ["?variant=2", "?sku=mug-b", "#variationId=MUG-B"])
def test_the_url_selects_the_variant_although_the_page_shows_the_default(selector):
    product = extract_page(
        '<p class="price">319,50 zł</p><p>Najniższa cena z 30 dni: 350 zł</p>',
        head=build_product_json_ld(VARIANT_OFFERS),
        url=PAGE_URL + selector,
    )

    assert (product.price, product.in_stock, product.lowest30) == (Decimal("429.50"), False, None)


def test_the_shown_variant_is_used_when_the_url_selects_none():
    product = extract_page("<p>429,50 zł</p>", head=build_product_json_ld(VARIANT_OFFERS))

    assert product.price == Decimal("429.50")


def test_an_offer_for_another_variant_is_not_used():
    head = build_product_json_ld(VARIANT_OFFERS[0])

    assert extract_page(head=head, url=f"{PAGE_URL}?variant=2").price is None


def test_a_product_group_gives_the_selected_variant_its_name_and_photo():
    variants = [
        {
            "name": f"Blue mug, {size}",
            "image": f"/{size}.jpg",
            "offers": build_offer(price, url=f"?size={size}"),
        }
        for size, price in (("small", 39), ("large", 59))
    ]
    group = {"@type": "ProductGroup", "name": "Blue mug", "hasVariant": variants}

    product = extract_page(head=build_json_ld(group), url=f"{PAGE_URL}?size=large")

    assert (product.title, product.price) == ("Blue mug, large", 59)
    assert product.image_url == "https://shop.example/large.jpg"


def test_json_ld_that_was_escaped_as_html_is_read():
    head = build_product_json_ld(build_offer(49))
    opening_tag, _, source = head.partition(">")

    assert extract_page(head=f"{opening_tag}>" + source.replace('"', "&quot;")).price == 49


def test_the_offer_in_the_currency_of_the_store_country_is_preferred():
    head = build_product_json_ld([build_offer(45, priceCurrency="EUR"), build_offer(199)])

    product = extract_page(head=head, url="https://shop.pl/mug")

    assert (product.price, product.currency) == (199, "PLN")
