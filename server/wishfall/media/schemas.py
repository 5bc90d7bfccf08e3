from wishfall.media.images import PhotoSize
from wishfall.media.storage import StoredPhoto
from wishfall.schemas import ApiModel


class Photo(ApiModel):
    """`width` and `height` are those of the image at `detailUrl`."""

    grid_url: str
    detail_url: str
    width: int
    height: int


def build_photo(public_url: str, photo: StoredPhoto | None) -> Photo | None:
    if photo is None:
        return None
    return Photo(
        grid_url=f"{public_url}/media/{photo.name}/{PhotoSize.GRID}.jpg",
        detail_url=f"{public_url}/media/{photo.name}/{PhotoSize.DETAIL}.jpg",
        width=photo.width,
        height=photo.height,
    )
