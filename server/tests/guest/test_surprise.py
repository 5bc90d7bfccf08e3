from tests.support.events import reserve_gift


async def read_owner_responses(owner, event):
    paths = [
        "/events",
        f"/events/{event['id']}",
        f"/events/{event['id']}/gift-candidates",
        "/items",
        f"/items/{event['gifts'][0]['itemId']}",
        event["previewUrl"],
    ]
    return [(await owner.get(path)).raise_for_status().content for path in paths]


async def test_owner_responses_are_identical_after_a_reservation(client, owner, event):
    responses_before = await read_owner_responses(owner, event)

    (await reserve_gift(client, event, guestName="Ola")).raise_for_status()

    assert await read_owner_responses(owner, event) == responses_before


async def test_turning_surprise_off_reveals_reservations(client, owner, event):
    await reserve_gift(client, event, guestName="Ola")

    response = await owner.patch(f"/events/{event['id']}", json={"surprise": False})

    reservations = [gift["reservation"] for gift in response.json()["gifts"]]
    assert reservations == [{"guestName": "Ola"}, None]


async def test_blank_name_is_an_anonymous_reservation(client, owner, event):
    await reserve_gift(client, event, guestName="  ")

    response = await owner.patch(f"/events/{event['id']}", json={"surprise": False})

    assert response.json()["gifts"][0]["reservation"] == {"guestName": None}
