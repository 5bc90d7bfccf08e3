"""Outgoing plain-text mail."""

import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import urlsplit

from wishfall.config import Settings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailError(Exception):
    """The SMTP server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `MailError`."""


class SmtpMailer:
    def __init__(self, host: str, settings: Settings) -> None:
        self._host = host
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._deliver_message, self._build_message(mail))
        except OSError as error:
            # The text of an SMTP error can contain the recipient's address.
            raise MailError(f"SMTP host {self._host} failed: {type(error).__name__}") from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        domain = urlsplit(self._settings.public_url).hostname
        message = EmailMessage()
        message["From"] = self._settings.mail_from or f"Wishfall <no-reply@{domain}>"
        message["To"] = mail.recipient
        # A subject can contain users' text, and a header cannot contain line breaks.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=domain)
        message.set_content(mail.body)
        return message

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with smtplib.SMTP(self._host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS) as smtp:
            if settings.smtp_starttls:
                smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)


def create_mailer(settings: Settings) -> Mailer | None:
    return SmtpMailer(settings.smtp_host, settings) if settings.smtp_host else None
