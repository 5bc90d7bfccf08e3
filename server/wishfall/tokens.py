"""Random bearer tokens, which the database holds only as hashes."""

import hashlib
import secrets


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """A token has too much entropy to guess, so it needs neither a salt nor a slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()
