import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.geography.selectors import find_city
from bleibe.geography.tests.cities import MUNICH_ID


def search_cities(client, **parameters):
    return client.get("/cities", parameters).json()["results"]


def search_city_names(client, **parameters):
    return [city["name"] for city in search_cities(client, **parameters)]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("München", "München"),
        ("Mu\u0308nchen", "München"),
        ("muenchen", "München"),
        ("Munchen", "München"),
        ("KÖLN", "Köln"),
        ("BERLİN", "Berlin"),
        ("zurich", "Zürich"),
        ("Giessen", "Gießen"),
        ("St.Gallen", "St. Gallen"),
        ("Sankt Pölten", "St. Pölten"),
        ("  baden baden ", "Baden-Baden"),
    ],
)
def test_case_accents_and_punctuation_do_not_matter(user_client, query, expected_name):
    assert search_city_names(user_client, query=query)[0] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Munich", "München"),
        ("Мюнхен", "München"),
        ("ميونخ", "München"),
        ("Берлін", "Berlin"),
        ("برلین", "Berlin"),
        ("Vienna", "Wien"),
        ("Viyana", "Wien"),
        ("Beč", "Wien"),
        ("Lipsk", "Leipzig"),
        ("Genf", "Genève"),
    ],
)
def test_city_is_found_by_its_name_in_another_language(user_client, query, expected_name):
    assert search_city_names(user_client, query=query)[0] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("frankfurt", "Frankfurt am Main"),
        ("ham", "Hamburg"),
        ("Mue", "München"),
        ("Дрез", "Dresden"),
    ],
)
def test_prefix_finds_the_largest_city_first(user_client, query, expected_name):
    assert search_city_names(user_client, query=query)[0] == expected_name


def test_exact_name_precedes_a_larger_city_that_starts_with_it(user_client):
    assert search_city_names(user_client, query="Biel")[:2] == ["Biel/Bienne", "Bielefeld"]


def test_later_word_of_a_name_matches(user_client):
    assert "Bad Homburg vor der Höhe" in search_city_names(user_client, query="Homburg")


@pytest.mark.parametrize("query", ["Berlin Mitte", "Berlin, Germany", "Berlin-Kreuzberg"])
def test_words_after_the_city_are_ignored(user_client, query):
    assert search_city_names(user_client, query=query)[0] == "Berlin"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("Berlinn", "Berlin"), ("Liepzig", "Leipzig"), ("Stutgart", "Stuttgart")],
)
def test_typing_error_still_finds_a_large_city(user_client, query, expected_name):
    assert search_city_names(user_client, query=query)[0] == expected_name


@pytest.mark.parametrize("query", ["10437", "١٠٤٣٧", "10437 Berlin", "D-10437"])
def test_postcode_finds_its_city(user_client, query):
    assert search_city_names(user_client, query=query) == ["Berlin"]


@pytest.mark.parametrize("query", ["%", "_", "xyzq", "00000"])
def test_query_that_names_no_city_finds_nothing(user_client, query):
    assert search_city_names(user_client, query=query) == []


def test_empty_query_lists_the_largest_cities(user_client):
    names = search_city_names(user_client, query="")

    assert names[:5] == ["Berlin", "Hamburg", "Wien", "München", "Köln"]
    assert len(names) == 20


@pytest.mark.parametrize(
    ("query", "country", "expected_name"),
    [("", "CH", "Zürich"), ("Freiburg", "CH", "Fribourg"), ("8010", "AT", "Graz")],
)
def test_country_limits_the_results(user_client, query, country, expected_name):
    cities = search_cities(user_client, query=query, country=country)

    assert cities[0]["name"] == expected_name
    assert {city["country"] for city in cities} == {country}


def test_namesakes_differ_in_region(user_client):
    cities = search_cities(user_client, query="Halle", country="DE")

    assert [city["region"] for city in cities[:2]] == ["Sachsen-Anhalt", "Nordrhein-Westfalen"]


def test_city_has_its_geonames_id_and_a_name_in_the_users_language(create_client):
    city = search_cities(create_client(UserFactory(language="uk")), query="München")[0]

    assert (city["id"], city["name"], city["localizedName"]) == ("2867714", "München", "Мюнхен")


@pytest.mark.parametrize(
    ("parameters", "field_name", "expected_code"),
    [
        ({"country": "FR"}, "country", "invalid_choice"),
        ({"query": "a" * 101}, "query", "max_length"),
    ],
)
def test_invalid_parameter_is_refused(user_client, parameters, field_name, expected_code):
    response = user_client.get("/cities", parameters)

    assert response.status_code == 400
    assert response.json()["fieldErrors"][field_name]["code"] == expected_code


@pytest.mark.parametrize("name", ["München", "Muenchen", "Munich"])
def test_find_city_gives_one_city_for_every_spelling(name):
    assert find_city(country="DE", name=name).id == MUNICH_ID


def test_find_city_prefers_the_namesake_of_the_postcode():
    assert find_city(country="DE", name="Halle", postcode="33790").region == "Nordrhein-Westfalen"


@pytest.mark.parametrize("name", ["Münch", "", "%"])
def test_find_city_needs_a_whole_name(name):
    assert find_city(country="DE", name=name) is None
