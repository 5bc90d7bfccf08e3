from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from wishfall.tables import Table, create_enum_type


class AppStore(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class StoreEnvironment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class BillingPeriod(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"
    # Final: Google can keep reporting a purchase token as active after a newer one replaces it.
    REPLACED = "replaced"


PERIOD_BY_PRODUCT_ID = {
    "com.wishfall.pro.monthly": BillingPeriod.MONTHLY,
    "com.wishfall.pro.yearly": BillingPeriod.YEARLY,
}


class Subscription(Table, table=True):
    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_identifier"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    store: AppStore = Field(sa_type=create_enum_type(AppStore))
    # Apple's original transaction identifier, or Google's purchase token.
    store_identifier: str
    environment: StoreEnvironment = Field(sa_type=create_enum_type(StoreEnvironment))
    product_id: str
    period: BillingPeriod = Field(sa_type=create_enum_type(BillingPeriod))
    status: SubscriptionStatus = Field(sa_type=create_enum_type(SubscriptionStatus))
    expires_at: datetime
    next_refresh_at: datetime | None = Field(default=None, index=True)
