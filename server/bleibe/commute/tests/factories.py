import factory

from bleibe.accounts.tests.factories import UserFactory
from bleibe.commute.models import CommutePlace, TravelMode


class CommutePlaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CommutePlace

    user = factory.SubFactory(UserFactory)
    label = "Office"
    mode = TravelMode.TRANSIT
    lat = 52.52
    lng = 13.405
