from decimal import Decimal

import pytest
from sqlmodel import select

from tests.support.factories import insert_item, insert_row
from tests.support.pages import build_image
from tests.support.responses import get_error
from wishfall.events.models import Event, EventGift, Occasion


@pytest.fixture
async def item_path(owner, session):
    item = await insert_item(session, owner.user, saved_price=Decimal(10), currency="PLN")
    return f"/items/{item.id}"


@pytest.fixture
async def tracked_item_path(owner, product_url):
    response = await owner.post("/items", json={"url": product_url})
    return f"/items/{response.json()['id']}"


@pytest.fixture
async def gift(owner, session):
    item = await insert_item(session, owner.user)
    event = Event(
        user_id=owner.user.id, title="Birthday", occasion=Occasion.BIRTHDAY, slug="a" * 22
    )
    await insert_row(session, event)
    return await insert_row(session, EventGift(event_id=event.id, item_id=item.id, position=0))


def upload_photo(client, item_path, content):
    return client.put(f"{item_path}/photo", files={"photo": ("photo.jpg", content, "image/jpeg")})


async def test_update_changes_only_the_given_fields(owner, item_path):
    item_before = (await owner.get(item_path)).json()

    await owner.patch(item_path, json={"title": " Käse & Öl ", "targetPrice": "8.5"})

    expected_item = item_before | {"title": "Käse & Öl", "targetPrice": "8.50"}
    assert (await owner.get(item_path)).json() == expected_item


async def test_null_clears_prices(owner, item_path):
    await owner.patch(item_path, json={"targetPrice": "8"})

    response = await owner.patch(item_path, json={"savedPrice": None, "targetPrice": None})

    assert (response.json()["price"], response.json()["targetPrice"]) == (None, None)


async def test_price_needs_a_currency(owner, item_path):
    response = await owner.patch(item_path, json={"currency": None})

    assert get_error(response) == (422, "currency_required")


async def test_typed_price_does_not_replace_the_observed_price(owner, tracked_item_path):
    item = (await owner.patch(tracked_item_path, json={"savedPrice": "150"})).json()

    assert (item["savedPrice"], item["price"], item["dropAmount"]) == ("150.00", "100.00", None)


async def test_cleared_saved_price_returns_to_the_first_observed_price(owner, tracked_item_path):
    item = (await owner.patch(tracked_item_path, json={"savedPrice": None})).json()

    assert item["savedPrice"] == "100.00"


async def test_observed_currency_cannot_change(owner, tracked_item_path):
    response = await owner.patch(tracked_item_path, json={"currency": "EUR"})

    assert get_error(response) == (422, "currency_locked")


async def test_detail_names_the_events_of_the_item(owner, gift):
    item = (await owner.get(f"/items/{gift.item_id}")).json()

    assert item["events"] == [{"id": str(gift.event_id), "title": "Birthday"}]


@pytest.mark.parametrize(
    ("method", "suffix", "arguments"),
    [
        ("PATCH", "", {"json": {"title": "Floor lamp"}}),
        ("PUT", "/photo", {"files": {"photo": build_image()}}),
        ("DELETE", "", {}),
    ],
)
async def test_change_to_a_gift_refreshes_its_guest_page(
    owner, session, gift, method, suffix, arguments
):
    revision_query = select(Event.revision).where(Event.id == gift.event_id)
    previous_revision = (await session.exec(revision_query)).one()

    await owner.request(method, f"/items/{gift.item_id}{suffix}", **arguments)

    assert (await session.exec(revision_query)).one() == previous_revision + 1


async def test_marking_bought_twice_keeps_the_first_time(owner, item_path):
    first = (await owner.post(f"{item_path}/bought")).json()
    second = (await owner.post(f"{item_path}/bought")).json()

    assert (second["status"], second["boughtAt"]) == ("bought", first["boughtAt"])


async def test_restore_undoes_marking_bought(owner, item_path):
    item_before = (await owner.get(item_path)).json()
    await owner.post(f"{item_path}/bought")

    assert (await owner.post(f"{item_path}/restore")).json() == item_before


async def test_delete_removes_the_item_and_its_photo(owner, tracked_item_path, list_photo_files):
    assert (await owner.delete(tracked_item_path)).status_code == 204

    assert (await owner.get(tracked_item_path)).status_code == 404
    assert list_photo_files() == []


async def test_upload_replaces_the_photo(owner, tracked_item_path, list_photo_files):
    old_photo = (await owner.get(tracked_item_path)).json()["photo"]

    response = await upload_photo(owner, tracked_item_path, build_image(300, 400, "PNG"))

    photo = response.json()["photo"]
    assert (photo["width"], photo["height"]) == (300, 400)
    assert (await owner.get(old_photo["gridUrl"])).status_code == 404
    assert len(list_photo_files()) == 2


async def test_corrupt_upload_keeps_the_photo(owner, tracked_item_path):
    item_before = (await owner.get(tracked_item_path)).json()

    response = await upload_photo(owner, tracked_item_path, b"corrupt")

    assert get_error(response) == (422, "invalid_photo")
    assert (await owner.get(tracked_item_path)).json() == item_before


async def test_upload_to_an_unwritable_disk_has_its_own_code(owner, settings, item_path):
    settings.media_directory.write_text("A file in place of the directory also stops root.")

    response = await upload_photo(owner, item_path, build_image())

    assert get_error(response) == (503, "photo_storage_unavailable")


@pytest.mark.parametrize(
    ("method", "suffix", "arguments"),
    [
        ("GET", "", {}),
        ("PATCH", "", {"json": {"title": "Stolen"}}),
        ("PUT", "/photo", {"files": {"photo": build_image()}}),
        ("POST", "/bought", {}),
        ("POST", "/restore", {}),
        ("DELETE", "", {}),
    ],
)
async def test_item_of_another_user_is_not_found(
    owner, other_user, item_path, method, suffix, arguments
):
    item_before = (await owner.get(item_path)).json()

    response = await other_user.request(method, item_path + suffix, **arguments)

    assert get_error(response) == (404, "not_found")
    assert (await owner.get(item_path)).json() == item_before
