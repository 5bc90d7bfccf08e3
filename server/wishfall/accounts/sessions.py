"""Issues, rotates and revokes the tokens of signed-in devices."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.errors import SessionExpiredError
from wishfall.accounts.models import AuthSession
from wishfall.accounts.schemas import SessionTokens
from wishfall.clock import get_now
from wishfall.config import Settings
from wishfall.errors import UnauthorizedError
from wishfall.tokens import generate_token, hash_token, sign_token

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"
JWT_AUDIENCE = "wishfall-api"


def encode_access_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "aud": JWT_AUDIENCE,
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def decode_auth_session_id(settings: Settings, access_token: str) -> UUID:
    secret_key = settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(access_token, secret_key, [JWT_ALGORITHM], audience=JWT_AUDIENCE)
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The access token is invalid or expired.") from None
    return UUID(claims["sid"])


def derive_next_refresh_token(settings: Settings, refresh_token: str) -> str:
    """Derive the successor, so that retrying a refresh whose response was lost repeats it."""
    return sign_token(settings.secret_key, "refresh", refresh_token)


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    """A refresh token stays valid until its successor is used."""
    token_hash = hash_token(refresh_token)
    return or_(
        col(AuthSession.refresh_token_hash) == token_hash,
        col(AuthSession.previous_refresh_token_hash) == token_hash,
    )


def start_auth_session(session: AsyncSession, settings: Settings, user_id: UUID) -> SessionTokens:
    refresh_token = generate_token()
    auth_session = AuthSession(
        user_id=user_id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=get_now() + REFRESH_TOKEN_LIFETIME,
    )
    session.add(auth_session)
    access_token = encode_access_token(settings, auth_session)
    return SessionTokens(access_token=access_token, refresh_token=refresh_token)


async def rotate_refresh_token(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> SessionTokens:
    now = get_now()
    result = await session.exec(
        select(AuthSession)
        .where(match_refresh_token(refresh_token), AuthSession.expires_at > now)
        .with_for_update()
    )
    auth_session = result.one_or_none()
    if auth_session is None:
        raise SessionExpiredError("refreshToken is unknown, expired or revoked.")
    next_token = derive_next_refresh_token(settings, refresh_token)
    auth_session.previous_refresh_token_hash = hash_token(refresh_token)
    auth_session.refresh_token_hash = hash_token(next_token)
    auth_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    access_token = encode_access_token(settings, auth_session)
    return SessionTokens(access_token=access_token, refresh_token=next_token)


async def revoke_auth_session(session: AsyncSession, refresh_token: str) -> None:
    await session.exec(delete(AuthSession).where(match_refresh_token(refresh_token)))


async def revoke_all_auth_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.user_id) == user_id))
