from bleibe.accounts.tests.factories import UserFactory
from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.geography.tests.cities import BERLIN_ID

URL = f"/city-stats?cityId={BERLIN_ID}&type=flat"


def test_free_user_gets_the_medians_without_insights(user_client):
    CityStatsFactory()

    stats = user_client.get(URL).json()

    assert (stats["medianColdPerM2"], stats["medianUtilPerM2"]) == (15, 3.5)
    assert stats["marketInsights"] is None


def test_plus_user_gets_quartiles_and_distribution(create_client):
    CityStatsFactory()

    insights = create_client(UserFactory(plus=True)).get(URL).json()["marketInsights"]

    assert (insights["p25"], insights["p75"]) == (12.9, 18.4)
    assert insights["distribution"][1] == {"minPerM2": 6.1, "maxPerM2": 7.7, "count": 1}


def test_nine_samples_give_no_figures(create_client):
    CityStatsFactory(sample_size=9, utilities_sample_size=9)

    stats = create_client(UserFactory(plus=True)).get(URL).json()

    assert stats["sampleSize"] == 9
    assert stats["medianColdPerM2"] is stats["medianUtilPerM2"] is stats["marketInsights"] is None


def test_city_without_listings_has_zero_samples(user_client):
    assert user_client.get(URL).json()["sampleSize"] == 0


def test_unknown_city_is_refused(user_client):
    response = user_client.get("/city-stats?cityId=1&type=flat")

    assert response.json()["fieldErrors"]["cityId"]["code"] == "unknown_city"
