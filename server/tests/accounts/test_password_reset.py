import re
from datetime import timedelta

import pytest
import time_machine

from tests.support.responses import get_error
from wishfall.accounts.password_reset import RESET_LINK_LIFETIME
from wishfall.clock import get_now

NEW_PASSWORD = "a brand new password"


def request_link(client, email="owner@example.com"):
    return client.post("/auth/password-reset", json={"email": email})


def submit_form(client, token, password=NEW_PASSWORD):
    return client.post("/reset-password", data={"token": token, "password": password})


@pytest.fixture
async def reset_token(client, owner, mailer):
    await request_link(client)
    return re.search(r"/reset-password\?lang=en#(\S+)", mailer.sent_mails[0].body)[1]


async def test_new_password_signs_in(client, reset_token):
    await submit_form(client, reset_token)

    credentials = {"email": "owner@example.com", "password": NEW_PASSWORD}
    assert (await client.post("/auth/session", json=credentials)).status_code == 200


async def test_reset_ends_existing_sessions(client, owner, reset_token):
    await submit_form(client, reset_token)

    assert (await owner.get("/account")).status_code == 401


async def test_link_works_once(client, reset_token):
    responses = [await submit_form(client, reset_token) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 410]


async def test_link_expires(client, reset_token):
    with time_machine.travel(get_now() + RESET_LINK_LIFETIME + timedelta(seconds=1)):
        assert (await submit_form(client, reset_token)).status_code == 410


async def test_short_password_shows_the_form_again_with_the_token(client, reset_token):
    response = await submit_form(client, reset_token, password="short")

    assert "Use between 8 and 256 characters." in response.text
    assert f'value="{reset_token}"' in response.text


async def test_mail_is_in_the_language_of_the_user(client, create_user_client, mailer):
    await create_user_client(email="ola@example.com", locale="pl")

    await request_link(client, "ola@example.com")

    assert [mail.subject for mail in mailer.sent_mails] == ["Zresetuj hasło do Wishfall"]


async def test_unknown_email_succeeds_without_mail(client, mailer):
    response = await request_link(client, "nobody@example.com")

    assert (response.status_code, mailer.sent_mails) == (204, [])


async def test_smtp_outage_is_reported(client, owner, mailer):
    mailer.is_down = True

    response = await request_link(client)

    assert get_error(response) == (503, "mail_unavailable")


async def test_unconfigured_mail_is_reported(client, context):
    context.mailer = None

    assert (await request_link(client)).json()["code"] == "mail_unavailable"
