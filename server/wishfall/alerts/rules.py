"""Which alerts a new observation raises."""

from dataclasses import dataclass
from decimal import Decimal

from wishfall.alerts.models import AlertKind
from wishfall.tracking.observations import PriceObservation

MIN_DROP_RATIO = Decimal("0.01")
MIN_DROP_AMOUNT = Decimal(1)


@dataclass(frozen=True)
class ObservedState:
    """What earlier checks established. `price` is never a price that the user typed."""

    price: Decimal | None
    currency: str | None
    in_stock: bool | None = None
    discount_confirmed: bool = False


@dataclass(frozen=True)
class DetectedAlert:
    kind: AlertKind
    old_price: Decimal | None
    new_price: Decimal
    currency: str
    reached_target_price: Decimal | None = None


def is_drop(old_price: Decimal, new_price: Decimal) -> bool:
    difference = old_price - new_price
    return difference > 0 and difference >= min(MIN_DROP_AMOUNT, old_price * MIN_DROP_RATIO)


def detect_alerts(
    previous: ObservedState, observation: PriceObservation, target_price: Decimal | None = None
) -> list[DetectedAlert]:
    price, currency = observation.price, observation.currency
    if price is None or currency is None or not observation.is_comparable_with(previous.currency):
        return []

    alerts = []
    if previous.price is not None and is_drop(previous.price, price):
        reaches_target = target_price is not None and price <= target_price < previous.price
        reached_target_price = target_price if reaches_target else None
        alerts.append(
            DetectedAlert(AlertKind.DROP, previous.price, price, currency, reached_target_price)
        )
    if observation.discount_confirmed and not previous.discount_confirmed:
        alerts.append(DetectedAlert(AlertKind.DISCOUNT, observation.prior_price, price, currency))
    if previous.in_stock is False and observation.in_stock is True:
        alerts.append(DetectedAlert(AlertKind.RESTOCK, None, price, currency))
    return alerts
