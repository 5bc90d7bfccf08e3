from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from wishfall.context import ContextDep
from wishfall.errors import NotFoundError
from wishfall.media.images import PhotoSize
from wishfall.media.storage import PHOTO_NAME_PATTERN

router = APIRouter(tags=["media"])


@router.get("/media/{name}/{size}.jpg", response_class=FileResponse)
async def get_photo_file(
    name: Annotated[str, Path(pattern=PHOTO_NAME_PATTERN)], size: PhotoSize, context: ContextDep
) -> FileResponse:
    """Needs no credentials, because guests see photos too: the name is unguessable."""
    path = context.photo_storage.get_path(name, size)
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("The photo does not exist.")
    return FileResponse(
        path,
        media_type="image/jpeg",
        headers={
            "Cache-Control": "public, max-age=31536000, immutable",
            "X-Content-Type-Options": "nosniff",
        },
    )
