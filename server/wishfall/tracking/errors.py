from wishfall.errors import ConflictError


class StoreNotTrackableError(ConflictError):
    code = "store_not_trackable"


class PriceUnavailableError(ConflictError):
    code = "price_unavailable"


class CurrencyMismatchError(ConflictError):
    code = "currency_mismatch"
