"""The console's session cookie and CSRF tokens.

The sign-in page sets an anonymous cookie, so that its form has a CSRF token too. Signing in
replaces the cookie with one that an `AuthSession` refers to.
"""

import hmac
from datetime import timedelta

from fastapi import Response
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.errors import InvalidCredentialsError
from wishfall.accounts.models import AuthSession, User
from wishfall.accounts.service import verify_credentials
from wishfall.clock import get_now
from wishfall.config import Settings
from wishfall.tokens import generate_token, sign_token

COOKIE_NAME = "wishfall_console"
SESSION_LIFETIME = timedelta(hours=8)


def _hash_cookie(settings: Settings, cookie: str) -> str:
    """Keyed, unlike the hash of a refresh token, so that neither can stand in for the other."""
    return sign_token(settings.secret_key, "console_session", cookie)


def build_csrf_token(settings: Settings, cookie: str) -> str:
    return sign_token(settings.secret_key, "console_csrf", cookie)


def is_csrf_token_valid(settings: Settings, cookie: str, csrf_token: str) -> bool:
    expected_token = build_csrf_token(settings, cookie)
    return cookie != "" and hmac.compare_digest(csrf_token.encode(), expected_token.encode())


def set_console_cookie(response: Response, settings: Settings, cookie: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        cookie,
        path="/admin",
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        # "strict" would drop the session when a moderator follows the link in a mail.
        samesite="lax",
    )


async def start_console_session(
    session: AsyncSession, settings: Settings, email: str, password: str
) -> str:
    """Return the new cookie. A password reset ends this session like any other `AuthSession`."""
    user = await verify_credentials(session, email, password)
    if not user.is_moderator:
        raise InvalidCredentialsError("The account is not a moderator.")
    cookie = generate_token()
    session.add(
        AuthSession(
            user_id=user.id,
            refresh_token_hash=_hash_cookie(settings, cookie),
            expires_at=get_now() + SESSION_LIFETIME,
        )
    )
    return cookie


async def end_console_session(session: AsyncSession, settings: Settings, cookie: str) -> None:
    cookie_hash = _hash_cookie(settings, cookie)
    await session.exec(
        delete(AuthSession).where(col(AuthSession.refresh_token_hash) == cookie_hash)
    )


async def find_moderator(session: AsyncSession, settings: Settings, cookie: str) -> User | None:
    result = await session.exec(
        select(User)
        .join(AuthSession)
        .where(AuthSession.refresh_token_hash == _hash_cookie(settings, cookie))
        .where(AuthSession.expires_at > get_now(), col(User.is_moderator))
    )
    return result.one_or_none()
