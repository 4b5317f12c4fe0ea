"""A sorted index of city names, for prefix search."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from difflib import get_close_matches
from functools import cache
from typing import NamedTuple

from bleibe.geography.name_keys import build_name_key, split_name_words
from bleibe.geography.places import City, load_place_table

FUZZY_MATCH_MIN_POPULATION = 50_000
FUZZY_MATCH_MIN_SIMILARITY = 0.8


class IndexEntry(NamedTuple):
    key: str
    city_id: int
    is_local_name: bool
    is_whole_name: bool


def build_entries(city: City) -> set[IndexEntry]:
    words = split_name_words(city.name)
    other_names = {*city.names_by_language.values(), *city.alternate_names}
    return {
        # One entry from each word on, so that "Homburg" finds "Bad Homburg".
        *(
            IndexEntry("".join(words[index:]), city.id, True, is_whole_name=index == 0)
            for index in range(len(words))
        ),
        # Each half of a bilingual name, such as "Biel/Bienne", is a local name too.
        *(IndexEntry(build_name_key(name), city.id, True, True) for name in city.name.split("/")),
        *(IndexEntry(build_name_key(name), city.id, False, True) for name in other_names),
    }


@cache
def build_name_index() -> Sequence[IndexEntry]:
    cities = load_place_table().cities_by_id.values()
    return sorted(entry for city in cities for entry in build_entries(city))


def find_entries_by_prefix(prefix: str) -> Sequence[IndexEntry]:
    name_index = build_name_index()
    # "~" sorts after every character of a key.
    return name_index[bisect_left(name_index, (prefix,)) : bisect_left(name_index, (f"{prefix}~",))]


@cache
def get_fuzzy_match_keys() -> frozenset[str]:
    cities_by_id = load_place_table().cities_by_id
    return frozenset(
        entry.key
        for entry in build_name_index()
        if cities_by_id[entry.city_id].population >= FUZZY_MATCH_MIN_POPULATION
    )


def find_entries_by_similarity(key: str) -> Iterator[IndexEntry]:
    """Yield the entries of large cities whose key differs from `key` by a typing error."""
    for similar_key in get_close_matches(
        key, get_fuzzy_match_keys(), cutoff=FUZZY_MATCH_MIN_SIMILARITY
    ):
        yield from (
            entry for entry in find_entries_by_prefix(similar_key) if entry.key == similar_key
        )
