"""Groups the matches in a viewport into a bounded number of markers and clusters."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import astuple, dataclass
from typing import Any, NamedTuple

from django.db.models import Avg, Count, QuerySet

from bleibe.city_stats.price_rules import PriceVerdict
from bleibe.geography.points import GRID_LAT_STEP, BoundingBox
from bleibe.listings.models import TILES_PER_DEGREE, Listing
from bleibe.listings.selectors.cards import get_price_verdicts
from bleibe.listings.selectors.filters import SearchFilters, build_box_condition, filter_listings
from bleibe.listings.selectors.search import load_published_listings

# A viewport spans between this many cells and half as many. A price marker is wider than high.
MAX_CELL_ROW_COUNT = 10
MAX_CELL_COLUMN_COUNT = 6
# The share of a phone's viewport that one cluster covers in height, and one price in width.
CLUSTER_HEIGHT_RATIO = 1 / 14
MARKER_WIDTH_RATIO = 2 / 9
# A taller viewport holds too many points to load, so the database groups it by tile.
MAX_POINT_GROUPING_LAT_SPAN = 1.0
# Smaller than the grid, so that the closest zoom separates all points.
MIN_CELL_SIZE = GRID_LAT_STEP / 2
MAX_MARKER_LISTING_IDS = 20


class ListingGroup(NamedTuple):
    lat: float
    lng: float
    listing_count: int


@dataclass(frozen=True)
class Marker:
    """The matches that share one point, represented by the cheapest."""

    listing: Listing
    verdict: PriceVerdict
    count: int
    listing_ids: list[int]


@dataclass(frozen=True)
class Cluster:
    lat: float
    lng: float
    count: int
    bounds: BoundingBox


@dataclass(frozen=True)
class MapContent:
    markers: list[Marker]
    clusters: list[Cluster]
    total_count: int


def build_map(*, filters: SearchFilters, viewport: BoundingBox) -> MapContent:
    matches = filter_listings(filters)
    is_wide = viewport.north - viewport.south > MAX_POINT_GROUPING_LAT_SPAN
    groups = _group_by_tile(matches, viewport) if is_wide else _group_by_point(matches, viewport)

    marker_groups = []
    clusters = []
    for cell in _merge_overlapping_cells(_assign_to_cells(groups, viewport), viewport):
        is_single_point = len(cell) == 1 and (not is_wide or cell[0].listing_count == 1)
        if is_single_point:
            marker_groups.append(cell[0])
        else:
            padding = 1 / TILES_PER_DEGREE if is_wide else GRID_LAT_STEP
            clusters.append(_build_cluster(cell, padding=padding))
    return MapContent(
        markers=_build_markers(matches, marker_groups),
        clusters=clusters,
        total_count=sum(group.listing_count for group in groups),
    )


def _group_by_point(listings: QuerySet[Listing], viewport: BoundingBox) -> list[ListingGroup]:
    rows: Iterable[tuple[Any, ...]] = (
        listings.filter(build_box_condition(viewport))
        .values_list("approximate_lat", "approximate_lng")
        .annotate(listing_count=Count("*"))
    )
    return [ListingGroup(*row) for row in rows]


def _group_by_tile(listings: QuerySet[Listing], viewport: BoundingBox) -> list[ListingGroup]:
    south, west, north, east = (round(edge * TILES_PER_DEGREE) for edge in astuple(viewport))
    rows = (
        listings.filter(tile_row__range=(south, north), tile_column__range=(west, east))
        .values("tile_row", "tile_column")
        .annotate(lat=Avg("approximate_lat"), lng=Avg("approximate_lng"), listing_count=Count("*"))
        .values_list("lat", "lng", "listing_count")
    )
    return [ListingGroup(*row) for row in rows]


def _assign_to_cells(groups: list[ListingGroup], viewport: BoundingBox) -> list[list[ListingGroup]]:
    lat_step = _get_cell_size((viewport.north - viewport.south) / MAX_CELL_ROW_COUNT)
    lng_step = _get_cell_size((viewport.east - viewport.west) / MAX_CELL_COLUMN_COUNT)
    cells = defaultdict(list)
    for group in groups:
        cells[group.lat // lat_step, group.lng // lng_step].append(group)
    return list(cells.values())


def _get_cell_size(min_size: float) -> float:
    """Return a power of two, so that the cells stay in place while the user pans."""
    return math.pow(2, math.ceil(math.log2(max(min_size, MIN_CELL_SIZE))))


def _merge_overlapping_cells(
    cells: list[list[ListingGroup]], viewport: BoundingBox
) -> list[list[ListingGroup]]:
    """Join cells whose centers lie so close to a shared edge that one would hide the other."""
    min_lat_gap = (viewport.north - viewport.south) * CLUSTER_HEIGHT_RATIO
    min_lng_gap = (viewport.east - viewport.west) * MARKER_WIDTH_RATIO
    cells_by_center = {_combine_groups(cell): cell for cell in cells}
    merged_cells: dict[ListingGroup, list[ListingGroup]] = defaultdict(list)
    for center in sorted(cells_by_center, key=lambda group: -group.listing_count):
        overlapping_centers = (
            other
            for other in merged_cells
            if abs(other.lat - center.lat) < min_lat_gap
            and abs(other.lng - center.lng) < min_lng_gap
        )
        merged_cells[next(overlapping_centers, center)].extend(cells_by_center[center])
    return list(merged_cells.values())


def _combine_groups(groups: list[ListingGroup]) -> ListingGroup:
    count = sum(group.listing_count for group in groups)
    return ListingGroup(
        lat=sum(group.lat * group.listing_count for group in groups) / count,
        lng=sum(group.lng * group.listing_count for group in groups) / count,
        listing_count=count,
    )


def _build_cluster(groups: list[ListingGroup], *, padding: float) -> Cluster:
    center = _combine_groups(groups)
    lats = [group.lat for group in groups]
    lngs = [group.lng for group in groups]
    return Cluster(
        lat=round(center.lat, 4),
        lng=round(center.lng, 4),
        count=center.listing_count,
        bounds=BoundingBox(
            south=round(min(lats) - padding, 4),
            west=round(min(lngs) - padding, 4),
            north=round(max(lats) + padding, 4),
            east=round(max(lngs) + padding, 4),
        ),
    )


def _build_markers(matches: QuerySet[Listing], groups: list[ListingGroup]) -> list[Marker]:
    points = {(group.lat, group.lng) for group in groups}
    rows = matches.filter(
        approximate_lat__in={lat for lat, _ in points},
        approximate_lng__in={lng for _, lng in points},
    ).values_list("warm_rent_cents", "id", "approximate_lat", "approximate_lng")
    ids_by_point = defaultdict(list)
    for _, listing_id, lat, lng in sorted(rows):
        if (lat, lng) in points:
            ids_by_point[lat, lng].append(listing_id)

    ids_by_cheapest_id = {listing_ids[0]: listing_ids for listing_ids in ids_by_point.values()}
    listings = load_published_listings(list(ids_by_cheapest_id))
    verdicts = get_price_verdicts(listings)
    return [
        Marker(
            listing=listing,
            verdict=verdicts[listing.pk],
            count=len(ids_by_cheapest_id[listing.pk]),
            listing_ids=ids_by_cheapest_id[listing.pk][:MAX_MARKER_LISTING_IDS],
        )
        for listing in listings
    ]
