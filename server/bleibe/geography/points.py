import math
from dataclasses import dataclass

EARTH_RADIUS_KM = 6371.0
KM_PER_DEGREE_LAT = math.radians(EARTH_RADIUS_KM)

# A cell is 500 m high, and 440 to 545 m wide between Flensburg and Chiasso.
GRID_LAT_STEP = 0.0045
GRID_LNG_STEP = 0.007


@dataclass(frozen=True, slots=True)
class Point:
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class BoundingBox:
    south: float
    west: float
    north: float
    east: float


def calculate_distance_km(origin: Point, destination: Point) -> float:
    """Return the great-circle distance, by the haversine formula."""
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def snap_to_grid(point: Point) -> Point:
    """Return the centre of the grid cell that contains `point`.

    The grid is fixed, so repeated requests reveal nothing more; random noise would average out.
    """
    return Point(
        lat=round(round(point.lat / GRID_LAT_STEP) * GRID_LAT_STEP, 4),
        lng=round(round(point.lng / GRID_LNG_STEP) * GRID_LNG_STEP, 4),
    )


def get_bounding_box(center: Point, radius_km: float) -> BoundingBox:
    lat_offset = radius_km / KM_PER_DEGREE_LAT
    lng_offset = lat_offset / math.cos(math.radians(center.lat))
    return BoundingBox(
        south=center.lat - lat_offset,
        west=center.lng - lng_offset,
        north=center.lat + lat_offset,
        east=center.lng + lng_offset,
    )
