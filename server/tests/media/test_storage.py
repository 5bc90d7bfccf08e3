import pytest

from tests.support.pages import build_image
from wishfall.media.images import PhotoSize
from wishfall.media.schemas import build_photo


@pytest.fixture
async def photo(context):
    return await context.photo_storage.save_photo(build_image())


async def test_photo_is_served_without_credentials_and_cached(client, context, settings, photo):
    response = await client.get(build_photo(settings.public_url, photo).grid_url)

    assert (
        response.content == context.photo_storage.get_path(photo.name, PhotoSize.GRID).read_bytes()
    )
    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(("name", "expected_status"), [("0" * 32, 404), ("%2E%2E", 422)])
async def test_unknown_name_is_refused(client, name, expected_status):
    assert (await client.get(f"/media/{name}/grid.jpg")).status_code == expected_status


async def test_copy_outlives_the_original(context, photo):
    storage = context.photo_storage
    copy = await storage.copy_photo(photo)

    await storage.delete_photos([photo.name])

    assert [storage.get_path(photo.name, size).exists() for size in PhotoSize] == [False, False]
    assert [storage.get_path(copy.name, size).exists() for size in PhotoSize] == [True, True]


async def test_copy_of_a_deleted_photo_is_none(context, photo):
    await context.photo_storage.delete_photos([photo.name])

    assert await context.photo_storage.copy_photo(photo) is None
