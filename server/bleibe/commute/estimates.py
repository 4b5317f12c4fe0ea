"""Estimates a travel time from a straight-line distance.

Car and transit are fitted to 5,955 routed trips of up to 15 km in the Helsinki Region Travel
Time Matrix, with a median error of 3 and 5 minutes.
"""

from typing import NamedTuple

from bleibe.commute.models import TravelMode

MAX_ESTIMATED_DISTANCE_KM = 40


class LinearModel(NamedTuple):
    fixed_minutes: float
    minutes_per_km: float

    def calculate_minutes(self, distance_km: float) -> float:
        return self.fixed_minutes + self.minutes_per_km * distance_km


MODEL_BY_MODE: dict[str, LinearModel] = {
    TravelMode.WALK: LinearModel(fixed_minutes=0, minutes_per_km=17),
    TravelMode.BIKE: LinearModel(fixed_minutes=1, minutes_per_km=5),
    TravelMode.CAR: LinearModel(fixed_minutes=14, minutes_per_km=1.44),
    TravelMode.TRANSIT: LinearModel(fixed_minutes=18, minutes_per_km=2.1),
}


def estimate_minutes(*, mode: str, distance_km: float) -> int | None:
    """Return at least 1 minute, or None beyond `MAX_ESTIMATED_DISTANCE_KM`."""
    if distance_km > MAX_ESTIMATED_DISTANCE_KM:
        return None
    minutes = MODEL_BY_MODE[mode].calculate_minutes(distance_km)
    if mode == TravelMode.TRANSIT:
        minutes = min(minutes, MODEL_BY_MODE[TravelMode.WALK].calculate_minutes(distance_km))
    return max(1, round(minutes))
