"""The admin console: server-rendered pages and forms, with no script."""

from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from wishfall.accounts.errors import InvalidCredentialsError
from wishfall.accounts.throttling import limit_attempts_per_address
from wishfall.config import Settings
from wishfall.context import ContextDep, SessionDep
from wishfall.errors import RateLimitedError
from wishfall.moderation import authentication, queries, reports
from wishfall.moderation.dependencies import (
    SIGN_IN_PATH,
    ConsoleCookie,
    CurrentModerator,
    SubmittingModerator,
    verify_moderator_form,
)
from wishfall.pagination import CursorParameter
from wishfall.schemas import TextParameter
from wishfall.tokens import generate_token
from wishfall.web.rendering import render_page

Outcome = Literal["taken_down", "dismissed", "already_decided"]
FormText = Annotated[TextParameter, Form(max_length=320)]

router = APIRouter(prefix="/admin", include_in_schema=False)


def render_sign_in_page(
    settings: Settings, cookie: str, email: str = "", error: str = "", status_code: int = 200
) -> HTMLResponse:
    cookie = cookie or generate_token()
    csrf_token = authentication.build_csrf_token(settings, cookie)
    values = {"csrf_token": csrf_token, "email": email, "error": error}
    response = render_page("moderation/sign_in.html", values, status_code=status_code)
    authentication.set_console_cookie(response, settings, cookie)
    return response


def redirect_with_outcome(outcome: Outcome) -> RedirectResponse:
    return RedirectResponse(f"/admin?outcome={outcome}", HTTPStatus.SEE_OTHER)


async def load_layout_values(
    moderator: CurrentModerator,
    session: SessionDep,
    context: ContextDep,
    cookie: ConsoleCookie = "",
) -> dict[str, object]:
    return {
        "moderator": moderator,
        "csrf_token": authentication.build_csrf_token(context.settings, cookie),
        "open_report_count": await queries.count_open_reports(session),
    }


LayoutValues = Annotated[dict[str, object], Depends(load_layout_values)]


@router.get("/sign-in")
async def show_sign_in(context: ContextDep, cookie: ConsoleCookie = "") -> HTMLResponse:
    return render_sign_in_page(context.settings, cookie)


@router.post("/sign-in", dependencies=[Depends(limit_attempts_per_address)])
async def sign_in_moderator(
    session: SessionDep,
    context: ContextDep,
    cookie: ConsoleCookie = "",
    email: FormText = "",
    password: FormText = "",
    csrf_token: FormText = "",
) -> Response:
    settings = context.settings
    if not authentication.is_csrf_token_valid(settings, cookie, csrf_token):
        message = "This form has expired. Allow cookies and try again."
        return render_sign_in_page(settings, cookie, email, message, HTTPStatus.FORBIDDEN)
    try:
        new_cookie = await authentication.start_console_session(session, settings, email, password)
    except InvalidCredentialsError as error:
        message = "The email or password is incorrect, or this account isn’t a moderator."
        return render_sign_in_page(settings, cookie, email, message, error.status_code)
    except RateLimitedError as error:
        message = "Too many attempts. Try again in 15 minutes."
        return render_sign_in_page(settings, cookie, email, message, error.status_code)
    await session.commit()
    response = RedirectResponse("/admin", HTTPStatus.SEE_OTHER)
    authentication.set_console_cookie(response, settings, new_cookie)
    return response


@router.post("/sign-out", dependencies=[Depends(verify_moderator_form)])
async def sign_out_moderator(
    session: SessionDep, context: ContextDep, cookie: ConsoleCookie = ""
) -> RedirectResponse:
    await authentication.end_console_session(session, context.settings, cookie)
    await session.commit()
    return RedirectResponse(SIGN_IN_PATH, HTTPStatus.SEE_OTHER)


@router.get("")
async def show_open_reports(
    layout_values: LayoutValues,
    session: SessionDep,
    cursor: CursorParameter = None,
    outcome: Outcome | None = None,
) -> HTMLResponse:
    reported_events, next_cursor = await queries.list_reported_events(session, cursor)
    values = {"reported_events": reported_events, "next_cursor": next_cursor, "outcome": outcome}
    return render_page("moderation/open_reports.html", layout_values | values)


@router.get("/decisions")
async def show_decisions(
    layout_values: LayoutValues, session: SessionDep, cursor: CursorParameter = None
) -> HTMLResponse:
    decisions, next_cursor = await queries.list_decisions(session, cursor)
    values = {"decisions": decisions, "next_cursor": next_cursor}
    return render_page("moderation/decisions.html", layout_values | values)


@router.post("/reports/{report_id}/dismiss")
async def dismiss_report(
    report_id: UUID, moderator: SubmittingModerator, session: SessionDep
) -> RedirectResponse:
    is_dismissed = await reports.dismiss_report(session, moderator, report_id)
    await session.commit()
    return redirect_with_outcome("dismissed" if is_dismissed else "already_decided")


@router.post("/events/{event_id}/take-down")
async def take_down_event(
    event_id: UUID, moderator: SubmittingModerator, session: SessionDep
) -> RedirectResponse:
    is_taken_down = await reports.take_down_event(session, moderator, event_id)
    await session.commit()
    return redirect_with_outcome("taken_down" if is_taken_down else "already_decided")
