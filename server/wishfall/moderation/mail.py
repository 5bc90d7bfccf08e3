"""Tells the moderators about a new report. The mail is plain text, so markup in it is inert."""

import logging

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import User
from wishfall.events.models import Event
from wishfall.mail import Mail, Mailer, MailError
from wishfall.moderation.models import Report

logger = logging.getLogger(__name__)


async def build_report_mails(
    session: AsyncSession, public_url: str, event: Event, report: Report
) -> list[Mail]:
    subject = f"New report ({report.reason}): {event.title}"
    # The console's link comes first, so that a guest's text cannot pass for it.
    body = (
        f"A guest reported an event. Review it at {public_url}/admin\n\n"
        f"Event: {event.title}\n"
        f"Reason: {report.reason}\n"
        f"The guest wrote: {report.text or '(nothing)'}\n"
    )
    recipients = await session.exec(select(User.email).where(col(User.is_moderator)))
    return [Mail(recipient, subject, body) for recipient in recipients]


async def send_report_mails(mailer: Mailer, mails: list[Mail]) -> None:
    """Runs after the commit. A failure is only logged, since the console lists the report."""
    for mail in mails:
        try:
            await mailer.send(mail)
        except MailError as error:
            logger.warning("Mailing a moderator about a report failed: %s", error)
