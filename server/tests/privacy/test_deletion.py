from tests.privacy.sample_rows import fill_user_tables, is_owned_by_user, read_tables
from tests.support.factories import PASSWORD, insert_row
from tests.support.responses import get_error
from wishfall.events.models import Event, EventState, Occasion


async def delete_account(client, password=PASSWORD):
    return await client.post("/account/deletion", json={"password": password})


def select_user_tables(tables):
    return {table.name: rows for table, rows in tables.items() if is_owned_by_user(table)}


async def test_deletion_removes_every_row_of_that_user_only(
    create_user_client, other_user, context
):
    await fill_user_tables(context, other_user.user)
    expected_rows = select_user_tables(await read_tables(context))
    owner = await create_user_client()
    await fill_user_tables(context, owner.user)

    response = await delete_account(owner)

    assert response.status_code == 204
    assert all(expected_rows.values())
    assert select_user_tables(await read_tables(context)) == expected_rows


async def test_no_table_mentions_a_deleted_user(owner, context):
    await fill_user_tables(context, owner.user)

    await delete_account(owner)

    remaining_text = str(list((await read_tables(context)).values()))
    assert str(owner.user.id) not in remaining_text
    assert owner.user.email not in remaining_text


async def test_deletion_removes_the_photos_of_that_user_only(
    owner, other_user, context, list_photo_files
):
    await fill_user_tables(context, other_user.user)
    expected_files = list_photo_files()
    await fill_user_tables(context, owner.user)

    await delete_account(owner)

    assert expected_files != []
    assert list_photo_files() == expected_files


async def test_deletion_ends_the_session_at_once(owner):
    await delete_account(owner)

    assert (await owner.get("/account")).status_code == 401


async def test_deletion_ends_event_links_at_once(owner, client, session):
    event = Event(
        user_id=owner.user.id, title="Party", occasion=Occasion.OTHER, state=EventState.PUBLISHED
    )
    await insert_row(session, event)
    assert (await client.get(f"/e/{event.slug}")).status_code == 200

    await delete_account(owner)

    assert (await client.get(f"/e/{event.slug}")).status_code == 404


async def test_the_email_can_sign_up_again(owner, client):
    await delete_account(owner)

    body = {"email": owner.user.email, "password": PASSWORD}
    assert (await client.post("/auth/account", json=body)).status_code == 201


async def test_a_wrong_password_deletes_nothing(owner):
    response = await delete_account(owner, "not the password")

    assert get_error(response) == (403, "wrong_password")
    assert (await owner.get("/account")).status_code == 200
