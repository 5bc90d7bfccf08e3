"""The export lists its fields explicitly, so that a new column never leaks into it."""

import datetime as dt
from uuid import UUID

from pydantic import Field

from wishfall.accounts.models import Plan
from wishfall.accounts.schemas import Password
from wishfall.alerts.models import AlertKind
from wishfall.billing.models import AppStore, BillingPeriod, SubscriptionStatus
from wishfall.events.models import EventState, Occasion
from wishfall.items.models import ItemStatus
from wishfall.localization import Locale
from wishfall.schemas import ApiModel, Money, RequestModel


class AccountDeletion(RequestModel):
    password: Password


class ExportedAccount(ApiModel):
    id: UUID
    email: str
    locale: Locale
    plan: Plan
    pro_expires_at: dt.datetime | None
    notify_drop: bool
    notify_discount: bool
    notify_restock: bool
    stats_opt_in: bool
    created_at: dt.datetime


class ExportedPricePoint(ApiModel):
    price: Money | None
    currency: str | None
    in_stock: bool | None
    checked_at: dt.datetime


class ExportedItem(ApiModel):
    """`priceHistory` holds the first observation and each later one that differs."""

    id: UUID
    url: str
    title: str
    status: ItemStatus
    currency: str | None
    saved_price: Money | None
    current_price: Money | None
    target_price: Money | None
    in_stock: bool | None
    price_tracked: bool
    bought_at: dt.datetime | None
    created_at: dt.datetime
    photo_url: str | None = None
    price_history: list[ExportedPricePoint] = Field(default_factory=list)


class ExportedCollection(ApiModel):
    name: str
    item_ids: list[UUID]


class ExportedEvent(ApiModel):
    title: str
    occasion: Occasion
    date: dt.date | None
    note: str
    surprise: bool
    state: EventState
    created_at: dt.datetime
    gift_item_ids: list[UUID] = Field(default_factory=list)


class ExportedAlert(ApiModel):
    item_id: UUID
    kind: AlertKind
    old_price: Money | None
    new_price: Money
    currency: str
    created_at: dt.datetime
    read_at: dt.datetime | None


class ExportedStoreChoice(ApiModel):
    name: str
    domain: str
    followed: bool
    hidden: bool


class ExportedSubscription(ApiModel):
    store: AppStore
    period: BillingPeriod
    status: SubscriptionStatus
    expires_at: dt.datetime


class AccountExport(ApiModel):
    exported_at: dt.datetime
    account: ExportedAccount
    items: list[ExportedItem]
    collections: list[ExportedCollection]
    events: list[ExportedEvent]
    alerts: list[ExportedAlert]
    stores: list[ExportedStoreChoice]
    subscriptions: list[ExportedSubscription]
