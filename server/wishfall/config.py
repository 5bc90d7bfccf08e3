"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/\s]+/?$")
    media_directory: Path

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str | None = None

    # Per 15 minutes. Mobile carriers put many phones behind one address.
    auth_attempts_per_address: int = Field(default=300, gt=0)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors()]
        raise SystemExit("Invalid settings. " + "; ".join(problems)) from None
