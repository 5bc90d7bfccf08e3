"""Route dependencies of the console."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Cookie, Depends, Form, HTTPException

from wishfall.accounts.models import User
from wishfall.context import ContextDep, SessionDep
from wishfall.errors import ForbiddenError
from wishfall.moderation.authentication import COOKIE_NAME, find_moderator, is_csrf_token_valid

SIGN_IN_PATH = "/admin/sign-in"

ConsoleCookie = Annotated[str, Cookie(alias=COOKIE_NAME)]


async def get_current_moderator(
    session: SessionDep, context: ContextDep, cookie: ConsoleCookie = ""
) -> User:
    moderator = await find_moderator(session, context.settings, cookie)
    if moderator is None:
        raise HTTPException(HTTPStatus.SEE_OTHER, headers={"Location": SIGN_IN_PATH})
    return moderator


CurrentModerator = Annotated[User, Depends(get_current_moderator)]


async def verify_moderator_form(
    moderator: CurrentModerator,
    context: ContextDep,
    cookie: ConsoleCookie = "",
    csrf_token: Annotated[str, Form()] = "",
) -> User:
    if not is_csrf_token_valid(context.settings, cookie, csrf_token):
        raise ForbiddenError("csrf_token does not match the session. Reload the console.")
    return moderator


SubmittingModerator = Annotated[User, Depends(verify_moderator_form)]
