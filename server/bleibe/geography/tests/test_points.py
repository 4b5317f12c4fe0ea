import pytest
from hypothesis import given, settings, strategies

from bleibe.geography.points import Point, calculate_distance_km, get_bounding_box, snap_to_grid

BERLIN = Point(52.52, 13.405)
MUNICH = Point(48.137, 11.575)
points_in_coverage = strategies.builds(
    Point, strategies.floats(45.8, 55.1), strategies.floats(5.8, 17.2)
)


def test_berlin_is_504_km_from_munich():
    assert round(calculate_distance_km(BERLIN, MUNICH)) == 504


def test_neighbouring_houses_snap_to_the_same_point():
    assert snap_to_grid(Point(52.4871, 13.4321)) == Point(52.488, 13.433)
    assert snap_to_grid(Point(52.4893, 13.4352)) == Point(52.488, 13.433)


@settings(derandomize=True, deadline=None)
@given(points_in_coverage)
def test_snapping_moves_a_point_by_less_than_400_m(point):
    assert calculate_distance_km(point, snap_to_grid(point)) < 0.4


@settings(derandomize=True, deadline=None)
@given(points_in_coverage)
def test_snapping_twice_changes_nothing(point):
    assert snap_to_grid(snap_to_grid(point)) == snap_to_grid(point)


def test_bounding_box_extends_by_the_radius():
    box = get_bounding_box(BERLIN, 10)

    assert calculate_distance_km(BERLIN, Point(box.north, BERLIN.lng)) == pytest.approx(10)
    assert calculate_distance_km(BERLIN, Point(BERLIN.lat, box.west)) == pytest.approx(10)
