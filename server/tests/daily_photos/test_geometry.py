import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from ojeada.daily_photos.geometry import find_marker_positions, is_tappable

U_SHAPE = [(0, 0), (0.2, 0), (0.2, 0.8), (0.8, 0.8), (0.8, 0), (1, 0), (1, 1), (0, 1)]
FULL_PHOTO = [(0, 0), (1, 0), (1, 1), (0, 1)]
CENTRE_SQUARE = [(0.3, 0.3), (0.7, 0.3), (0.7, 0.7), (0.3, 0.7)]

coordinates = st.integers(0, 100).map(lambda percent: percent / 100)


def contains_point(polygon, point):
    x, y = point
    edges = zip(polygon, polygon[1:] + polygon[:1], strict=True)
    crossing_count = sum(
        (y1 > y) != (y2 > y) and x < x1 + (y - y1) * (x2 - x1) / (y2 - y1)
        for (x1, y1), (x2, y2) in edges
    )
    return crossing_count % 2 == 1


def test_marker_of_a_concave_polygon_is_inside_it():
    [position] = find_marker_positions([U_SHAPE])

    assert contains_point(U_SHAPE, position)


def test_marker_avoids_a_smaller_polygon_on_top():
    outer_position, inner_position = find_marker_positions([FULL_PHOTO, CENTRE_SQUARE])

    assert not contains_point(CENTRE_SQUARE, outer_position)
    assert contains_point(CENTRE_SQUARE, inner_position)


@pytest.mark.parametrize(
    "polygon",
    [[], [(0, 0), (1, 1)], [(0, 0), (0.5, 0.5), (1, 1)], [(0.5, 0.5), (0.51, 0.5), (0.5, 0.51)]],
)
def test_polygon_with_almost_no_area_is_not_tappable(polygon):
    assert not is_tappable(polygon)


@settings(max_examples=50)
@given(st.lists(st.tuples(coordinates, coordinates), min_size=3, max_size=7, unique=True))
def test_marker_is_inside_every_tappable_polygon(polygon):
    assume(is_tappable(polygon))

    assert contains_point(polygon, find_marker_positions([polygon])[0])
