"""Resolves the user of a request from its access token."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import AuthSession, User
from wishfall.accounts.sessions import decode_auth_session_id
from wishfall.config import Settings
from wishfall.context import ContextDep, SessionDep
from wishfall.errors import UnauthorizedError

_USER_QUERY = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))


async def authenticate_access_token(
    session: AsyncSession, settings: Settings, access_token: str
) -> User:
    """Reads the auth session too, so that sign-out and account deletion take effect at once."""
    auth_session_id = decode_auth_session_id(settings, access_token)
    result = await session.exec(_USER_QUERY, params={"auth_session_id": auth_session_id})
    user = result.one_or_none()
    if user is None:
        raise UnauthorizedError("The access token's session was revoked.")
    return user


async def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    session: SessionDep,
    context: ContextDep,
) -> User:
    return await authenticate_access_token(session, context.settings, credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
