from datetime import timedelta

import time_machine
from sqlmodel import select

from tests.support.events import create_event, report_event
from tests.support.html import MARKUP
from tests.support.responses import get_error
from wishfall.clock import get_now
from wishfall.mail import Mail
from wishfall.moderation.models import Report


async def list_reports(session):
    return (await session.exec(select(Report.reason, Report.text, Report.status))).all()


async def test_report_mails_the_moderators_as_plain_text(client, event, moderator, mailer):
    await report_event(client, event, reason="fraud", text=MARKUP)

    assert mailer.sent_mails == [
        Mail(
            recipient=moderator.email,
            subject="New report (fraud): My birthday",
            body="A guest reported an event. Review it at https://wishfall.example/admin\n\n"
            f"Event: My birthday\nReason: fraud\nThe guest wrote: {MARKUP}\n",
        )
    ]


async def test_mail_failure_loses_no_report(client, event, moderator, mailer, session):
    mailer.is_down = True

    response = await report_event(client, event, text="Advertising")

    assert response.status_code == 204
    assert await list_reports(session) == [("spam", "Advertising", "open")]


async def test_report_is_stored_without_smtp(client, event, moderator, context, session):
    context.mailer = None

    await report_event(client, event)

    assert await list_reports(session) == [("spam", "", "open")]


async def test_draft_cannot_be_reported(client, owner):
    assert get_error(await report_event(client, await create_event(owner))) == (404, "not_found")


async def test_text_over_500_characters_is_refused(client, event):
    response = await report_event(client, event, text="x" * 501)

    assert get_error(response) == (422, "invalid_request")


async def test_browser_can_send_five_reports_per_hour(client, event):
    responses = [await report_event(client, event) for _ in range(6)]
    with time_machine.travel(get_now() + timedelta(hours=1)):
        responses.append(await report_event(client, event))

    assert [response.status_code for response in responses] == [204] * 5 + [429, 204]


async def test_address_can_send_30_reports_per_hour(client, event):
    responses = [await report_event(client, event, f"token-{index}") for index in range(31)]

    assert [response.status_code for response in responses] == [204] * 30 + [429]
