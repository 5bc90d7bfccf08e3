"""Random bearer tokens, which the database holds only as hashes."""

import hashlib
import hmac
import secrets

from pydantic import SecretStr


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """A token has too much entropy to guess, so it needs neither a salt nor a slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()


def sign_token(secret_key: SecretStr, purpose: str, token: str) -> str:
    """`purpose` keeps a signature made for one use from being valid for another."""
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{token}".encode(), "sha256").hex()
