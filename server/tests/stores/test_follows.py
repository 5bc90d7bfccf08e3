from uuid import uuid4

from tests.deals.factories import insert_deals, insert_store
from wishfall.clock import get_now
from wishfall.stores.models import Country


async def get_choices(client):
    (store,) = (await client.get("/stores")).json()
    return store["followed"], store["hidden"]


async def test_list_has_the_stores_with_a_catalog_by_country_and_name(owner, session):
    await insert_store(session, "a.example", country=Country.UA)
    await insert_store(session, "c.example")
    await insert_store(session, "b.example")
    await insert_store(session, "no-catalog.example", catalog_readable=False)

    stores = (await owner.get("/stores")).json()

    assert [store["domain"] for store in stores] == ["b.example", "c.example", "a.example"]


async def test_deal_count_leaves_out_ended_deals(owner, session):
    store = await insert_store(session)
    await insert_deals(session, store, 2)
    await insert_deals(session, store, expires_at=get_now())

    assert (await owner.get("/stores")).json()[0]["dealCount"] == 2


async def test_hiding_keeps_the_store_followed(owner, session):
    store = await insert_store(session)

    await owner.patch(f"/stores/{store.id}/follow", json={"followed": True})
    await owner.patch(f"/stores/{store.id}/follow", json={"hidden": True})

    assert await get_choices(owner) == (True, True)


async def test_empty_update_changes_nothing(owner, session):
    store = await insert_store(session)

    response = await owner.patch(f"/stores/{store.id}/follow", json={})

    assert (response.status_code, await get_choices(owner)) == (204, (False, False))


async def test_choices_belong_to_one_user(owner, other_user, session):
    store = await insert_store(session)

    await owner.patch(f"/stores/{store.id}/follow", json={"followed": True, "hidden": True})

    assert await get_choices(other_user) == (False, False)


async def test_only_a_store_with_a_catalog_can_be_followed(owner, session):
    store = await insert_store(session, catalog_readable=False)

    for store_id in (store.id, uuid4()):
        response = await owner.patch(f"/stores/{store_id}/follow", json={"followed": True})
        assert response.status_code == 404
