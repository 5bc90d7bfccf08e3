"""The operator's list of stores: its file format, and writing it to the database."""

import tomllib
from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from typing import Annotated, Self

from pydantic import AfterValidator, ConfigDict, Field, ValidationError, model_validator
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.capture.urls import get_store_domain, normalize_url
from wishfall.clock import get_now
from wishfall.schemas import CurrencyCode, RequestModel
from wishfall.stores.models import CatalogFormat, Country, Store
from wishfall.stores.service import get_or_create_store

DEFAULT_STORE_LIST_PATH = Path(__file__).parent / "data" / "stores.toml"

_FORMATS_THAT_NEED_CURRENCY = (CatalogFormat.SHOPIFY, CatalogFormat.SHOPER)


class StoreListError(Exception):
    pass


class StoreEntry(RequestModel):
    model_config = ConfigDict(extra="forbid")

    name: str = Field(min_length=1)
    domain: Annotated[str, AfterValidator(get_store_domain)]
    country: Country
    price_readable: bool = True
    catalog_format: CatalogFormat | None = None
    catalog_url: Annotated[str, AfterValidator(normalize_url)] | None = None
    currency: CurrencyCode | None = None
    # None keeps the value that `stores inspect` found.
    publishes_lowest30: bool | None = None

    @model_validator(mode="after")
    def check_catalog_fields(self) -> Self:
        if (self.catalog_format is None) != (self.catalog_url is None):
            raise ValueError("catalogFormat and catalogUrl must be given together")
        if self.catalog_format in _FORMATS_THAT_NEED_CURRENCY and self.currency is None:
            raise ValueError(f"catalogFormat {self.catalog_format} requires currency")
        return self


def read_store_list(path: Path) -> list[StoreEntry]:
    """Raises `StoreListError` with the position and cause of the first problem."""
    try:
        tables = tomllib.loads(path.read_text(encoding="utf-8-sig")).get("stores")
    except (OSError, ValueError) as error:
        raise StoreListError(f"{path}: {error}") from error
    if not isinstance(tables, list) or not tables:
        raise StoreListError(f"{path}: no [[stores]] table")
    entries = [
        _parse_entry(table, f"{path}: store {number}") for number, table in enumerate(tables, 1)
    ]
    ((domain, entry_count),) = Counter(entry.domain for entry in entries).most_common(1)
    if entry_count > 1:
        raise StoreListError(f"{path}: domain {domain} is listed {entry_count} times")
    return entries


async def load_store_list(session: AsyncSession, entries: Sequence[StoreEntry]) -> None:
    """Make `entries` the complete list: the catalog of any other store is no longer read."""
    listed_domains = [entry.domain for entry in entries]
    await session.exec(
        update(Store)
        .where(col(Store.catalog_readable), col(Store.domain).not_in(listed_domains))
        .values(catalog_readable=False)
    )
    for entry in entries:
        _apply_entry(await get_or_create_store(session, entry.domain), entry)


def _parse_entry(table: object, position: str) -> StoreEntry:
    try:
        return StoreEntry.model_validate(table)
    except ValidationError as error:
        problem = error.errors()[0]
        parts = [position, *map(str, problem["loc"]), problem["msg"]]
        raise StoreListError(": ".join(parts)) from error


def _apply_entry(store: Store, entry: StoreEntry) -> None:
    if store.catalog_url != entry.catalog_url or store.catalog_format != entry.catalog_format:
        store.catalog_read_on = None
        store.import_due_at = get_now()
    store.name = entry.name
    store.country = entry.country
    store.price_readable = entry.price_readable
    store.catalog_readable = entry.catalog_url is not None
    store.catalog_format = entry.catalog_format
    store.catalog_url = entry.catalog_url
    store.catalog_currency = entry.currency
    if entry.publishes_lowest30 is not None:
        store.publishes_lowest30 = entry.publishes_lowest30
