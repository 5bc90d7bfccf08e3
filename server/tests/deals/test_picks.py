import asyncio
from datetime import timedelta

import pytest

from tests.deals.factories import LAMP_URL, follow_store, insert_deals, insert_store
from tests.support.factories import insert_item, insert_row
from wishfall.clock import get_now, get_today
from wishfall.deals import picks
from wishfall.deals.discounts import LowestSource
from wishfall.deals.models import DailyPick

VERIFIED = {"lowest30": 100, "lowest_source": LowestSource.STORE}


async def list_pick_ids(client):
    return [card["id"] for card in (await client.get("/deals/picks")).raise_for_status().json()]


def list_ids(deals):
    return [str(deal.id) for deal in deals]


@pytest.fixture
async def second_store(session, owner):
    store = await insert_store(session, "second.example")
    await follow_store(session, owner.user, store)
    return store


@pytest.mark.parametrize(("deal_count", "expected_pick_count"), [(0, 0), (3, 3), (15, 10)])
async def test_at_most_10_picks(owner, session, store, deal_count, expected_pick_count):
    await insert_deals(session, store, deal_count)

    assert len(await list_pick_ids(owner)) == expected_pick_count


async def test_both_plans_get_the_same_picks(owner, create_user_client, session, store):
    subscriber = await create_user_client(plan="pro", pro_expires_at=get_now() + timedelta(days=9))
    await follow_store(session, subscriber.user, store)
    await insert_deals(session, store, 15)

    assert await list_pick_ids(subscriber) == await list_pick_ids(owner)


async def test_picks_appear_as_soon_as_the_first_store_is_followed(other_user, session, store):
    deals = await insert_deals(session, store)
    assert await list_pick_ids(other_user) == []

    await other_user.patch(f"/stores/{store.id}/follow", json={"followed": True})

    assert await list_pick_ids(other_user) == list_ids(deals)


async def test_better_deals_do_not_displace_todays_picks(owner, session, store):
    await insert_deals(session, store, 8)
    first_pick_ids = await list_pick_ids(owner)

    await insert_deals(session, store, 5, **VERIFIED)

    pick_ids = await list_pick_ids(owner)
    assert (pick_ids[:8], len(pick_ids)) == (first_pick_ids, 10)


async def test_simultaneous_requests_get_the_same_picks(owner, session, store):
    await insert_deals(session, store, 15)

    results = await asyncio.gather(*(list_pick_ids(owner) for _ in range(4)))

    assert results == [results[0]] * 4


async def test_hiding_a_store_replaces_its_picks_at_once(owner, session, store, second_store):
    await insert_deals(session, store, 10)
    remaining_deals = await insert_deals(session, second_store, 10)
    await list_pick_ids(owner)

    await owner.patch(f"/stores/{store.id}/follow", json={"hidden": True})

    assert sorted(await list_pick_ids(owner)) == sorted(list_ids(remaining_deals))


async def test_ended_deal_leaves_the_picks(owner, session, store):
    (deal,) = await insert_deals(session, store)
    await list_pick_ids(owner)

    deal.expires_at = get_now()
    await session.commit()

    assert await list_pick_ids(owner) == []


async def test_yesterdays_picks_are_not_repeated(owner, session, store):
    old_deals = await insert_deals(session, store, 3, **VERIFIED)
    new_deals = await insert_deals(session, store, 10)
    yesterday = get_today() - timedelta(days=1)
    for rank, deal in enumerate(old_deals, start=1):
        await insert_row(
            session,
            DailyPick(user_id=owner.user.id, pick_date=yesterday, rank=rank, deal_id=deal.id),
        )

    assert sorted(await list_pick_ids(owner)) == sorted(list_ids(new_deals))


async def test_older_verified_deal_is_found_behind_many_offers(owner, session, store, monkeypatch):
    monkeypatch.setattr(picks, "CANDIDATE_COUNT_PER_STORE", 2)
    await insert_deals(session, store, 5)
    last_week = get_today() - timedelta(days=7)
    (verified_deal,) = await insert_deals(session, store, deal_date=last_week, **VERIFIED)

    assert (await list_pick_ids(owner))[0] == str(verified_deal.id)


async def test_deal_similar_to_a_saved_item_is_first(owner, session, store):
    await insert_deals(session, store, 5)
    (tent_deal,) = await insert_deals(session, store, title="Family tent")
    await insert_item(session, owner.user, title="Tent pegs")

    assert (await list_pick_ids(owner))[0] == str(tent_deal.id)


async def test_already_saved_deal_is_not_picked(owner, session, store):
    await insert_deals(session, store, url=LAMP_URL)
    await insert_item(session, owner.user, url=LAMP_URL)

    assert await list_pick_ids(owner) == []


async def test_pick_stays_after_it_is_saved(owner, session, store):
    deals = await insert_deals(session, store, url=LAMP_URL)
    await list_pick_ids(owner)

    await insert_item(session, owner.user, url=LAMP_URL)

    assert await list_pick_ids(owner) == list_ids(deals)
