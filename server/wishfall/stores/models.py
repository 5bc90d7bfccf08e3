from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from wishfall.tables import Table, create_enum_type


class Country(StrEnum):
    PL = "PL"
    UA = "UA"
    OTHER = "other"


class Store(Table, table=True):
    __tablename__ = "stores"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    domain: str = Field(unique=True)
    country: Country = Field(default=Country.OTHER, sa_type=create_enum_type(Country))
    price_readable: bool = True
    catalog_readable: bool = False
    publishes_lowest30: bool = False


class StoreFollow(Table, table=True):
    __tablename__ = "store_follows"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id", ondelete="CASCADE", primary_key=True)
    followed: bool = False
    hidden: bool = False
