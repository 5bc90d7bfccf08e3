from decimal import Decimal

from tests.support.events import create_event, create_published_event
from tests.support.factories import insert_item, insert_items
from tests.support.responses import get_error
from wishfall.events import gifts
from wishfall.items.models import ItemStatus


def list_titles(rows):
    return [row["title"] for row in rows]


async def add_gifts(owner, event, items):
    item_ids = [str(item.id) for item in items]
    return await owner.post(f"/events/{event['id']}/gifts", json={"itemIds": item_ids})


async def list_candidates(owner, event, **parameters):
    return (await owner.get(f"/events/{event['id']}/gift-candidates", params=parameters)).json()


async def test_gift_describes_its_item(owner, session):
    item = await insert_item(session, owner.user, saved_price=Decimal("419.00"), currency="PLN")

    [gift] = (await create_event(owner, [item]))["gifts"]

    assert gift == {
        "id": gift["id"],
        "itemId": str(item.id),
        "title": "Desk lamp",
        "storeName": "shop.example",
        "photo": None,
        "price": "419.00",
        "currency": "PLN",
        "isBought": False,
        "reservation": None,
    }


async def test_adding_appends_each_new_item_once(owner, session):
    items = await insert_items(session, owner.user, 3)
    event = await create_event(owner, [items[1]])

    response = await add_gifts(owner, event, [items[2], items[1], items[0], items[2]])

    assert list_titles(response.json()["gifts"]) == ["Gift 1", "Gift 2", "Gift 0"]


async def test_item_of_another_user_fails_the_whole_addition(owner, other_user, session):
    items = [await insert_item(session, owner.user), await insert_item(session, other_user.user)]
    event = await create_event(owner)

    response = await add_gifts(owner, event, items)

    assert get_error(response) == (404, "not_found")
    assert (await owner.get(f"/events/{event['id']}")).json()["gifts"] == []


async def test_addition_past_the_gift_limit_is_refused(owner, session, monkeypatch):
    monkeypatch.setattr(gifts, "MAX_GIFT_COUNT", 2)
    event = await create_published_event(session, owner, gift_count=2)

    response = await add_gifts(owner, event, [await insert_item(session, owner.user)])

    assert get_error(response) == (409, "gift_limit_reached")


async def test_removal_drops_only_that_gift(owner, session):
    event = await create_published_event(session, owner)

    response = await owner.delete(f"/events/{event['id']}/gifts/{event['gifts'][0]['id']}")

    assert list_titles(response.json()["gifts"]) == ["Gift 1"]


async def test_gift_of_another_event_cannot_be_removed(owner, other_user, session):
    gift = (await create_published_event(session, other_user))["gifts"][0]
    event = await create_event(owner)

    response = await owner.delete(f"/events/{event['id']}/gifts/{gift['id']}")

    assert get_error(response) == (404, "gift_not_found")


async def test_reordering_is_stored(owner, session):
    event = await create_published_event(session, owner, gift_count=3)
    gift_ids = [event["gifts"][index]["id"] for index in (2, 0, 1)]

    await owner.put(f"/events/{event['id']}/gifts/order", json={"giftIds": gift_ids})

    stored_event = (await owner.get(f"/events/{event['id']}")).json()
    assert list_titles(stored_event["gifts"]) == ["Gift 2", "Gift 0", "Gift 1"]


async def test_order_that_omits_a_gift_is_refused(owner, session):
    event = await create_published_event(session, owner)
    gift_ids = [event["gifts"][0]["id"]] * 2

    response = await owner.put(f"/events/{event['id']}/gifts/order", json={"giftIds": gift_ids})

    assert get_error(response) == (409, "gift_order_outdated")


async def test_gift_stays_when_its_item_is_bought(owner, session):
    item = await insert_item(session, owner.user)
    event = await create_event(owner, [item])

    item.status = ItemStatus.BOUGHT
    await session.commit()

    stored_event = (await owner.get(f"/events/{event['id']}")).json()
    assert stored_event["gifts"] == [event["gifts"][0] | {"isBought": True}]


async def test_candidates_name_the_events_that_list_them(owner, session):
    items = await insert_items(session, owner.user, 3)
    await create_event(owner, items[:2], title="Wedding")
    event = await create_event(owner, items[:1])

    candidates = (await list_candidates(owner, event))["items"]

    assert [(row["title"], row["isInEvent"], row["otherEventTitles"]) for row in candidates] == [
        ("Gift 2", False, []),
        ("Gift 1", False, ["Wedding"]),
        ("Gift 0", True, ["Wedding"]),
    ]


async def test_candidates_exclude_bought_items_and_other_users(owner, other_user, session):
    await insert_item(session, owner.user, status=ItemStatus.BOUGHT)
    await insert_item(session, other_user.user)

    assert (await list_candidates(owner, await create_event(owner)))["items"] == []


async def test_candidate_search_treats_wildcards_as_text(owner, session):
    await insert_item(session, owner.user, title="100% Wool scarf")
    await insert_item(session, owner.user, title="100 g wool")

    page = await list_candidates(owner, await create_event(owner), search="100% wool")

    assert list_titles(page["items"]) == ["100% Wool scarf"]


async def test_candidates_continue_from_the_cursor(owner, session):
    await insert_items(session, owner.user, 3)
    event = await create_event(owner)
    first_page = await list_candidates(owner, event, limit=2)

    last_page = await list_candidates(owner, event, cursor=first_page["nextCursor"])

    assert list_titles(last_page["items"]) == ["Gift 0"]
