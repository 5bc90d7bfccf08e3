from wishfall.errors import ConflictError, NotFoundError


class AlreadyReservedError(ConflictError):
    code = "already_reserved"


class ReservationsPausedError(ConflictError):
    code = "reservations_paused"


class NotPublishedError(ConflictError):
    code = "not_published"


class ReservationNotFoundError(NotFoundError):
    code = "reservation_not_found"
