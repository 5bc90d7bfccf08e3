from wishfall.errors import ConflictError, NotFoundError


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


class EventEndedError(ConflictError):
    code = "event_ended"


class GiftLimitReachedError(ConflictError):
    code = "gift_limit_reached"


class GiftOrderOutdatedError(ConflictError):
    code = "gift_order_outdated"


class GiftNotFoundError(NotFoundError):
    code = "gift_not_found"
