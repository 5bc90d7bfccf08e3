"""Converts an untrusted image into the JPEG files that the server stores."""

import struct
from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO

from PIL import Image, ImageOps

MAX_IMAGE_BYTES = 15 * 1024 * 1024
# Admits a 50-megapixel phone camera; a decoded image takes up to four bytes a pixel.
MAX_PIXEL_COUNT = 52_000_000

_INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
_JPEG_QUALITY = 85
# Pillow's decoders report malformed input with any of these.
_DECODING_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    struct.error,
    Image.DecompressionBombError,
)


class PhotoSize(StrEnum):
    GRID = "grid"
    DETAIL = "detail"


MAX_SIDE_BY_SIZE = {PhotoSize.GRID: 600, PhotoSize.DETAIL: 1280}


class InvalidImageError(Exception):
    pass


@dataclass(frozen=True)
class EncodedPhoto:
    """`width` and `height` are those of the detail size."""

    width: int
    height: int
    content_by_size: dict[PhotoSize, bytes]


def encode_photo(content: bytes) -> EncodedPhoto:
    try:
        image = _decode_image(content, MAX_SIDE_BY_SIZE[PhotoSize.DETAIL])
    except _DECODING_ERRORS as error:
        raise InvalidImageError(f"The image cannot be decoded: {error}") from error
    content_by_size = {size: _encode_jpeg(image, side) for size, side in MAX_SIDE_BY_SIZE.items()}
    return EncodedPhoto(image.width, image.height, content_by_size)


def _decode_image(content: bytes, max_side: int) -> Image.Image:
    """Return upright RGB pixels in a new image, which carries none of the input's metadata."""
    with Image.open(BytesIO(content), formats=_INPUT_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise InvalidImageError(
                f"The image is {source.width}x{source.height}, over {MAX_PIXEL_COUNT} pixels"
            )
        source.draft("RGB", (max_side, max_side))
        ImageOps.exif_transpose(source, in_place=True)
        image = source.convert("RGBA")
    image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    # Stores cut products out for a white page; a dark product would vanish in the dark theme.
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image)
    return flattened


def _encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    output = BytesIO()
    resized.save(output, "JPEG", quality=_JPEG_QUALITY, optimize=True)
    return output.getvalue()
