import json
from io import BytesIO

from PIL import Image


def build_product_page(
    title="Desk lamp",
    price="100.00",
    currency="PLN",
    in_stock=True,
    image_url=None,
    prior_price=None,
):
    availability = "InStock" if in_stock else "OutOfStock"
    offer = {
        "@type": "Offer",
        "price": price,
        "priceCurrency": currency,
        "availability": f"https://schema.org/{availability}",
    }
    if prior_price is not None:
        offer["priceSpecification"] = {
            "@type": "UnitPriceSpecification",
            "priceType": "https://schema.org/StrikethroughPrice",
            "price": prior_price,
            "priceCurrency": currency,
        }
    product = {"@type": "Product", "name": title, "image": image_url, "offers": offer}
    return f'<html><script type="application/ld+json">{json.dumps(product)}</script></html>'


def build_image(width=800, height=600, image_format="JPEG"):
    output = BytesIO()
    Image.new("RGB", (width, height), "orange").save(output, image_format)
    return output.getvalue()
