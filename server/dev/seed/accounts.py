from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import DEMO_EMAIL, DEMO_PASSWORD, EMPTY_EMAIL, FULL_EMAIL, MODERATOR_EMAIL
from wishfall.accounts.models import User
from wishfall.accounts.schemas import AccountCreation
from wishfall.accounts.service import create_user
from wishfall.context import AppContext


async def get_seeded_user(session: AsyncSession, email: str) -> User:
    return (await session.exec(select(User).where(User.email == email))).one()


async def is_seeded(context: AppContext) -> bool:
    async with context.create_session() as session:
        return (await session.exec(select(User.id).limit(1))).first() is not None


async def seed_accounts(context: AppContext) -> None:
    async with context.create_session() as session:
        for email in (DEMO_EMAIL, EMPTY_EMAIL, FULL_EMAIL, MODERATOR_EMAIL):
            user = await create_user(session, AccountCreation(email=email, password=DEMO_PASSWORD))
            user.is_moderator = email == MODERATOR_EMAIL
        await session.commit()
