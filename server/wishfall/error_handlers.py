"""Serializes every failure in the API's error format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from wishfall.errors import ApiError, ConflictError, InvalidRequestError, ServiceUnavailableError
from wishfall.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_PROBLEMS = 5
# `HTTPStatus(413).name` differs between Python versions.
CODES_BY_STATUS = {413: "request_too_large"}


class ErrorResponse(ApiModel):
    code: str
    message: str


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(
        ErrorResponse(code=code, message=message).model_dump(), status_code, headers
    )


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.message, error.headers)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = CODES_BY_STATUS.get(error.status_code, HTTPStatus(error.status_code).name.lower())
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    problems = [
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
        for problem in error.errors()[:MAX_REPORTED_PROBLEMS]
    ]
    return await handle_api_error(request, InvalidRequestError("; ".join(problems)))


async def handle_database_outage(request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
    logger.error("Database unavailable: %s", error)
    return await handle_api_error(request, ServiceUnavailableError("The database is unavailable."))


async def handle_concurrent_deletion(request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
    """Another request deleted a row, such as the account, that this one updates or refers to."""
    if isinstance(error, exc.IntegrityError) and not isinstance(error.orig, ForeignKeyViolation):
        raise error
    return await handle_api_error(request, ConflictError("A record was deleted concurrently."))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(500, "internal_error", "The server failed to handle the request.")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(exc.OperationalError)(handle_database_outage)
    app.exception_handler(exc.TimeoutError)(handle_database_outage)
    app.exception_handler(exc.IntegrityError)(handle_concurrent_deletion)
    app.exception_handler(StaleDataError)(handle_concurrent_deletion)
    app.exception_handler(Exception)(handle_unexpected_error)
