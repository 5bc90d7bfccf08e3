from pathlib import PurePosixPath

from fastapi import APIRouter, Response

from wishfall.errors import NotFoundError
from wishfall.web.assets import ASSET_VERSION, ASSETS

MEDIA_TYPES = {
    ".css": "text/css",
    ".js": "text/javascript",
    ".png": "image/png",
    ".svg": "image/svg+xml",
    ".txt": "text/plain",
    ".woff2": "font/woff2",
}

router = APIRouter(include_in_schema=False)


@router.get("/static/{version}/{name:path}")
async def get_asset(version: str, name: str) -> Response:
    if name not in ASSETS:
        raise NotFoundError("No static file has this name.")
    # During a deployment, a process can receive another release's version, which it must not pin.
    is_current = version == ASSET_VERSION
    return Response(
        ASSETS[name],
        media_type=MEDIA_TYPES[PurePosixPath(name).suffix],
        headers={
            "Cache-Control": "public, max-age=31536000, immutable" if is_current else "no-store",
            "X-Content-Type-Options": "nosniff",
        },
    )
