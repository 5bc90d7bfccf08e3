"""The building blocks that the feed and the picks share."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, true
from sqlmodel import and_, col, func, select
from sqlmodel.sql.expression import Select as RowSelect

from wishfall.clock import get_now
from wishfall.deals.models import Deal
from wishfall.deals.schemas import DealCard, Discount
from wishfall.items.models import Item
from wishfall.media.schemas import build_photo
from wishfall.stores.models import Store
from wishfall.stores.service import select_visible_store_ids

NEWEST_FIRST = (col(Deal.deal_date).desc(), col(Deal.id).desc())

# A deal, the name of its store, and the user's item with the same URL.
CardRow = tuple[Deal, str, UUID | None]


def select_newest_deal_ids(
    user_id: UUID | BindParameter[UUID],
    limit_per_store: int | BindParameter[int],
    *conditions: ColumnElement[bool],
) -> Select[tuple[UUID]]:
    """Select the newest running deals of each store that the user sees, newest first.

    The lateral join reads `limit_per_store` index entries for each store, whatever the table size.
    """
    stores = select_visible_store_ids(user_id).subquery()
    # Evaluated at each execution, because the feed builds its statement once.
    now: BindParameter[datetime] = bindparam(None, callable_=get_now)
    deals = (
        select(col(Deal.id), col(Deal.deal_date))
        .where(Deal.store_id == stores.c.store_id, Deal.expires_at > now, *conditions)
        .order_by(*NEWEST_FIRST)
        .limit(limit_per_store)
        .correlate(stores)
        .lateral()
    )
    return (
        select(deals.c.id)
        .select_from(stores.join(deals, true()))
        .order_by(deals.c.deal_date.desc(), deals.c.id.desc())
    )


def select_card_rows(user_id: UUID | BindParameter[UUID]) -> RowSelect[tuple[Deal, str, UUID]]:
    item_url = func.coalesce(Deal.resolved_url, Deal.url)
    return (
        select(Deal, Store.name, Item.id)
        .join(Store, col(Store.id) == Deal.store_id)
        .outerjoin(Item, and_(Item.url == item_url, Item.user_id == user_id))
    )


def build_card(row: CardRow, public_url: str) -> DealCard:
    deal, store_name, saved_item_id = row
    return DealCard(
        id=deal.id,
        store_id=deal.store_id,
        store_name=store_name,
        url=deal.url,
        title=deal.title,
        photo=build_photo(public_url, deal.get_photo()),
        price=deal.price,
        old_price=deal.old_price,
        currency=deal.currency,
        discount=_build_discount(deal),
        saved_item_id=saved_item_id,
    )


def _build_discount(deal: Deal) -> Discount | None:
    percent = deal.discount_percent
    if percent is None or deal.lowest30 is None:
        return None
    return Discount(percent=percent, lowest30=deal.lowest30, lowest_source=deal.lowest_source)
