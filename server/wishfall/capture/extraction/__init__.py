"""Reads a product's title, photo, price and stock from the HTML of its page."""

from wishfall.capture.extraction.extractor import extract_product
from wishfall.capture.extraction.models import ExtractedProduct

__all__ = ["ExtractedProduct", "extract_product"]
