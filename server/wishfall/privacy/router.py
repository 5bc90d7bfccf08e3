from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Response

from wishfall.accounts.authentication import CurrentUser
from wishfall.context import ContextDep, SessionDep
from wishfall.privacy.deletion import confirm_password, delete_user
from wishfall.privacy.export import build_export
from wishfall.privacy.schemas import AccountDeletion, AccountExport
from wishfall.rate_limits.service import RateLimit, enforce_rate_limit

router = APIRouter(tags=["privacy"])

EXPORT_LIMIT = RateLimit("account_exports", 20, timedelta(hours=1))


@router.get("/account/export")
async def export_account(
    user: CurrentUser, session: SessionDep, context: ContextDep, response: Response
) -> AccountExport:
    await enforce_rate_limit(session, EXPORT_LIMIT, user.id)
    response.headers["Cache-Control"] = "no-store"
    return await build_export(session, user, context.settings.public_url)


@router.post("/account/deletion", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    body: AccountDeletion, user: CurrentUser, session: SessionDep, context: ContextDep
) -> None:
    await confirm_password(session, user, body.password)
    photo_names = await delete_user(session, user)
    await session.commit()
    await context.photo_storage.delete_photos(photo_names)
