import asyncio

import pytest

from tests.support.factories import PASSWORD
from tests.support.responses import get_error
from wishfall.accounts.service import PASSWORD_ATTEMPT_LIMIT


def sign_up(client, email="ola@example.com", password=PASSWORD, **fields):
    return client.post("/auth/account", json={"email": email, "password": password, **fields})


def sign_in(client, email="ola@example.com", password=PASSWORD):
    return client.post("/auth/session", json={"email": email, "password": password})


async def exhaust_attempts(client, remaining_count=0):
    for _ in range(PASSWORD_ATTEMPT_LIMIT.max_attempts - remaining_count):
        await sign_in(client, password="incorrect")


async def test_sign_up_returns_an_access_token_for_the_new_account(client):
    tokens = (await sign_up(client, locale="pl")).json()

    response = await client.get(
        "/account", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )

    assert (response.json()["email"], response.json()["locale"]) == ("ola@example.com", "pl")


async def test_email_ignores_case_and_surrounding_whitespace(client):
    await sign_up(client, email="Ola@Example.com")

    assert (await sign_in(client, email=" OLA@example.COM ")).status_code == 200


async def test_password_keeps_surrounding_whitespace(client):
    await sign_up(client, password=f"{PASSWORD} ")

    assert (await sign_in(client, password=PASSWORD)).status_code == 401


async def test_sign_up_refuses_a_registered_email(client):
    await sign_up(client)

    response = await sign_up(client, email="OLA@example.com")

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("fields", [{"email": "ola"}, {"password": "1234567"}])
async def test_sign_up_names_the_invalid_field(client, fields):
    response = await sign_up(client, **fields)

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{next(iter(fields))}:")


async def test_unknown_email_and_incorrect_password_get_the_same_response(client):
    await sign_up(client)

    unknown_email = await sign_in(client, email="nobody@example.com")
    incorrect_password = await sign_in(client, password="incorrect")

    assert unknown_email.json() == incorrect_password.json()
    assert unknown_email.json()["code"] == "invalid_credentials"


async def test_repeated_failures_block_the_correct_password_too(client):
    await sign_up(client)
    await exhaust_attempts(client)

    response = await sign_in(client)

    assert get_error(response) == (429, "rate_limited")


async def test_successful_sign_in_resets_the_failure_count(client):
    await sign_up(client)
    await exhaust_attempts(client, remaining_count=1)
    await sign_in(client)

    assert (await sign_in(client)).status_code == 200


async def test_attempts_from_one_address_are_limited_across_emails(client, settings):
    settings.auth_attempts_per_address = 2

    responses = [await sign_in(client, email=f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]
