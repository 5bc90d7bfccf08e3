"""One verifier for each app store that the operator has configured."""

import os
from collections.abc import Mapping

from pydantic_settings import BaseSettings

from wishfall.billing.models import AppStore
from wishfall.billing.settings import AppleSettings, GoogleSettings
from wishfall.billing.verifiers.apple import AppleVerifier
from wishfall.billing.verifiers.google import GoogleVerifier
from wishfall.billing.verifiers.interface import ReceiptVerifier

ReceiptVerifiers = Mapping[AppStore, ReceiptVerifier]


def is_configured(settings_class: type[BaseSettings]) -> bool:
    prefix = settings_class.model_config["env_prefix"]
    return any(os.environ.get(prefix + name.upper()) for name in settings_class.model_fields)


def create_receipt_verifiers() -> ReceiptVerifiers:
    """A store with only some of its settings raises `ValidationError`, which stops the start."""
    verifiers: dict[AppStore, ReceiptVerifier] = {}
    if is_configured(AppleSettings):
        verifiers[AppStore.APPLE] = AppleVerifier(AppleSettings())
    if is_configured(GoogleSettings):
        verifiers[AppStore.GOOGLE] = GoogleVerifier(GoogleSettings())
    return verifiers
