import io
import struct
import zlib

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from ojeada.errors import ApiError
from ojeada.photos.errors import HeicImageError, ImageTooLargeError, InvalidImageError
from ojeada.photos.images import normalize_image
from tests.pipeline.api import build_jpeg, encode_image

# The transform that a camera applies for each EXIF orientation, which a viewer must undo.
STORED_TRANSPOSES = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
RED = (255, 0, 0)


def open_normalized(data):
    return Image.open(io.BytesIO(normalize_image(data).jpeg))


def assert_color(image, expected_color, position=(4, 4)):
    assert image.getpixel(position) == pytest.approx(expected_color, abs=6)


def build_png_header(width, height):
    header = b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0)
    chunks = [header, b"IDAT"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in chunks
    )


@pytest.mark.parametrize("orientation", STORED_TRANSPOSES)
def test_exif_orientation_is_applied(orientation):
    upright = Image.new("RGB", (64, 32), "blue")
    upright.paste(RED, (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = open_normalized(
        encode_image(upright.transpose(STORED_TRANSPOSES[orientation]), exif=exif)
    )

    assert image.size == (64, 32)
    assert_color(image, RED)


def test_all_metadata_is_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    data = encode_image(
        Image.new("RGB", (8, 8)), exif=exif, comment="home", xmp=b"<x/>", icc_profile=icc_profile
    )

    assert [marker for marker, _ in open_normalized(data).applist] == ["APP0"]


def test_embedded_profile_is_converted_to_srgb():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_primaries = srgb.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ")
    profile = swapped_primaries.replace(b"tXYZ", b"bXYZ").replace(
        "sRGB".encode("utf-16-be"), "sBGR".encode("utf-16-be")
    )

    image = open_normalized(encode_image(Image.new("RGB", (8, 8), "blue"), icc_profile=profile))

    assert_color(image, RED)


def test_damaged_profile_is_ignored():
    data = encode_image(Image.new("RGB", (8, 8), RED), icc_profile=b"not a profile")

    assert_color(open_normalized(data), RED)


@pytest.mark.parametrize(
    ("source", "image_format", "expected_color"),
    [
        (Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG", RED),
        (Image.new("L", (8, 8), 128), "JPEG", (128, 128, 128)),
        (Image.new("I;16", (8, 8), 32896), "PNG", (128, 128, 128)),
        (Image.new("RGB", (8, 8), RED).convert("P"), "PNG", RED),
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("LA", (8, 8), (0, 0)), "PNG", (255, 255, 255)),
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "WEBP", (255, 255, 255)),
    ],
    ids=["CMYK", "greyscale", "16-bit", "palette", "alpha", "grey alpha", "WebP alpha"],
)
def test_every_color_mode_becomes_rgb(source, image_format, expected_color):
    assert_color(open_normalized(encode_image(source, image_format)), expected_color)


def test_multi_picture_file_keeps_its_first_picture():
    second = Image.new("RGB", (8, 8), "blue")
    data = encode_image(Image.new("RGB", (8, 8), RED), "MPO", save_all=True, append_images=[second])

    assert_color(open_normalized(data), RED)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1280, 960)), ((8000, 2), (1280, 1)), ((640, 480), (640, 480))],
)
def test_long_edge_is_at_most_1280_pixels(size, expected_size):
    image = normalize_image(build_jpeg(size=size))

    assert (image.width, image.height) == expected_size


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [8000, 10000, 60000])
def test_small_file_with_too_many_pixels_is_refused_before_decoding(edge):
    with pytest.raises(ImageTooLargeError):
        normalize_image(build_png_header(edge, edge))


def test_heic_is_refused_by_name():
    with pytest.raises(HeicImageError, match="HEIC"):
        normalize_image(b"\x00\x00\x00\x18ftypheic" + bytes(100))


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"hello",
        build_jpeg(size=(640, 480))[:-800],
        encode_image(Image.new("P", (8, 8)), "GIF"),
    ],
    ids=["empty", "text", "truncated JPEG", "GIF"],
)
def test_unreadable_file_is_refused(data):
    with pytest.raises(InvalidImageError):
        normalize_image(data)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    changes=st.dictionaries(st.integers(0, 700), st.integers(0, 255), max_size=4),
)
def test_corrupted_file_is_stored_or_refused_but_never_crashes(image_format, changes):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    data = bytearray(encode_image(Image.new("RGB", (16, 16), RED), image_format, exif=exif))
    for index, value in changes.items():
        data[index % len(data)] = value

    try:
        outcome = open_normalized(bytes(data)).format
    except ApiError as error:
        outcome = error.status_code

    assert outcome in ("JPEG", 413, 422)
