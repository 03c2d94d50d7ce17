"""Marker placement on a raster, which handles concave and self-intersecting polygons alike."""

from collections.abc import Sequence

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

Point = tuple[float, float]
Polygon = Sequence[Point]

GRID_SIZE = 128
# About 2% by 2% of the photo. Anything smaller cannot be tapped on a phone.
MIN_AREA_CELLS = 9


def rasterize_polygon(polygon: Polygon) -> Image.Image:
    """Return a mask of the cells whose area is almost entirely inside `polygon`."""
    scale = 4
    size = GRID_SIZE * scale
    mask = Image.new("L", (size, size))
    ImageDraw.Draw(mask).polygon([(x * size, y * size) for x, y in polygon], fill=255)
    return mask.reduce(scale).point(lambda coverage: 255 if coverage > 224 else 0)


def count_cells(mask: Image.Image) -> int:
    return mask.histogram()[255]


def is_tappable(polygon: Polygon) -> bool:
    return len(polygon) >= 3 and count_cells(rasterize_polygon(polygon)) >= MIN_AREA_CELLS


def sort_largest_first(polygons: Sequence[Polygon]) -> list[int]:
    """Return the indexes of `polygons` in descending order of area."""
    areas = [count_cells(rasterize_polygon(polygon)) for polygon in polygons]
    return sorted(range(len(polygons)), key=areas.__getitem__, reverse=True)


def find_innermost_point(mask: Image.Image) -> Point:
    """Return the centre of a cell that is farthest from the edges of the non-empty `mask`."""
    # The border makes the photo's edge erode the mask like any other edge.
    core = ImageOps.expand(mask, border=1)
    while (eroded := core.filter(ImageFilter.MinFilter(3))).getbbox():
        core = eroded
    cell_indexes = [index for index, value in enumerate(core.tobytes()) if value]
    row, column = divmod(cell_indexes[len(cell_indexes) // 2], core.width)
    return round((column - 0.5) / GRID_SIZE, 4), round((row - 0.5) / GRID_SIZE, 4)


def find_marker_positions(polygons: Sequence[Polygon]) -> list[Point]:
    """Return a point inside each tappable polygon, outside any smaller polygon where possible."""
    masks = [rasterize_polygon(polygon) for polygon in polygons]
    positions = []
    for mask in masks:
        uncovered = mask
        for other_mask in masks:
            if count_cells(other_mask) < count_cells(mask):
                uncovered = ImageChops.subtract(uncovered, other_mask)
        positions.append(find_innermost_point(uncovered if uncovered.getbbox() else mask))
    return positions
