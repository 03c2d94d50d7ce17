"""Recognizes the sample photos after resizing and re-encoding, by comparing thumbnails."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageChops, ImageStat

from dev.fake_model.samples import DESK_SCENE_NAME
from ojeada.settings import SERVER_DIRECTORY

PHOTO_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "photos"
THUMBNAIL_SIZE = (8, 8)
# Decoding at a lower scale shifts the thumbnail's cells.
MIN_DECODED_SIZE = (128, 128)
# Both thresholds are in 8-bit channel values.
MAX_MEAN_DIFFERENCE = 10
MAX_BLANK_DEVIATION = 3


def _create_thumbnail(jpeg: bytes) -> Image.Image:
    with Image.open(BytesIO(jpeg)) as image:
        image.draft("RGB", MIN_DECODED_SIZE)
        return image.convert("RGB").resize(THUMBNAIL_SIZE, Image.Resampling.BOX)


@cache
def _load_thumbnails() -> dict[str, Image.Image]:
    paths = PHOTO_DIRECTORY.glob("*.jpg")
    return {path.stem: _create_thumbnail(path.read_bytes()) for path in paths}


def identify_scene(jpeg: bytes) -> str | None:
    """Return the name of the sample scene, the desk's for any other photo, or None if blank."""
    thumbnail = _create_thumbnail(jpeg)
    if max(ImageStat.Stat(thumbnail).stddev) <= MAX_BLANK_DEVIATION:
        return None
    for name, sample in _load_thumbnails().items():
        difference = ImageStat.Stat(ImageChops.difference(thumbnail, sample))
        if max(difference.mean) <= MAX_MEAN_DIFFERENCE:
            return name
    return DESK_SCENE_NAME
