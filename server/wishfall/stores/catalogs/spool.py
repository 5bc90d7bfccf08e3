"""Holds a catalog on disk between reading it and writing it to the database."""

import os
import pickle
from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal
from itertools import islice
from typing import IO

from wishfall.stores.catalogs.product import CatalogProduct


class ProductSpool:
    """One product per URL in a private temporary file; only the URLs stay in memory."""

    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._offsets_by_url: dict[str, int] = {}

    def __len__(self) -> int:
        return len(self._offsets_by_url)

    def add(self, product: CatalogProduct) -> None:
        """Store `product`. Of several rows with one URL, the cheapest in stock is kept."""
        if (offset := self._offsets_by_url.get(product.url)) is not None:
            product = _merge_variants(self._read_product(offset), product)
            self._file.seek(0, os.SEEK_END)
        self._offsets_by_url[product.url] = self._file.tell()
        pickle.dump(product, self._file)

    def read_batches(self, batch_size: int) -> Iterator[list[CatalogProduct]]:
        offsets = iter(self._offsets_by_url.values())
        while batch := [self._read_product(offset) for offset in islice(offsets, batch_size)]:
            yield batch

    def _read_product(self, offset: int) -> CatalogProduct:
        self._file.seek(offset)
        product: CatalogProduct = pickle.load(self._file)
        return product


def _merge_variants(first: CatalogProduct, second: CatalogProduct) -> CatalogProduct:
    has_price_range = first.has_price_range or second.has_price_range or first.price != second.price
    return replace(min(first, second, key=_get_variant_sort_key), has_price_range=has_price_range)


def _get_variant_sort_key(product: CatalogProduct) -> tuple[bool, Decimal]:
    return not product.in_stock, product.price
