import pytest

from wishfall.web.assets import ASSETS, get_asset_url


async def test_page_forbids_third_party_content_and_inline_code(client):
    policy = (await client.get("/e/unknown")).headers["Content-Security-Policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}
    assert policy.startswith("default-src 'none';")
    assert sources == {"'none'", "'self'"}


async def test_page_hides_its_url_from_stores_and_search_engines(client):
    headers = (await client.get("/e/unknown")).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"


async def test_every_asset_is_served_as_immutable(client):
    responses = [await client.get(get_asset_url(name)) for name in ASSETS]

    assert [response.content for response in responses] == list(ASSETS.values())
    assert {response.headers["Cache-Control"] for response in responses} == {
        "public, max-age=31536000, immutable"
    }


async def test_asset_of_another_version_is_not_cached(client):
    response = await client.get("/static/older/web/base.css")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


@pytest.mark.parametrize("name", ["web/missing.css", "web/..%2Frendering.py"])
async def test_name_outside_the_static_directories_is_not_found(client, name):
    assert (await client.get(get_asset_url(name))).status_code == 404
