from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import User
from wishfall.errors import UnauthorizedError


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Reload the user's row and lock it until the transaction ends.

    `FOR NO KEY UPDATE` does not block other transactions' inserts that reference the user.
    """
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UnauthorizedError("The account was deleted.")
    return user
