import pytest

from tests.support.pages import build_image, build_product_page

PRODUCT_URL = "https://shop.example/lamp"
IMAGE_URL = "https://cdn.example/lamp.jpg"


@pytest.fixture
def product_url(store_server):
    """A readable product page: "Desk lamp" at 100.00 PLN, with an 800x600 photo."""
    store_server.add_response(PRODUCT_URL, html=build_product_page(image_url=IMAGE_URL))
    store_server.add_response(IMAGE_URL, content=build_image())
    return PRODUCT_URL


@pytest.fixture
def image_url():
    return IMAGE_URL
