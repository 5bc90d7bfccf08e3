from datetime import timedelta

import pytest
import time_machine

from tests.support.factories import PASSWORD
from tests.support.responses import get_error
from wishfall.accounts.sessions import ACCESS_TOKEN_LIFETIME, REFRESH_TOKEN_LIFETIME
from wishfall.clock import get_now


@pytest.fixture
async def tokens(client):
    credentials = {"email": "ola@example.com", "password": PASSWORD}
    return (await client.post("/auth/account", json=credentials)).json()


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def sign_out(client, tokens):
    return client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})


def get_account(client, tokens):
    return client.get("/account", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


async def test_request_without_a_token_is_unauthorized(client):
    response = await client.get("/account")

    assert get_error(response) == (401, "unauthorized")


async def test_access_token_expires(client, tokens):
    with time_machine.travel(get_now() + ACCESS_TOKEN_LIFETIME + timedelta(seconds=1)):
        assert (await get_account(client, tokens)).status_code == 401


async def test_refresh_returns_a_working_access_token(client, tokens):
    next_tokens = (await refresh_tokens(client, tokens)).json()

    assert (await get_account(client, next_tokens)).status_code == 200


async def test_retry_after_a_lost_refresh_response_returns_the_same_successor(client, tokens):
    lost_tokens = (await refresh_tokens(client, tokens)).json()

    retried_tokens = (await refresh_tokens(client, tokens)).json()

    assert retried_tokens["refreshToken"] == lost_tokens["refreshToken"]


async def test_refresh_token_is_refused_once_its_successor_was_used(client, tokens):
    await refresh_tokens(client, (await refresh_tokens(client, tokens)).json())

    response = await refresh_tokens(client, tokens)

    assert get_error(response) == (401, "session_expired")


async def test_unused_refresh_token_expires(client, tokens):
    with time_machine.travel(get_now() + REFRESH_TOKEN_LIFETIME + timedelta(seconds=1)):
        assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_sign_out_revokes_the_refresh_token(client, tokens):
    await sign_out(client, tokens)

    assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_sign_out_revokes_the_access_token(client, tokens):
    await sign_out(client, tokens)

    assert (await get_account(client, tokens)).status_code == 401
