from io import BytesIO

import pytest
from PIL import ExifTags, Image

from wishfall.media.images import InvalidImageError, PhotoSize, encode_photo


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def open_output(content, size=PhotoSize.DETAIL):
    return Image.open(BytesIO(encode_photo(content).content_by_size[size]))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF"])
def test_accepts_web_formats(image_format):
    output = open_output(encode_image(Image.new("RGB", (40, 30)), image_format))

    assert (output.format, output.size) == ("JPEG", (40, 30))


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [(PhotoSize.GRID, (600, 300)), (PhotoSize.DETAIL, (1280, 640))]
)
def test_large_image_is_scaled_down(size, expected_dimensions):
    content = encode_image(Image.new("RGB", (4000, 2000)))

    assert open_output(content, size).size == expected_dimensions


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = encode_photo(encode_image(Image.new("RGB", (40, 30)), exif=exif))

    assert (photo.width, photo.height) == (30, 40)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(Image.new("RGB", (40, 30)), exif=exif, comment="private", xmp=b"private")

    outputs = encode_photo(content).content_by_size.values()

    assert [b"private" in output for output in outputs] == [False, False]


@pytest.mark.parametrize(
    ("image", "options"),
    [(Image.new("RGBA", (8, 8)), {}), (Image.new("P", (8, 8)), {"transparency": 0})],
)
def test_transparent_pixels_become_white(image, options):
    assert open_output(encode_image(image, "PNG", **options)).getpixel((0, 0)) == (255, 255, 255)


def test_image_over_the_pixel_limit_is_refused():
    with pytest.raises(InvalidImageError, match="8000x8000"):
        encode_photo(encode_image(Image.new("1", (8000, 8000)), "PNG"))


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(Image.linear_gradient("L"))[:600],
        encode_image(Image.new("RGB", (8, 8)), "TIFF"),
    ],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_corrupt_or_unsupported_image_is_refused(content):
    with pytest.raises(InvalidImageError):
        encode_photo(content)
