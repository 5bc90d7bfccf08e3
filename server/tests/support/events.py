"""Builds events and reservations through the API."""

from tests.support.factories import insert_items

GUEST_TOKEN = "a" * 32
OTHER_GUEST_TOKEN = "b" * 32


async def create_event(user_client, items=(), actions=(), **fields):
    """Create an event, add `items`, apply the transitions in `actions` and return its JSON."""
    body = {"title": "My birthday", "occasion": "birthday"} | fields
    response = (await user_client.post("/events", json=body)).raise_for_status()
    path = f"/events/{response.json()['id']}"
    if items:
        item_ids = [str(item.id) for item in items]
        response = await user_client.post(f"{path}/gifts", json={"itemIds": item_ids})
    for action in actions:
        response = await user_client.post(f"{path}/{action}")
    return response.raise_for_status().json()


async def create_published_event(session, user_client, gift_count=2, **fields):
    items = await insert_items(session, user_client.user, gift_count)
    return await create_event(user_client, items, ["publish"], **fields)


async def reserve_gift(client, event, gift_index=0, token=GUEST_TOKEN, **fields):
    body = {"giftId": event["gifts"][gift_index]["id"]} | fields
    return await client.post(f"{event['url']}/reserve", json=body, headers={"X-Guest-Token": token})


async def cancel_reservation(client, event, gift_index=0, token=GUEST_TOKEN):
    return await client.delete(
        f"{event['url']}/reserve",
        params={"giftId": event["gifts"][gift_index]["id"]},
        # The page's script sends this content type without a body.
        headers={"X-Guest-Token": token, "Content-Type": "application/json"},
    )


async def report_event(client, event, token=GUEST_TOKEN, **fields):
    body = {"reason": "spam"} | fields
    return await client.post(f"{event['url']}/report", json=body, headers={"X-Guest-Token": token})
