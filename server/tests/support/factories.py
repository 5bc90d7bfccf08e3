"""Insert and commit rows directly. Keyword arguments override any column."""

from uuid import uuid4

from wishfall.accounts.models import User
from wishfall.accounts.passwords import hasher
from wishfall.items.models import Item
from wishfall.stores.service import get_or_create_store

PASSWORD = "correct horse battery"
PASSWORD_HASH = hasher.hash(PASSWORD)


async def insert_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def insert_user(session, **columns):
    defaults = {"email": f"{uuid4().hex}@example.com", "password_hash": PASSWORD_HASH}
    return await insert_row(session, User(**defaults | columns))


async def insert_item(session, user, **columns):
    columns = {"url": f"https://shop.example/p/{uuid4().hex}", "title": "Desk lamp"} | columns
    store = await get_or_create_store(session, columns["url"])
    return await insert_row(session, Item(user_id=user.id, store_id=store.id, **columns))


async def insert_items(session, user, item_count, **columns):
    return [
        await insert_item(session, user, **{"title": f"Gift {index}"} | columns)
        for index in range(item_count)
    ]
