from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.errors import InvalidCredentialsError
from wishfall.accounts.locks import lock_user
from wishfall.accounts.models import User
from wishfall.accounts.service import verify_credentials
from wishfall.capture.models import Preview
from wishfall.errors import ForbiddenError
from wishfall.events.live import announce_account_deletion
from wishfall.items.models import Item


class WrongPasswordError(ForbiddenError):
    """Not a 401, which the app would take for an expired session."""

    code = "wrong_password"


async def confirm_password(session: AsyncSession, user: User, password: str) -> None:
    try:
        await verify_credentials(session, user.email, password)
    except InvalidCredentialsError:
        raise WrongPasswordError("The password is incorrect.") from None


async def delete_user(session: AsyncSession, user: User) -> list[str]:
    """Delete every row of `user`, and return the names of the photos to delete after the commit."""
    # The lock makes a concurrent save finish first, so that its photo is listed too.
    await lock_user(session, user.id)
    photo_names = [
        *await session.exec(select(Item.photo_name).where(Item.user_id == user.id)),
        *await session.exec(select(Preview.photo_name).where(Preview.user_id == user.id)),
    ]
    await announce_account_deletion(session, user.id)
    # Every other row, sessions and events included, follows through ON DELETE CASCADE.
    await session.exec(delete(User).where(col(User.id) == user.id))
    return [name for name in photo_names if name]
