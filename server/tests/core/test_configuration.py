import pytest

from wishfall.config import load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://db.example/wishfall",
    "SECRET_KEY": "0123456789abcdef0123456789abcdef",
    "PUBLIC_URL": "https://wishfall.example/",
    "MEDIA_DIRECTORY": "/srv/media",
}


@pytest.fixture
def environment(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(environment, name):
    environment.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_short_secret_key_is_refused(environment):
    environment.setenv("SECRET_KEY", "secret")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()


def test_public_url_loses_its_trailing_slash(environment):
    assert load_settings().public_url == "https://wishfall.example"
