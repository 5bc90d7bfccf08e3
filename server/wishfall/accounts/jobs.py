from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel import col, delete

from wishfall.accounts.models import AuthSession, PasswordReset
from wishfall.clock import get_now
from wishfall.context import AppContext


async def delete_expired_tokens(context: AppContext) -> None:
    now = get_now()
    async with context.create_session() as session:
        await session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= now))
        await session.exec(delete(PasswordReset).where(col(PasswordReset.expires_at) <= now))
        await session.commit()


def register_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(delete_expired_tokens, "interval", hours=1, args=[context])
