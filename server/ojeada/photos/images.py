"""Decoding an uploaded image and re-encoding it as an upright sRGB JPEG with no metadata."""

import asyncio
import io
import struct
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import lru_cache

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from ojeada.photos.errors import (
    HeicImageError,
    ImageTooLargeError,
    InvalidImageError,
    PhotoTooLargeError,
)

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
LONG_EDGE_PIXELS = 1280
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 85

_ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")  # Pillow's JPEG plugin also opens MPO.
_HEIF_BRANDS = (b"heic", b"heix", b"hevc", b"heim", b"heis", b"mif1", b"msf1")
_SRGB_PROFILE = ImageCms.createProfile("sRGB")

# A decoded 50-megapixel image takes 200 MB, so the thread count bounds the worker's memory.
_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="image")


@dataclass(frozen=True)
class NormalizedImage:
    jpeg: bytes
    width: int
    height: int


async def normalize_image_in_thread(data: bytes) -> NormalizedImage:
    return await asyncio.get_running_loop().run_in_executor(_executor, normalize_image, data)


def normalize_image(data: bytes, long_edge: int = LONG_EDGE_PIXELS) -> NormalizedImage:
    """Return `data` as a JPEG of at most `long_edge` pixels, or raise a 413 or 422 error."""
    if len(data) > MAX_UPLOAD_BYTES:
        raise PhotoTooLargeError
    try:
        image = _decode_image(data, long_edge)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except UnidentifiedImageError as error:
        is_heif = data[4:8] == b"ftyp" and data[8:12] in _HEIF_BRANDS
        raise (HeicImageError if is_heif else InvalidImageError) from error
    except (OSError, ValueError, SyntaxError, TypeError, struct.error) as error:
        raise InvalidImageError from error
    # Pillow would otherwise copy some entries, such as the JPEG comment, into the new file.
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return NormalizedImage(output.getvalue(), image.width, image.height)


def _decode_image(data: bytes, long_edge: int) -> Image.Image:
    image: Image.Image = Image.open(io.BytesIO(data), formats=_ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError
    icc_profile = image.info.get("icc_profile")
    # JPEG decodes several times faster at 1/2, 1/4 or 1/8 scale.
    scale = long_edge / max(image.size)
    image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    ImageOps.exif_transpose(image, in_place=True)
    image = _flatten_image(image)
    image.thumbnail((long_edge, long_edge))
    return _convert_to_srgb(image, icc_profile)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque 8-bit image in mode L, RGB or CMYK. Transparency becomes white."""
    if image.mode == "I;16":
        # A plain conversion clips 16-bit values at 255 instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGB", image.size, "white")
        foreground = image.convert("RGBA")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile and (transform := _build_srgb_transform(icc_profile, image.mode)):
        return transform.apply(image)
    return image if image.mode == "RGB" else image.convert("RGB")


# Building a transform takes several milliseconds, and cameras use few distinct profiles.
@lru_cache(maxsize=8)
def _build_srgb_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Return None if `icc_profile` is already sRGB, is damaged or does not match `mode`."""
    try:
        profile = ImageCms.getOpenProfile(io.BytesIO(icc_profile))
        if ImageCms.getProfileDescription(profile).startswith("sRGB"):
            return None
        return ImageCms.buildTransform(profile, _SRGB_PROFILE, mode, "RGB")
    except ImageCms.PyCMSError:
        # Viewers ignore such a profile too, so the unconverted image is what the learner saw.
        return None
