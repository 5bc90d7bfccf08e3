from http import HTTPStatus

from fastapi import APIRouter, Depends

from wishfall.accounts import password_reset, reset_page, service, sessions
from wishfall.accounts.authentication import CurrentUser
from wishfall.accounts.schemas import (
    Account,
    AccountCreation,
    AccountUpdate,
    Credentials,
    PasswordResetRequest,
    RefreshTokenBody,
    SessionTokens,
)
from wishfall.accounts.throttling import limit_attempts_per_address
from wishfall.context import ContextDep, SessionDep

router = APIRouter(tags=["accounts"])
router.include_router(reset_page.router)

ADDRESS_LIMIT = Depends(limit_attempts_per_address)


@router.post("/auth/account", status_code=HTTPStatus.CREATED, dependencies=[ADDRESS_LIMIT])
async def create_account(
    body: AccountCreation, session: SessionDep, context: ContextDep
) -> SessionTokens:
    user = await service.create_user(session, body)
    tokens = sessions.start_auth_session(session, context.settings, user.id)
    await session.commit()
    return tokens


@router.post("/auth/session", dependencies=[ADDRESS_LIMIT])
async def create_session(
    body: Credentials, session: SessionDep, context: ContextDep
) -> SessionTokens:
    user = await service.verify_credentials(session, body.email, body.password)
    tokens = sessions.start_auth_session(session, context.settings, user.id)
    await session.commit()
    return tokens


@router.post("/auth/refresh")
async def refresh_session(
    body: RefreshTokenBody, session: SessionDep, context: ContextDep
) -> SessionTokens:
    """Rotate the refresh token. Repeating the call returns the same successor."""
    tokens = await sessions.rotate_refresh_token(session, context.settings, body.refresh_token)
    await session.commit()
    return tokens


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def revoke_session(body: RefreshTokenBody, session: SessionDep) -> None:
    await sessions.revoke_auth_session(session, body.refresh_token)
    await session.commit()


@router.post(
    "/auth/password-reset", status_code=HTTPStatus.NO_CONTENT, dependencies=[ADDRESS_LIMIT]
)
async def request_password_reset(
    body: PasswordResetRequest, session: SessionDep, context: ContextDep
) -> None:
    """Mail a reset link. The response is the same for an email without an account."""
    await password_reset.send_reset_link(session, context, body.email)


@router.get("/account")
async def get_account(user: CurrentUser, session: SessionDep) -> Account:
    return await service.summarize_account(session, user)


@router.patch("/account")
async def update_account(body: AccountUpdate, user: CurrentUser, session: SessionDep) -> Account:
    user.sqlmodel_update(body.model_dump(exclude_none=True, by_alias=False))
    await session.commit()
    return await service.summarize_account(session, user)
