import pytest

from tests.billing.fake_stores import FakeAppStore, FakeGooglePlay
from wishfall.billing.models import AppStore


@pytest.fixture
def app_store(tmp_path):
    return FakeAppStore(tmp_path)


@pytest.fixture
def google_play(tmp_path):
    return FakeGooglePlay(tmp_path)


@pytest.fixture
def receipt_verifiers(app_store, google_play):
    return {AppStore.APPLE: app_store.verifier, AppStore.GOOGLE: google_play.verifier}
