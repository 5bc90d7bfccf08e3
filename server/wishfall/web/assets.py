"""The files under every `<feature>/static/` directory, held in memory under one version."""

import hashlib
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def _read_assets() -> dict[str, bytes]:
    return {
        f"{directory.parent.name}/{path.relative_to(directory).as_posix()}": path.read_bytes()
        for directory in sorted(PACKAGE_DIRECTORY.glob("*/static"))
        for path in sorted(directory.rglob("*"))
        if path.is_file()
    }


ASSETS = _read_assets()
# One version for all files, so that relative font URLs and module imports are versioned too.
ASSET_VERSION = hashlib.sha256(b"".join(ASSETS.values())).hexdigest()[:12]


def get_asset_url(name: str) -> str:
    """Return the versioned path of `name`, which is `<feature>/<path inside static/>`."""
    return f"/static/{ASSET_VERSION}/{name}"
