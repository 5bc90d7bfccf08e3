"""Development defaults. Environment variables override each of them."""

import os
from pathlib import Path

from pydantic import SecretStr

from wishfall.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
API_PORT = int(os.environ.get("API_PORT", "8000"))
DEMO_STORES_PORT = int(os.environ.get("DEMO_STORES_PORT", "8100"))


class DevSettings(Settings):
    database_url: str = "postgresql:///wishfall_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = f"http://localhost:{API_PORT}"
    media_directory: Path = SERVER_DIRECTORY / ".media"
    # The end-to-end tests create hundreds of accounts from one address.
    auth_attempts_per_address: int = 10_000
