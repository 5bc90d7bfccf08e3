"""Each store's settings are optional as a group: without any, its purchases are refused."""

from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


class AppleSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_", env_ignore_empty=True)

    root_certificate_file: FilePath
    private_key_file: FilePath
    key_id: str
    issuer_id: str
    bundle_id: str = "com.wishfall.app"


class GoogleSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_", env_ignore_empty=True)

    service_account_file: FilePath
    package_name: str = "com.wishfall.app"
