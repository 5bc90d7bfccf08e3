from datetime import timedelta

from tests.support.factories import insert_item
from wishfall.clock import get_now


async def test_new_account_has_no_items_and_no_statistics(owner):
    account = (await owner.get("/account")).json()

    assert (account["itemCount"], account["itemLimit"], account["statsOptIn"]) == (0, 20, False)


async def test_item_count_includes_bought_items(owner, session):
    await insert_item(session, owner.user)
    await insert_item(session, owner.user, status="bought")

    account = (await owner.get("/account")).json()

    assert (account["itemCount"], account["boughtCount"]) == (2, 1)


async def test_pro_has_no_item_limit(create_user_client):
    pro_user = await create_user_client(plan="pro", pro_expires_at=get_now() + timedelta(days=1))

    account = (await pro_user.get("/account")).json()

    assert (account["plan"], account["itemLimit"]) == ("pro", None)


async def test_expired_pro_is_free_before_any_job_runs(create_user_client):
    lapsed_user = await create_user_client(plan="pro", pro_expires_at=get_now())

    account = (await lapsed_user.get("/account")).json()

    assert (account["plan"], account["itemLimit"]) == ("free", 20)


async def test_update_changes_only_the_given_fields(owner):
    account = (await owner.get("/account")).json()

    await owner.patch("/account", json={"locale": "uk", "notifyDrop": False, "plan": "pro"})

    assert (await owner.get("/account")).json() == account | {"locale": "uk", "notifyDrop": False}
