from uuid import UUID, uuid4

from sqlmodel import Field

from wishfall.tables import Table

MAX_NAME_LENGTH = 60


class Collection(Table, table=True):
    __tablename__ = "collections"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str = Field(max_length=MAX_NAME_LENGTH)
    position: int


class CollectionItem(Table, table=True):
    __tablename__ = "collection_items"

    collection_id: UUID = Field(foreign_key="collections.id", ondelete="CASCADE", primary_key=True)
    item_id: UUID = Field(foreign_key="items.id", ondelete="CASCADE", primary_key=True, index=True)
