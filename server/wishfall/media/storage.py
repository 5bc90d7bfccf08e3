"""Photos on the server's disk. A name is random, and its files never change."""

import asyncio
import logging
import secrets
from collections.abc import AsyncIterator, Iterable
from concurrent.futures.process import BrokenProcessPool
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from wishfall.media.images import EncodedPhoto, InvalidImageError, PhotoSize, encode_photo
from wishfall.process_pool import run_in_process

PHOTO_NAME_PATTERN = r"^[0-9a-f]{32}$"

logger = logging.getLogger(__name__)


class PhotoStorageError(Exception):
    pass


@dataclass(frozen=True)
class StoredPhoto:
    name: str
    width: int
    height: int


class PhotoStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, name: str, size: PhotoSize) -> Path:
        # 256 subdirectories keep each one small.
        return self._directory / name[:2] / f"{name}-{size}.jpg"

    async def save_photo(self, content: bytes) -> StoredPhoto:
        """Raises `InvalidImageError` for bad `content` and `PhotoStorageError` for a disk fault."""
        try:
            photo = await run_in_process(encode_photo, content)
        except BrokenProcessPool as error:
            raise InvalidImageError("The image decoder crashed") from error
        return await asyncio.to_thread(self._write_files, photo)

    async def copy_photo(self, photo: StoredPhoto) -> StoredPhoto | None:
        """Return a copy under a new name, or None when the disk fails or the source is gone."""
        try:
            encoded_photo = await asyncio.to_thread(self._read_files, photo)
            return await asyncio.to_thread(self._write_files, encoded_photo)
        except (OSError, PhotoStorageError):
            logger.exception("Copying photo %s failed", photo.name)
            return None

    async def delete_photos(self, names: Iterable[str]) -> None:
        """Call after the commit that drops the last reference. Disk faults are only logged."""
        await asyncio.to_thread(self._delete_files, list(names))

    @asynccontextmanager
    async def delete_on_error(self, photo: StoredPhoto | None) -> AsyncIterator[None]:
        """Delete a new `photo` if the block that records it raises. Commit after the block."""
        try:
            yield
        except Exception:
            if photo is not None:
                await self.delete_photos([photo.name])
            raise

    def _read_files(self, photo: StoredPhoto) -> EncodedPhoto:
        content_by_size = {size: self.get_path(photo.name, size).read_bytes() for size in PhotoSize}
        return EncodedPhoto(photo.width, photo.height, content_by_size)

    def _write_files(self, photo: EncodedPhoto) -> StoredPhoto:
        name = secrets.token_hex(16)
        try:
            for size, content in photo.content_by_size.items():
                path = self.get_path(name, size)
                path.parent.mkdir(parents=True, exist_ok=True)
                path.write_bytes(content)
        except OSError as error:
            self._delete_files([name])
            raise PhotoStorageError(f"Writing to {self._directory} failed: {error}") from error
        return StoredPhoto(name, photo.width, photo.height)

    def _delete_files(self, names: list[str]) -> None:
        for path in (self.get_path(name, size) for name in names for size in PhotoSize):
            try:
                path.unlink(missing_ok=True)
            except OSError as error:
                logger.warning("Deleting %s failed: %s", path, error)
