from wishfall.errors import ApiError, InvalidRequestError, ServiceUnavailableError


class ItemLimitReachedError(ApiError):
    status_code = 402
    code = "item_limit_reached"


class CurrencyRequiredError(InvalidRequestError):
    code = "currency_required"


class CurrencyLockedError(InvalidRequestError):
    code = "currency_locked"


class InvalidPhotoError(InvalidRequestError):
    code = "invalid_photo"


class PhotoStorageUnavailableError(ServiceUnavailableError):
    code = "photo_storage_unavailable"
