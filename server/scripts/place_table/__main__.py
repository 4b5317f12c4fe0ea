"""Writes the bundled postcode and city table. See bleibe/geography/data/README.md."""

import gzip
import json
import sys
import zlib
from collections import defaultdict
from dataclasses import dataclass, field
from statistics import fmean, mode
from typing import Any

from bleibe.core.languages import Language
from bleibe.geography.countries import Country
from bleibe.geography.name_keys import build_name_key
from bleibe.geography.places import PLACE_TABLE_PATH
from bleibe.geography.points import calculate_distance_km
from scripts.place_table.corrections import MISMATCHED_VILLAGES
from scripts.place_table.gazetteer import (
    TOWN_RADIUS_KM,
    GazetteerEntry,
    find_gazetteer_entry,
    get_translated_name,
)
from scripts.place_table.postal_rows import PostalRow, load_postal_rows

ALTERNATE_NAMES_MIN_POPULATION = 15_000

# Above every GeoNames id, and within a signed 32-bit column.
DERIVED_ID_RANGE = range(100_000_000, 2**31)


@dataclass
class CityRows:
    entry: GazetteerEntry | None
    rows: list[PostalRow] = field(default_factory=list)


def group_rows_by_city(rows: list[PostalRow]) -> list[CityRows]:
    cities_by_entry: dict[GazetteerEntry, CityRows] = {}
    villages_by_name: dict[tuple[str, str], list[CityRows]] = defaultdict(list)
    for row in rows:
        entry = find_gazetteer_entry(country=row.country, name=row.city_name, point=row.point)
        if entry and (row.postcode, row.city_name) not in MISMATCHED_VILLAGES:
            city = cities_by_entry.setdefault(entry, CityRows(entry))
        else:
            city = get_or_add_village(row, villages_by_name[row.country, row.city_name])
        city.rows.append(row)
    villages = [village for namesakes in villages_by_name.values() for village in namesakes]
    return [*cities_by_entry.values(), *villages]


def get_or_add_village(row: PostalRow, namesakes: list[CityRows]) -> CityRows:
    for village in namesakes:
        is_nearby = calculate_distance_km(village.rows[0].point, row.point) <= TOWN_RADIUS_KM
        if is_nearby or any(other.postcode == row.postcode for other in village.rows):
            return village
    namesakes.append(CityRows(entry=None))
    return namesakes[-1]


def derive_city_id(row: PostalRow) -> int:
    """Return an id that stays the same when the table is generated again."""
    checksum = zlib.crc32(f"{row.country} {row.postcode} {row.city_name}".encode())
    return DERIVED_ID_RANGE[checksum % len(DERIVED_ID_RANGE)]


def calculate_center(rows: list[PostalRow]) -> list[float]:
    return [
        round(fmean(row.point.lat for row in rows), 4),
        round(fmean(row.point.lng for row in rows), 4),
    ]


def build_places(rows: list[PostalRow]) -> list[list[str | float | None]]:
    rows_by_postcode = defaultdict(list)
    for row in rows:
        rows_by_postcode[row.postcode].append(row)
    places: list[list[str | float | None]] = []
    for postcode, postcode_rows in rows_by_postcode.items():
        districts = {row.district for row in postcode_rows if row.district}
        district = districts.pop() if len(districts) == 1 else None
        located_rows = [row for row in postcode_rows if row.accuracy] or postcode_rows
        places.append([postcode, district, *calculate_center(located_rows)])
    return places


def build_names_by_language(*, entry: GazetteerEntry, name: str, country: str) -> dict[str, str]:
    # The local name is the German one everywhere but in parts of Switzerland.
    languages = [code for code in Language.values if code != "de" or country == Country.CH]
    names = {code: get_translated_name(entry=entry, language=code) for code in languages}
    return {code: text for code, text in names.items() if text and text != name}


def build_alternate_names(*, entry: GazetteerEntry, rows: list[PostalRow]) -> set[str]:
    names = {entry.name, *(row.city_name for row in rows)}
    if entry.population >= ALTERNATE_NAMES_MIN_POPULATION:
        names.update(entry.alternate_names)
    return names


def build_city_record(city: CityRows) -> dict[str, Any]:
    entry, rows = city.entry, city.rows
    name = mode(row.city_name for row in rows)
    record = {
        "id": derive_city_id(rows[0]),
        "name": name,
        "country": rows[0].country,
        "region": mode(row.region for row in rows),
        "point": calculate_center(rows),
        "population": 0,
        "names_by_language": {},
        "alternate_names": [],
        "places": build_places(rows),
    }
    if entry is None:
        return record
    names_by_key = {
        build_name_key(text): text for text in sorted(build_alternate_names(entry=entry, rows=rows))
    }
    names_by_key.pop(build_name_key(name))
    return record | {
        "id": entry.id,
        "point": [entry.point.lat, entry.point.lng],
        "population": entry.population,
        "names_by_language": build_names_by_language(
            entry=entry, name=name, country=rows[0].country
        ),
        "alternate_names": list(names_by_key.values()),
    }


def write_place_table() -> None:
    records = [build_city_record(city) for city in group_rows_by_city(load_postal_rows())]
    records.sort(key=lambda record: (-record["population"], record["name"], record["id"]))
    if len({record["id"] for record in records}) != len(records):
        sys.exit("Two cities have the same derived id; change the input of derive_city_id.")
    content = json.dumps(records, ensure_ascii=False, separators=(",", ":")).encode()
    # Without a timestamp, the same sources give the same bytes.
    PLACE_TABLE_PATH.write_bytes(gzip.compress(content, mtime=0))
    sys.stdout.write(f"Wrote {len(records)} cities to {PLACE_TABLE_PATH}\n")


if __name__ == "__main__":
    write_place_table()
