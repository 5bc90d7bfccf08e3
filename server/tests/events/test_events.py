import re

import pytest
from sqlmodel import func, select

from dev.statements import record_statements
from tests.support.events import create_event, create_published_event
from tests.support.factories import insert_item, insert_items
from tests.support.responses import get_error
from wishfall.items.models import Item


async def test_new_event_is_a_draft_in_surprise_mode(owner):
    response = await owner.post(
        "/events", json={"title": " Käse & Öl ", "occasion": "wedding", "date": "2027-03-01"}
    )

    event = response.json()
    assert response.status_code == 201
    assert event == {
        "id": event["id"],
        "title": "Käse & Öl",
        "occasion": "wedding",
        "date": "2027-03-01",
        "note": "",
        "surprise": True,
        "state": "draft",
        "slug": event["slug"],
        "url": f"https://wishfall.example/e/{event['slug']}",
        "previewUrl": event["previewUrl"],
        "allowedActions": ["publish"],
        "isEditable": True,
        "isShareable": False,
        "gifts": [],
    }


async def test_slug_has_22_alphanumeric_characters(owner):
    event = await create_event(owner)

    assert re.fullmatch(r"[A-Za-z0-9]{22}", event["slug"])


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": "x" * 81},
        {"note": "x" * 501},
        {"occasion": "funeral"},
        {"date": "2027-02-30"},
    ],
)
async def test_invalid_field_is_refused(owner, fields):
    response = await owner.post("/events", json={"title": "Party", "occasion": "other"} | fields)

    assert get_error(response) == (422, "invalid_request")


async def test_update_keeps_omitted_fields(owner):
    event = await create_event(owner, date="2027-03-01", note="Cake at six")

    response = await owner.patch(f"/events/{event['id']}", json={"title": "New", "surprise": False})

    assert response.json() == event | {"title": "New", "surprise": False}


async def test_null_clears_the_date(owner):
    event = await create_event(owner, date="2027-03-01")

    await owner.patch(f"/events/{event['id']}", json={"date": None})

    assert (await owner.get(f"/events/{event['id']}")).json() == event | {"date": None}


async def test_deleting_an_event_keeps_its_items(owner, session):
    event = await create_published_event(session, owner, gift_count=2)

    await owner.delete(f"/events/{event['id']}")

    assert (await owner.get(f"/events/{event['id']}")).status_code == 404
    assert await session.scalar(select(func.count()).select_from(Item)) == 2


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        *((method, "") for method in ("GET", "PATCH", "DELETE")),
        *(("POST", f"/{action}") for action in ("publish", "pause", "resume", "finish")),
        ("GET", "/gift-candidates"),
        ("POST", "/gifts"),
        ("PUT", "/gifts/order"),
        ("DELETE", "/gifts/{id}"),
    ],
)
async def test_event_of_another_user_is_not_found(owner, other_user, session, method, suffix):
    event = await create_published_event(session, owner)
    path = f"/events/{event['id']}" + suffix.format(**event["gifts"][0])

    response = await other_user.request(method, path, json={})

    assert get_error(response) == (404, "not_found")


async def test_list_pages_through_own_events_newest_first(owner, other_user):
    for title in ("First", "Second", "Third"):
        await create_event(owner, title=title)
    await create_event(other_user)

    first_page = (await owner.get("/events", params={"limit": 2})).json()
    last_page = (await owner.get("/events", params={"cursor": first_page["nextCursor"]})).json()

    assert [event["title"] for event in first_page["items"]] == ["Third", "Second"]
    assert [event["title"] for event in last_page["items"]] == ["First"]
    assert last_page["nextCursor"] is None


async def test_cover_has_the_first_three_photos(owner, session):
    items = [await insert_item(session, owner.user)] + [
        await insert_item(
            session, owner.user, photo_name=f"{width:032}", photo_width=width, photo_height=10
        )
        for width in (4, 3, 2, 1)
    ]
    await create_event(owner, items[3:])
    await create_event(owner, items)

    summaries = (await owner.get("/events")).json()["items"]

    assert [summary["giftCount"] for summary in summaries] == [5, 2]
    assert [[photo["width"] for photo in summary["coverPhotos"]] for summary in summaries] == [
        [4, 3, 2],
        [2, 1],
    ]


@pytest.mark.parametrize("path", ["/events", "/events/{id}", "/events/{id}/gift-candidates"])
async def test_statement_count_does_not_depend_on_row_count(owner, session, context, path):
    statement_counts = []
    for row_count in (2, 12):
        items = await insert_items(session, owner.user, row_count)
        events = [await create_event(owner, items, surprise=False) for _ in range(row_count)]
        with record_statements(context) as statements:
            (await owner.get(path.format(id=events[0]["id"]))).raise_for_status()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
