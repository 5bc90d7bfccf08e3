"""Runs the documented production command in a process of its own."""

import asyncio
import os
import re
import sys

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.settings import SERVER_DIRECTORY
from tests.support.factories import insert_item

GUEST_TOKEN = "guest-token-0123456789-0123456789-012345678"
GUEST_NAME = "Zofia"
CREDENTIALS = {"email": "ola@example.com", "password": "a secret password"}


@pytest.fixture
async def api_process(settings):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "wishfall.main:app", "--port", "0"),
        cwd=SERVER_DIRECTORY,
        env=os.environ
        | {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PUBLIC_URL": settings.public_url,
            "MEDIA_DIRECTORY": str(settings.media_directory),
        },
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    yield process
    if process.returncode is None:
        process.kill()
        await process.wait()


@pytest.fixture
async def production_client(api_process):
    startup_log = await asyncio.wait_for(api_process.stdout.readuntil(b"(Press CTRL+C"), 60)
    base_url = re.search(r"http://127\.0\.0\.1:\d+", startup_log.decode())[0]
    async with httpx.AsyncClient(base_url=base_url, timeout=30) as client:
        yield client


async def publish_event(client, item_id):
    event = (await client.post("/events", json={"title": "Party", "occasion": "other"})).json()
    await client.post(f"/events/{event['id']}/gifts", json={"itemIds": [str(item_id)]})
    return (await client.post(f"/events/{event['id']}/publish")).json()


async def test_log_holds_route_templates_and_no_secret(
    api_process, production_client, owner, session
):
    client = production_client
    tokens = (await client.post("/auth/account", json=CREDENTIALS)).json()
    event = await publish_event(owner, (await insert_item(session, owner.user)).id)
    slug = event["slug"]

    await client.get("/account", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    await client.get(f"/e/{slug}")
    await client.get(f"/e/{slug}/unknown")
    async with connect(f"ws://{client.base_url.netloc.decode()}/e/{slug}/live"):
        await client.post(
            f"/e/{slug}/reserve",
            json={"giftId": event["gifts"][0]["id"], "guestName": GUEST_NAME},
            headers={"X-Guest-Token": GUEST_TOKEN},
        )
    api_process.terminate()
    log = (await api_process.communicate())[0].decode()

    secrets = [slug, GUEST_TOKEN, GUEST_NAME, *CREDENTIALS.values(), *tokens.values()]
    assert "GET /e/{slug} 200" in log
    assert [secret for secret in secrets if secret in log] == []
