"""Account creation, credential checks and the account summary."""

from datetime import timedelta

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.errors import EmailTakenError, InvalidCredentialsError
from wishfall.accounts.models import User
from wishfall.accounts.passwords import hash_password, verify_password
from wishfall.accounts.plans import get_current_plan, get_item_limit
from wishfall.accounts.schemas import Account, AccountCreation
from wishfall.clock import get_now
from wishfall.collections.models import Collection
from wishfall.items.models import Item, ItemStatus
from wishfall.rate_limits.service import RateLimit, enforce_rate_limit, reset_rate_limit

PASSWORD_ATTEMPT_LIMIT = RateLimit("password_attempts", 10, timedelta(minutes=15))


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    result = await session.exec(select(User).where(User.email == email.strip().lower()))
    return result.one_or_none()


async def create_user(session: AsyncSession, creation: AccountCreation) -> User:
    password_hash = await hash_password(creation.password)
    user = User(email=creation.email, password_hash=password_hash, locale=creation.locale)
    session.add(user)
    try:
        await session.flush()
    except IntegrityError:
        raise EmailTakenError("An account with this email already exists.") from None
    return user


async def verify_credentials(session: AsyncSession, email: str, password: str) -> User:
    """Return the user, or raise `InvalidCredentialsError` or `RateLimitedError`.

    Commits `session`, so that no connection is held while the password is hashed.
    """
    email = email.strip().lower()
    user = await find_user_by_email(session, email)
    await enforce_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, email)
    if user is None:
        # Takes as long as a verification, so that the response time reveals nothing.
        await hash_password(password)
    if user is None or not await verify_password(password, user.password_hash):
        raise InvalidCredentialsError("The email or password is incorrect.")
    await reset_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, email)
    return user


async def summarize_account(session: AsyncSession, user: User) -> Account:
    result = await session.exec(
        select(
            func.count(),
            func.count().filter(col(Item.status) == ItemStatus.BOUGHT),
            select(func.count()).where(Collection.user_id == user.id).scalar_subquery(),
        ).where(Item.user_id == user.id)
    )
    item_count, bought_count, collection_count = result.one()
    now = get_now()
    item_limit = get_item_limit(user, now)
    return Account(
        id=user.id,
        email=user.email,
        locale=user.locale,
        plan=get_current_plan(user, now),
        pro_expires_at=user.pro_expires_at,
        item_count=item_count,
        item_limit=item_limit,
        can_add_item=item_limit is None or item_count < item_limit,
        bought_count=bought_count,
        collection_count=collection_count,
        notify_drop=user.notify_drop,
        notify_discount=user.notify_discount,
        notify_restock=user.notify_restock,
        stats_opt_in=user.stats_opt_in,
    )
