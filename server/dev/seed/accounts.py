from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import DEMO_EMAIL, DEMO_PASSWORD, EMPTY_EMAIL, FULL_EMAIL, MODERATOR_EMAIL
from wishfall.accounts.models import User
from wishfall.accounts.schemas import AccountCreation
from wishfall.accounts.service import create_user
from wishfall.context import AppContext

SEEDED_EMAILS = (DEMO_EMAIL, EMPTY_EMAIL, FULL_EMAIL, MODERATOR_EMAIL)


async def get_seeded_user(session: AsyncSession, email: str) -> User:
    return (await session.exec(select(User).where(User.email == email))).one()


async def is_seeded(context: AppContext) -> bool:
    async with context.create_session() as session:
        return (await session.exec(select(User.id).limit(1))).first() is not None


async def seed_accounts(context: AppContext) -> None:
    async with context.create_session() as session:
        for email in SEEDED_EMAILS:
            user = await create_user(session, AccountCreation(email=email, password=DEMO_PASSWORD))
            user.is_moderator = email == MODERATOR_EMAIL
        await session.commit()


async def delete_seeded_accounts(context: AppContext) -> None:
    async with context.create_session() as session:
        await session.exec(delete(User).where(col(User.email).in_(SEEDED_EMAILS)))
        await session.commit()
