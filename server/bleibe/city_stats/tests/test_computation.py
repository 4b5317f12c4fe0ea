from decimal import Decimal

from bleibe.city_stats.computation import RentSample, compute_city_stats, compute_size_bands


def build_samples(rents_per_m2, *, area=50, utilities=150):
    return [
        RentSample(Decimal(area), Decimal(area * rent), Decimal(utilities)) for rent in rents_per_m2
    ]


def compute_stats(samples):
    return compute_city_stats(city_id=1, home_type="flat", samples=samples)


def test_quartiles_interpolate_between_samples():
    stats = compute_stats(build_samples([10, 12, 14, 20]))

    assert (stats.p25, stats.median_cold_per_m2, stats.p75) == (11.5, 13, 15.5)


def test_single_sample_is_its_own_quartiles():
    stats = compute_stats(build_samples([12]))

    assert (stats.p25, stats.median_cold_per_m2, stats.p75) == (12, 12, 12)


def test_utilities_of_zero_are_left_out_of_the_utilities_median():
    stats = compute_stats(build_samples([10, 11], utilities=0) + build_samples([12], utilities=175))

    assert (stats.median_util_per_m2, stats.utilities_sample_size, stats.sample_size) == (3.5, 1, 3)


def test_outlier_joins_the_last_bin_without_stretching_the_scale():
    stats = compute_stats(build_samples([12, 13, 14, 15, 900]))

    assert (stats.distribution_start, stats.distribution_step) == (Decimal("9.8"), Decimal("0.6"))
    assert stats.distribution_counts == [0, 0, 0, 1, 0, 1, 0, 1, 1, 0, 0, 0, 0, 1]


def test_size_band_needs_ten_samples():
    samples = build_samples([25] * 10, area=29) + build_samples([14] * 9, area=30)

    bands = compute_size_bands(city_stats=compute_stats(samples), samples=samples)

    assert [(band.min_area_m2, band.max_area_m2, band.median_cold_per_m2) for band in bands] == [
        (0, 30, 25)
    ]


def test_largest_size_band_has_no_maximum():
    samples = build_samples([13] * 10, area=400)

    [band] = compute_size_bands(city_stats=compute_stats(samples), samples=samples)

    assert (band.min_area_m2, band.max_area_m2) == (120, None)
