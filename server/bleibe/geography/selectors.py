import re
from collections.abc import Iterable, Iterator
from itertools import islice

from bleibe.geography.countries import Country, normalize_postcode
from bleibe.geography.name_index import (
    IndexEntry,
    find_entries_by_prefix,
    find_entries_by_similarity,
)
from bleibe.geography.name_keys import build_name_key, split_name_words
from bleibe.geography.places import City, Place, load_place_table

MAX_SEARCH_RESULT_COUNT = 20
POSTCODE_IN_QUERY_PATTERN = re.compile(r"(?<!\d)\d{4,5}(?!\d)")

# The table has no population for places with fewer than 500 inhabitants.
DEFAULT_POPULATION = 100
EXACT_MATCH_WEIGHT = 50
OTHER_NAME_WEIGHT = 0.05


def get_city(city_id: int) -> City | None:
    return load_place_table().cities_by_id.get(city_id)


def get_places(*, country: str, postcode: str) -> tuple[Place, ...]:
    """Return one place for each city that `postcode` covers, the most populous first."""
    return tuple(load_place_table().places_by_postcode.get((country, postcode), ()))


def find_city(*, country: str, name: str, postcode: str = "") -> City | None:
    """Return the city that has `name` in any spelling or language.

    Among namesakes, a city of `postcode` comes first, then the most populous.
    """
    key = build_name_key(name)
    if not key:
        return None
    entries = [
        entry for entry in find_entries_by_prefix(key) if entry.key == key and entry.is_whole_name
    ]
    namesakes = rank_cities(entries=entries, key=key, country=country)
    postcode_cities = [place.city for place in get_places(country=country, postcode=postcode)]
    return max(namesakes, key=lambda city: city in postcode_cities, default=None)


def search_cities(*, query: str, country: str | None = None) -> list[City]:
    """Return the best matches for a typed name or postcode, or the largest cities for no query."""
    cities: Iterable[City]
    if not query.strip():
        cities = load_place_table().cities_by_id.values()
    else:
        cities = search_by_postcode(query=query, country=country) or search_by_name(
            query=query, country=country
        )
    cities_in_country = (city for city in cities if country in (None, city.country))
    return list(islice(cities_in_country, MAX_SEARCH_RESULT_COUNT))


def search_by_postcode(*, query: str, country: str | None) -> list[City]:
    match = POSTCODE_IN_QUERY_PATTERN.search(query)
    if match is None:
        return []
    postcode = normalize_postcode(match.group())
    cities = [
        place.city
        for searched_country in ([country] if country else Country.values)
        for place in get_places(country=searched_country, postcode=postcode)
    ]
    return sorted(cities, key=lambda city: city.population, reverse=True)


def search_by_name(*, query: str, country: str | None) -> list[City]:
    words = [word for word in split_name_words(query) if not word.isdigit()]
    for entries, key in generate_name_matches(words):
        if cities := rank_cities(entries=entries, key=key, country=country):
            return cities
    return []


def generate_name_matches(words: list[str]) -> Iterator[tuple[Iterable[IndexEntry], str]]:
    """Yield index entries with the key that found them, from the strictest match to the loosest."""
    # Trailing words are dropped one by one, so that "Berlin Mitte" finds Berlin.
    for word_count in range(len(words), 0, -1):
        key = "".join(words[:word_count])
        yield find_entries_by_prefix(key), key
    if words:
        yield find_entries_by_similarity("".join(words)), ""


def rank_cities(*, entries: Iterable[IndexEntry], key: str, country: str | None) -> list[City]:
    cities_by_id = load_place_table().cities_by_id
    scores_by_city_id: dict[int, float] = {}
    for entry in entries:
        city = cities_by_id[entry.city_id]
        if country not in (None, city.country):
            continue
        score: float = city.population or DEFAULT_POPULATION
        if entry.key == key and entry.is_whole_name:
            score *= EXACT_MATCH_WEIGHT
        if not (entry.is_local_name and entry.is_whole_name):
            score *= OTHER_NAME_WEIGHT
        scores_by_city_id[city.id] = max(score, scores_by_city_id.get(city.id, 0))
    city_ids = sorted(scores_by_city_id, key=scores_by_city_id.__getitem__, reverse=True)
    return [cities_by_id[city_id] for city_id in city_ids]
