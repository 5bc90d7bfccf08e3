from wishfall.media.storage import StoredPhoto
from wishfall.tables import Table


class PhotoColumns(Table):
    """Base class of a table whose rows each own an optional photo."""

    photo_name: str | None = None
    photo_width: int | None = None
    photo_height: int | None = None

    def get_photo(self) -> StoredPhoto | None:
        if self.photo_name and self.photo_width and self.photo_height:
            return StoredPhoto(self.photo_name, self.photo_width, self.photo_height)
        return None

    def set_photo(self, photo: StoredPhoto | None) -> None:
        self.photo_name = photo.name if photo else None
        self.photo_width = photo.width if photo else None
        self.photo_height = photo.height if photo else None
