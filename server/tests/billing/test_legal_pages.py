import lxml.html
import pytest


def get_heading(response):
    return lxml.html.fromstring(response.text).findtext(".//h1").replace("\N{SOFT HYPHEN}", "")


@pytest.mark.parametrize(
    ("path", "language", "heading"),
    [
        ("/terms", "fr", "Terms of use"),
        ("/terms", "pl-PL", "Regulamin"),
        ("/terms", "de", "Nutzungsbedingungen"),
        ("/terms", "uk", "Умови використання"),
        ("/privacy", "en", "Privacy policy"),
        ("/privacy", "pl", "Polityka prywatności"),
        ("/privacy", "de-AT", "Datenschutzerklärung"),
        ("/privacy", "uk-UA", "Політика приватності"),
    ],
)
async def test_a_page_follows_the_browser_language(client, path, language, heading):
    response = await client.get(path, headers={"Accept-Language": language})

    assert get_heading(response) == heading


async def test_the_language_chosen_in_the_app_overrides_the_browser(client):
    response = await client.get("/terms?lang=pl", headers={"Accept-Language": "de"})

    assert get_heading(response) == "Regulamin"


async def test_the_terms_state_the_free_item_limit(client):
    assert "The free plan holds 20 saved items" in (await client.get("/terms")).text
