"""The range and precision of a stored price."""

from decimal import ROUND_HALF_UP, Decimal

MIN_PRICE = Decimal("0.01")
MAX_PRICE = Decimal("9999999999.99")


def round_price(amount: Decimal | None) -> Decimal | None:
    """Round to two decimal places, as the database does. An amount out of range gives None."""
    if amount is None or not MIN_PRICE <= amount <= MAX_PRICE:
        return None
    return amount.quantize(MIN_PRICE, ROUND_HALF_UP)
