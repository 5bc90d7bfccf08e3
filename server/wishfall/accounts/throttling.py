from datetime import timedelta

from wishfall.context import ContextDep, SessionDep
from wishfall.rate_limits.service import ClientAddress, RateLimit, enforce_rate_limit


async def limit_attempts_per_address(
    session: SessionDep, context: ContextDep, address: ClientAddress
) -> None:
    """Route dependency for every unauthenticated route that hashes a password or sends mail."""
    max_attempts = context.settings.auth_attempts_per_address
    limit = RateLimit("auth_attempts_per_address", max_attempts, timedelta(minutes=15))
    await enforce_rate_limit(session, limit, address)
