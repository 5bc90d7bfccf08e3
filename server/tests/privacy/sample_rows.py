"""Fills every table from its metadata, so that a new table is covered without a new factory."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Enum

from tests.support.pages import build_image
from wishfall.clock import get_now, get_today
from wishfall.metadata import load_metadata

VALUE_FACTORIES = {
    UUID: uuid4,
    bool: lambda: False,
    int: lambda: 1,
    Decimal: lambda: Decimal(1),
    date: get_today,
    datetime: get_now,
    dict: dict,
}


def is_owned_by_user(table):
    return table.name == "users" or any(
        is_owned_by_user(key.column.table) for key in table.foreign_keys
    )


def build_value(column):
    column_type = getattr(column.type, "impl_instance", column.type)
    if isinstance(column_type, Enum):
        return column_type.enums[0]
    if column_type.python_type is str:
        return uuid4().hex[: column_type.length]
    return VALUE_FACTORIES[column_type.python_type]()


async def insert_sample_row(context, connection, table, rows_by_table):
    """Insert one row into `table`, after any row that it refers to and `rows_by_table` lacks."""
    values = {
        column.name: build_value(column)
        for column in table.columns
        if not column.nullable and column is not table.autoincrement_column
    }
    for key in table.foreign_keys:
        parent = key.column.table
        if parent.name not in rows_by_table:
            await insert_sample_row(context, connection, parent, rows_by_table)
        values[key.parent.name] = getattr(rows_by_table[parent.name], key.column.name)
    if "photo_name" in table.columns and is_owned_by_user(table):
        values["photo_name"] = (await context.photo_storage.save_photo(build_image())).name
    result = await connection.execute(table.insert().values(values).returning(table))
    rows_by_table[table.name] = result.one()


async def fill_user_tables(context, user):
    rows_by_table = {"users": user}
    async with context.engine.begin() as connection:
        for table in filter(is_owned_by_user, load_metadata().sorted_tables):
            if table.name not in rows_by_table:
                await insert_sample_row(context, connection, table, rows_by_table)


async def read_tables(context):
    """Return every table's rows as text, by table."""
    async with context.engine.connect() as connection:
        return {
            table: sorted(map(str, await connection.execute(table.select())))
            for table in load_metadata().sorted_tables
        }
