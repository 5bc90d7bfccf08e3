from wishfall.errors import ConflictError, ServiceUnavailableError, UnauthorizedError


class EmailTakenError(ConflictError):
    code = "email_taken"


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class SessionExpiredError(UnauthorizedError):
    code = "session_expired"


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
