import asyncio
from collections import Counter

import pytest

from tests.support.factories import insert_item
from tests.support.responses import get_error


async def create_collections(client, *names):
    return [(await client.post("/collections", json={"name": name})).json()["id"] for name in names]


async def list_collections(client):
    collections = (await client.get("/collections")).json()
    return [(collection["name"], collection["itemCount"]) for collection in collections]


async def save_item(client, collection_ids):
    body = {"url": "https://shop.example/lamp", "title": "Lamp", "collectionIds": collection_ids}
    return await client.post("/items", json=body)


async def test_collections_are_listed_in_order_of_creation(owner):
    await create_collections(owner, " Home ", "Garden")

    assert await list_collections(owner) == [("Home", 0), ("Garden", 0)]


@pytest.mark.parametrize("name", [" ", "x" * 61])
async def test_name_must_have_1_to_60_characters(owner, name):
    assert (await owner.post("/collections", json={"name": name})).status_code == 422


async def test_name_is_unique_regardless_of_case(owner):
    await create_collections(owner, "Дім")

    response = await owner.post("/collections", json={"name": "дім"})

    assert get_error(response) == (409, "collection_name_taken")


async def test_concurrent_requests_create_one_collection(owner):
    responses = await asyncio.gather(
        *(owner.post("/collections", json={"name": "Home"}) for _ in range(5))
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 4}


@pytest.mark.parametrize(("name", "expected_status"), [("HOME", 200), ("garden", 409)])
async def test_rename_conflicts_only_with_other_collections(owner, name, expected_status):
    home_id, _ = await create_collections(owner, "Home", "Garden")

    response = await owner.patch(f"/collections/{home_id}", json={"name": name})

    assert response.status_code == expected_status


async def test_rename_keeps_the_items(owner):
    [home_id] = await create_collections(owner, "Home")
    await save_item(owner, [home_id])

    response = await owner.patch(f"/collections/{home_id}", json={"name": "Flat"})

    assert response.json() == {"id": home_id, "name": "Flat", "itemCount": 1}


async def test_reorder_puts_unlisted_collections_last(owner):
    _, second_id, _, fourth_id = await create_collections(owner, "a", "b", "c", "d")

    await owner.put("/collections/order", json={"collectionIds": [fourth_id, second_id]})

    assert [name for name, _ in await list_collections(owner)] == ["d", "b", "a", "c"]


async def test_item_in_two_collections_counts_once_for_the_plan(owner):
    collection_ids = await create_collections(owner, "Home", "Garden")

    await save_item(owner, collection_ids * 2)

    assert await list_collections(owner) == [("Home", 1), ("Garden", 1)]
    assert (await owner.get("/account")).json()["itemCount"] == 1


async def test_update_replaces_the_collections_of_an_item(owner):
    home_id, garden_id, gifts_id = await create_collections(owner, "Home", "Garden", "Gifts")
    item = (await save_item(owner, [home_id, garden_id])).json()

    response = await owner.patch(
        f"/items/{item['id']}", json={"collectionIds": [gifts_id, garden_id]}
    )

    assert [entry["name"] for entry in response.json()["collections"]] == ["Garden", "Gifts"]


async def test_count_excludes_bought_items(owner):
    item = (await save_item(owner, await create_collections(owner, "Home"))).json()

    await owner.post(f"/items/{item['id']}/bought")

    assert await list_collections(owner) == [("Home", 0)]


async def test_delete_keeps_the_items(owner):
    [home_id] = await create_collections(owner, "Home")
    item = (await save_item(owner, [home_id])).json()

    await owner.delete(f"/collections/{home_id}")

    assert await list_collections(owner) == []
    assert (await owner.get(f"/items/{item['id']}")).json()["collections"] == []


async def test_collection_of_another_user_is_not_found(owner, other_user, session):
    [home_id] = await create_collections(owner, "Home")
    item = await insert_item(session, other_user.user)

    responses = [
        await other_user.patch(f"/collections/{home_id}", json={"name": "Stolen"}),
        await other_user.delete(f"/collections/{home_id}"),
        await other_user.put("/collections/order", json={"collectionIds": [home_id]}),
        await other_user.get("/items", params={"collectionId": home_id}),
        await other_user.patch(f"/items/{item.id}", json={"collectionIds": [home_id]}),
        await save_item(other_user, [home_id]),
    ]

    assert [response.status_code for response in responses] == [404] * 6
    assert await list_collections(owner) == [("Home", 0)]
    assert await list_collections(other_user) == []
