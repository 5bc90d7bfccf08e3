import asyncio
import email.policy
import socket

import pytest

from wishfall.mail import Mail, MailError, create_mailer


def create_loopback_mailer(settings, port):
    overrides = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_starttls": False}
    return create_mailer(settings.model_copy(update=overrides))


@pytest.fixture
async def deliver_mail(settings):
    """Send through a minimal SMTP server, and return the message that it received."""
    received = asyncio.Queue()

    async def serve_client(reader, writer):
        writer.write(b"220 ready\r\n")
        while (command := (await reader.readline()).upper()) != b"QUIT\r\n":
            if command == b"DATA\r\n":
                writer.write(b"354 continue\r\n")
                received.put_nowait((await reader.readuntil(b"\r\n.\r\n"))[:-3])
            writer.write(b"250 ok\r\n")
        writer.write(b"221 bye\r\n")
        writer.close()

    async with await asyncio.start_server(serve_client, "127.0.0.1", 0) as server:

        async def send_and_receive(mail):
            await create_loopback_mailer(settings, server.sockets[0].getsockname()[1]).send(mail)
            return email.message_from_bytes(await received.get(), policy=email.policy.default)

        yield send_and_receive


async def test_message_arrives_as_plain_text(deliver_mail):
    message = await deliver_mail(Mail("ola@example.com", "Привіт", "<b>Zażółć</b>"))

    assert (message["Subject"], message.get_content_type(), message.get_content().strip()) == (
        "Привіт",
        "text/plain",
        "<b>Zażółć</b>",
    )


async def test_line_break_in_a_subject_adds_no_header(deliver_mail):
    message = await deliver_mail(Mail("ola@example.com", "Party\r\nBcc: eve@example.com", "Text"))

    assert (message["Subject"], message["Bcc"]) == ("Party Bcc: eve@example.com", None)


async def test_refused_connection_raises_mail_error(settings):
    with socket.socket() as closed_listener:
        closed_listener.bind(("127.0.0.1", 0))
        mailer = create_loopback_mailer(settings, closed_listener.getsockname()[1])

        with pytest.raises(MailError, match="ConnectionRefusedError"):
            await mailer.send(Mail("ola@example.com", "Subject", "Text"))
