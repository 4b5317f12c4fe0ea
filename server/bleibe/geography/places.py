"""The bundled postcode and city table. `data/README.md` names its sources."""

import gzip
import json
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

from bleibe.geography.points import Point

PLACE_TABLE_PATH = Path(__file__).parent / "data" / "places.json.gz"


@dataclass(frozen=True, slots=True)
class City:
    id: int
    name: str
    country: str
    region: str
    point: Point
    population: int
    names_by_language: Mapping[str, str] = field(compare=False, repr=False)
    alternate_names: Sequence[str] = field(compare=False, repr=False)

    def get_name(self, language: str) -> str:
        return self.names_by_language.get(language, self.name)


@dataclass(frozen=True, slots=True)
class Place:
    """The part of one city that one postcode covers."""

    postcode: str
    city: City
    district: str | None
    point: Point


@dataclass(frozen=True, slots=True)
class PlaceTable:
    # Both the cities and the places of a postcode are ordered by descending population.
    cities_by_id: Mapping[int, City]
    places_by_postcode: Mapping[tuple[str, str], Sequence[Place]]


@cache
def load_place_table() -> PlaceTable:
    cities_by_id = {}
    places_by_postcode = defaultdict(list)
    for record in json.loads(gzip.decompress(PLACE_TABLE_PATH.read_bytes())):
        city = City(
            id=record["id"],
            name=record["name"],
            country=record["country"],
            region=record["region"],
            point=Point(*record["point"]),
            population=record["population"],
            names_by_language=record["names_by_language"],
            alternate_names=tuple(record["alternate_names"]),
        )
        cities_by_id[city.id] = city
        for postcode, district, lat, lng in record["places"]:
            place = Place(postcode=postcode, city=city, district=district, point=Point(lat, lng))
            places_by_postcode[city.country, postcode].append(place)
    return PlaceTable(cities_by_id=cities_by_id, places_by_postcode=dict(places_by_postcode))
