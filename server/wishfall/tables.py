"""The base class and column definitions that the tables share."""

from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import Enum
from sqlalchemy.orm import load_only
from sqlalchemy.orm.interfaces import ORMOption
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Table(SQLModel):
    """Base class of every table; importing it applies the constraint naming convention."""


PriceColumn = Annotated[Decimal, Field(max_digits=12, decimal_places=2)]
OptionalPriceColumn = Annotated[Decimal | None, Field(max_digits=12, decimal_places=2)]


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store an enum's values as text, so that a new member needs no migration.

    The return type is `Any` because SQLModel annotates `sa_type` as a class but accepts instances.
    """
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def load_only_fields(model: type[Table], *field_names: str) -> ORMOption:
    """Load the primary key and `field_names`; reading another field then raises an error.

    Takes names because SQLModel's annotations do not satisfy those of `load_only`.
    """
    return load_only(*(getattr(model, name) for name in field_names), raiseload=True)
