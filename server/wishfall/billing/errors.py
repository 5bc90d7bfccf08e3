from wishfall.errors import ConflictError, InvalidRequestError, ServiceUnavailableError


class PurchaseRefusedError(InvalidRequestError):
    code = "purchase_refused"


class PurchaseOwnedByAnotherAccountError(ConflictError):
    code = "purchase_owned_by_another_account"


class AppStoreUnavailableError(ServiceUnavailableError):
    code = "app_store_unavailable"


class BillingNotConfiguredError(ServiceUnavailableError):
    code = "billing_not_configured"
