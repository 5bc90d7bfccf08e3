import re
from urllib.parse import urljoin

from lxml import etree

from wishfall.capture.extraction.models import ExtractedProduct
from wishfall.capture.prices import parse_amount, parse_currency

_JSON_LD_VALUE = r'"{}"\s*:\s*"?([^",}}]+)'


def extract_product(html: str, url: str) -> ExtractedProduct:
    root = etree.fromstring(html.encode("utf-8", "replace"), etree.HTMLParser(encoding="utf-8"))
    if root is None:
        return ExtractedProduct()
    meta = {
        tag.get("property") or tag.get("itemprop"): tag.get("content") for tag in root.iter("meta")
    }
    json_ld = "".join(root.xpath("//script[@type='application/ld+json']/text()"))

    def read_value(meta_name: str, key: str) -> str:
        match = re.search(_JSON_LD_VALUE.format(key), json_ld)
        return match[1] if match else meta.get(meta_name) or meta.get(key) or ""

    title = meta.get("og:title") or root.xpath("normalize-space(//h1)")
    availability = read_value("product:availability", "availability")
    return ExtractedProduct(
        title=title[:300] or None,
        image_url=urljoin(url, meta["og:image"]) if meta.get("og:image") else None,
        price=parse_amount(read_value("product:price:amount", "price")),
        currency=parse_currency(read_value("product:price:currency", "priceCurrency")),
        in_stock="InStock" in availability if availability else None,
        site_name=meta.get("og:site_name"),
    )
