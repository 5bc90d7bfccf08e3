import logging
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import (
    APIRouter,
    BackgroundTasks,
    Header,
    Query,
    Response,
    WebSocket,
    status,
)
from fastapi.responses import HTMLResponse
from sqlalchemy import exc

from wishfall.context import AppContext, ContextDep, SessionDep
from wishfall.errors import NotFoundError
from wishfall.guest import service
from wishfall.guest.content import load_page_content
from wishfall.guest.rendering import render_error_page, render_event_page
from wishfall.guest.schemas import (
    GuestState,
    OwnReservation,
    ReservationCancellation,
    ReservationCreation,
)
from wishfall.live.forwarding import forward_messages
from wishfall.live.messages import build_event_topic
from wishfall.localization import Locale
from wishfall.moderation.mail import build_report_mails, send_report_mails
from wishfall.moderation.reports import create_report
from wishfall.moderation.schemas import ReportCreation
from wishfall.rate_limits.service import ClientAddress, RateLimit, enforce_rate_limit
from wishfall.schemas import TextParameter
from wishfall.web.dependencies import PageLocale

logger = logging.getLogger(__name__)

REPORTS_PER_BROWSER = RateLimit("reports_per_browser", 5, timedelta(hours=1))
# A guest can mint tokens at will, so each address has a limit too. It is looser because the
# guests of one party often share a network.
REPORTS_PER_ADDRESS = RateLimit("reports_per_address", 30, timedelta(hours=1))
RESERVATIONS_PER_ADDRESS = RateLimit("reservations_per_address", 200, timedelta(hours=1))

TOKEN_HEADER = Header(alias="X-Guest-Token", pattern=r"^[ -~]+$", max_length=200)
GuestToken = Annotated[str, TOKEN_HEADER]
OptionalGuestToken = Annotated[str | None, TOKEN_HEADER]

router = APIRouter(tags=["guest"])


async def build_page_response(
    context: AppContext, slug: str, locale: Locale, *, is_preview: bool
) -> HTMLResponse:
    try:
        async with context.create_session() as session:
            content = await load_page_content(session, slug, locale, is_preview=is_preview)
    except (exc.OperationalError, exc.TimeoutError) as error:
        logger.error("Loading a guest page failed: %s", error)
        return render_error_page(locale, HTTPStatus.SERVICE_UNAVAILABLE)
    if content is None:
        return render_error_page(locale, HTTPStatus.NOT_FOUND)
    return render_event_page(content, locale, context.settings.public_url)


@router.get("/e/{slug}", include_in_schema=False)
async def show_guest_page(
    slug: TextParameter, locale: PageLocale, context: ContextDep
) -> HTMLResponse:
    return await build_page_response(context, slug, locale, is_preview=False)


@router.get("/preview/{preview_slug}", include_in_schema=False)
async def show_preview_page(
    preview_slug: TextParameter, locale: PageLocale, context: ContextDep
) -> HTMLResponse:
    return await build_page_response(context, preview_slug, locale, is_preview=True)


@router.get("/e/{slug}/state")
async def get_guest_state(
    slug: TextParameter, session: SessionDep, response: Response, token: OptionalGuestToken = None
) -> GuestState:
    response.headers["Cache-Control"] = "no-store"
    return await service.load_guest_state(session, slug, token)


@router.post("/e/{slug}/reserve", status_code=HTTPStatus.CREATED)
async def reserve_gift(
    slug: TextParameter,
    creation: ReservationCreation,
    token: GuestToken,
    address: ClientAddress,
    session: SessionDep,
) -> OwnReservation:
    await enforce_rate_limit(session, RESERVATIONS_PER_ADDRESS, address)
    await service.reserve_gift(session, slug, token, creation)
    await session.commit()
    return OwnReservation(gift_id=creation.gift_id)


@router.delete("/e/{slug}/reserve", status_code=HTTPStatus.NO_CONTENT)
async def cancel_reservations(
    slug: TextParameter,
    token: GuestToken,
    session: SessionDep,
    gift_id: Annotated[UUID | None, Query(alias="giftId")] = None,
    body: ReservationCancellation | None = None,
) -> None:
    """`giftId` is in the query or the body. Without it, cancels all of the token's gifts."""
    await service.cancel_reservations(
        session, slug, token, gift_id or (body.gift_id if body else None)
    )
    await session.commit()


@router.post("/e/{slug}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_event(
    slug: TextParameter,
    creation: ReportCreation,
    token: GuestToken,
    address: ClientAddress,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> None:
    await enforce_rate_limit(session, REPORTS_PER_BROWSER, token)
    await enforce_rate_limit(session, REPORTS_PER_ADDRESS, address)
    event = await service.get_public_event(session, slug, for_share=True)
    report = create_report(session, event, creation)
    mails = await build_report_mails(session, context.settings.public_url, event, report)
    await session.commit()
    if context.mailer is not None:
        background_tasks.add_task(send_report_mails, context.mailer, mails)


@router.websocket("/e/{slug}/live")
async def stream_event_updates(
    websocket: WebSocket, slug: TextParameter, context: ContextDep
) -> None:
    try:
        async with context.create_session() as session:
            event = await service.get_public_event(session, slug)
    except NotFoundError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    # The page loads its state when the socket opens, so the subscription must exist by then.
    async with context.live_hub.subscribe(build_event_topic(event.id)) as subscription:
        await websocket.accept()
        await forward_messages(websocket, subscription)
