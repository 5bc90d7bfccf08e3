from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from wishfall.tables import Table, create_enum_type


class Country(StrEnum):
    PL = "PL"
    UA = "UA"
    OTHER = "other"


class CatalogFormat(StrEnum):
    SHOPIFY = "shopify"
    WOOCOMMERCE = "woocommerce"
    SHOPER = "shoper"
    GOOGLE = "google"
    CENEO = "ceneo"
    YML = "yml"


class Store(Table, table=True):
    __tablename__ = "stores"
    # Every saved domain has a row, and few of them have a catalog.
    __table_args__ = (Index(None, "import_due_at", postgresql_where=text("catalog_readable")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    domain: str = Field(unique=True)
    country: Country = Field(default=Country.OTHER, sa_type=create_enum_type(Country))
    price_readable: bool = True
    catalog_readable: bool = False
    publishes_lowest30: bool = False

    catalog_format: CatalogFormat | None = Field(
        default=None, sa_type=create_enum_type(CatalogFormat)
    )
    catalog_url: str | None = None
    catalog_currency: str | None = Field(default=None, max_length=3)
    catalog_read_on: date | None = None
    # A worker that claims the store moves this past its timeout, which makes it a lease.
    import_due_at: datetime | None = None
    import_error: str | None = None


class StoreFollow(Table, table=True):
    __tablename__ = "store_follows"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id", ondelete="CASCADE", primary_key=True)
    followed: bool = False
    hidden: bool = False
