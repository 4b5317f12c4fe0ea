from django.conf import settings
from django.db import models

from bleibe.geography.countries import Country
from bleibe.geography.points import Point

MAX_LABEL_LENGTH = 40
MAX_PLACE_COUNT = 5


class TravelMode(models.TextChoices):
    TRANSIT = "transit"
    BIKE = "bike"
    CAR = "car"
    WALK = "walk"


class CommutePlace(models.Model):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="commute_places"
    )
    label = models.CharField(max_length=MAX_LABEL_LENGTH)
    mode = models.CharField(max_length=8, choices=TravelMode)
    lat = models.FloatField()
    lng = models.FloatField()
    # Both are empty for a place that was set with a map pin.
    country = models.CharField(max_length=2, choices=Country, blank=True)
    postcode = models.CharField(max_length=5, blank=True)

    class Meta:
        ordering = ("id",)

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
