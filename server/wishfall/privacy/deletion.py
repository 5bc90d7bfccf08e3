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
from wishfall.media.deletion import delete_photo_owners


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
    # The locks make a concurrent save or upload finish first, so that its photo is listed too.
    # Their order, user then items then events, is that of every other transaction.
    await lock_user(session, user.id)
    item_photo_names = await session.exec(
        select(Item.photo_name)
        .where(Item.user_id == user.id)
        .order_by(col(Item.id))
        .with_for_update(key_share=True)
    )
    await announce_account_deletion(session, user.id)
    preview_photo_names = await delete_photo_owners(
        session, Preview, col(Preview.user_id) == user.id
    )
    # Every other row, sessions and events included, follows through ON DELETE CASCADE.
    await session.exec(delete(User).where(col(User.id) == user.id))
    return [*filter(None, item_photo_names), *preview_photo_names]
