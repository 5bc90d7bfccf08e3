from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
import typer

from tests.support.events import create_event, report_event
from tests.support.factories import PASSWORD, insert_item
from tests.support.html import MARKUP, list_texts, parse_html
from tests.support.responses import get_error
from wishfall.clock import get_now
from wishfall.moderation.commands import set_moderator_role
from wishfall.moderation.models import Report

DISMISS_FORM = "[action$=dismiss]"
TAKE_DOWN_FORM = "[action$=take-down]"


async def load_page(client, path="/admin"):
    return parse_html(await client.get(path))


async def submit_form(client, form, **fields):
    csrf_token = form.select_one("[name=csrf_token]")["value"]
    return await client.post(form["action"], data={"csrf_token": csrf_token} | fields)


async def submit_console_form(console, selector, **fields):
    return await submit_form(console, (await load_page(console)).select_one(selector), **fields)


async def sign_in(client, email, **fields):
    form = (await load_page(client, "/admin/sign-in")).form
    return await submit_form(client, form, **{"email": email, "password": PASSWORD} | fields)


async def is_signed_in(client):
    return (await client.get("/admin")).status_code == 200


@pytest.fixture
async def console(create_client, moderator):
    console = create_client()
    await sign_in(console, moderator.email)
    return console


@pytest.mark.parametrize("path", ["/admin", "/admin/decisions"])
async def test_anonymous_visitor_is_sent_to_sign_in(client, path):
    response = await client.get(path)

    assert (response.status_code, response.headers["Location"]) == (303, "/admin/sign-in")


async def test_session_cookie_is_secure_and_hidden_from_scripts(client, moderator):
    response = await sign_in(client, moderator.email)

    attributes = response.headers["Set-Cookie"].split("; ")[1:]
    assert attributes == ["HttpOnly", "Path=/admin", "SameSite=lax", "Secure"]


@pytest.mark.parametrize(
    ("email", "fields", "expected_status"),
    [
        ("owner@example.com", {}, 401),
        ("moderator@example.com", {"password": "incorrect"}, 401),
        ("moderator@example.com", {"csrf_token": "incorrect"}, 403),
    ],
)
async def test_refused_sign_in_keeps_the_email(
    client, owner, moderator, email, fields, expected_status
):
    response = await sign_in(client, email, **fields)

    assert response.status_code == expected_status
    assert parse_html(response).select_one("#email")["value"] == email
    assert not await is_signed_in(client)


async def test_sign_out_invalidates_the_cookie(console):
    await submit_console_form(console, "[action$=sign-out]")

    assert not await is_signed_in(console)


async def test_session_expires_after_eight_hours(console):
    with time_machine.travel(get_now() + timedelta(hours=8)):
        assert not await is_signed_in(console)


async def test_cookie_is_not_a_refresh_token(console):
    body = {"refreshToken": console.cookies["wishfall_console"]}

    assert (await console.post("/auth/refresh", json=body)).status_code == 401


async def test_granting_the_role_allows_sign_in(client, owner, context):
    await set_moderator_role(context, "Owner@Example.com", is_moderator=True)

    await sign_in(client, owner.user.email)

    assert await is_signed_in(client)


async def test_revoking_the_role_ends_access(console, moderator, context):
    await set_moderator_role(context, moderator.email, is_moderator=False)

    assert not await is_signed_in(console)


async def test_role_needs_an_existing_account(context):
    with pytest.raises(typer.BadParameter, match="No account has the email"):
        await set_moderator_role(context, "nobody@example.com", is_moderator=True)


@pytest.mark.parametrize("selector", [DISMISS_FORM, TAKE_DOWN_FORM])
async def test_decision_needs_the_csrf_token(console, client, event, selector):
    await report_event(client, event)

    response = await submit_console_form(console, selector, csrf_token="żółć")

    assert get_error(response) == (403, "forbidden")


async def test_open_report_shows_markup_as_text(console, client, owner, session):
    item = await insert_item(session, owner.user, title=MARKUP)
    event = await create_event(owner, [item], ["publish"], title=MARKUP, note=MARKUP)
    await report_event(client, event, text=MARKUP)

    page = await load_page(console)

    assert list_texts(page, "[id^=title-], .user-text, .gift-list p:first-child") == [MARKUP] * 4
    assert page.select("[onerror]") == []


async def test_dismissal_closes_one_report(console, client, event):
    await report_event(client, event, text="First")
    await report_event(client, event, text="Second")

    await submit_console_form(console, DISMISS_FORM)

    decisions = await load_page(console, "/admin/decisions")
    assert list_texts(decisions, ".decision :is(.user-text, .badge)") == ["First", "Dismissed"]
    assert list_texts(await load_page(console), ".report .user-text") == ["Second"]


async def test_decision_names_its_moderator(console, client, event, moderator):
    await report_event(client, event)

    await submit_console_form(console, DISMISS_FORM)

    [decision] = list_texts(await load_page(console, "/admin/decisions"), ".decision")
    assert moderator.email in decision


async def test_take_down_removes_the_event_and_closes_its_reports(console, client, owner, event):
    await report_event(client, event)
    await report_event(client, event)

    await submit_console_form(console, TAKE_DOWN_FORM)

    decisions = await load_page(console, "/admin/decisions")
    assert list_texts(decisions, ".decision .badge") == ["Taken down"] * 2
    assert (await owner.get(f"/events/{event['id']}")).json()["state"] == "removed"


@pytest.mark.parametrize("url_field", ["url", "previewUrl"])
async def test_removed_event_shows_none_of_its_content(console, client, event, url_field):
    await report_event(client, event)
    await submit_console_form(console, TAKE_DOWN_FORM)

    response = await client.get(event[url_field])

    assert list_texts(parse_html(response), "h1") == ["This event has ended"]
    assert "birthday" not in response.text.lower()
    assert "Gift 0" not in response.text


@pytest.mark.parametrize("selector", [DISMISS_FORM, TAKE_DOWN_FORM])
async def test_repeated_decision_changes_nothing(console, client, event, selector):
    await report_event(client, event)
    form = (await load_page(console)).select_one(selector)
    await submit_form(console, form)

    response = await submit_form(console, form)

    assert response.headers["Location"] == "/admin?outcome=already_decided"


@pytest.mark.parametrize(
    ("path", "status", "expected_text"),
    [("/admin", "open", "Report 30"), ("/admin/decisions", "dismissed", "Report 0")],
)
async def test_next_page_continues_the_list(console, event, session, path, status, expected_text):
    for index in range(31):
        report = Report(
            event_id=UUID(event["id"]), reason="spam", text=f"Report {index}", status=status
        )
        report.decided_at = None if status == "open" else get_now()
        session.add(report)
    await session.commit()
    next_link = (await load_page(console, path)).select_one(".next-page")

    page = await load_page(console, path + next_link["href"])

    assert list_texts(page, ".user-text") == [expected_text]
