"""Builds the small pages that the extraction tests read."""

import json

from wishfall.capture.extraction import extract_product

PAGE_URL = "https://shop.example/products/blue-mug"


def build_page(body="", *, head="", title="Blue mug", language="en"):
    return (
        f'<!doctype html><html lang="{language}"><head><title>{title} | Shop</title>{head}</head>'
        f"<body><main><h1>{title}</h1>{body}</main></body></html>"
    )


def extract_page(body="", *, url=PAGE_URL, **page_options):
    return extract_product(build_page(body, **page_options), url)


def build_json_ld(document):
    return f'<script type="application/ld+json">{json.dumps(document)}</script>'


def build_offer(price, **properties):
    return {"@type": "Offer", "price": price, "priceCurrency": "PLN", **properties}


def build_product_json_ld(offers, **properties):
    return build_json_ld({"@type": "Product", "name": "Blue mug", "offers": offers, **properties})


def build_meta(properties):
    return "".join(
        f'<meta property="{name}" content="{content}">' for name, content in properties.items()
    )


def build_card(content):
    return (
        '<div><a href="/products/red-plate"><img src="/plate.jpg"></a>'
        f'<a href="/products/red-plate">Red plate</a>{content}</div>'
    )
