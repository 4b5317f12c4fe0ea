from datetime import date
from decimal import Decimal

import factory
from django.utils import timezone

from bleibe.accounts.tests.factories import UserFactory
from bleibe.city_stats.models import HomeType
from bleibe.geography.points import snap_to_grid
from bleibe.geography.selectors import get_places
from bleibe.listings.models import Listing, ListingPhoto, ListingState
from bleibe.media.tests.factories import PhotoFileFactory


class ListingFactory(factory.django.DjangoModelFactory):
    """A published flat in Berlin with one photo. `country` and `postcode` select the city."""

    class Meta:
        model = Listing
        skip_postgeneration_save = True

    class Params:
        place = factory.LazyAttribute(
            lambda listing: get_places(country=listing.country, postcode=listing.postcode)[0]
        )
        point = factory.LazyAttribute(lambda listing: snap_to_grid(listing.place.point))
        draft = factory.Trait(
            state=ListingState.DRAFT, approved_revision=None, published_at=None, submitted_at=None
        )
        pending = factory.Trait(
            state=ListingState.PENDING, approved_revision=None, published_at=None
        )
        rejected = factory.Trait(
            state=ListingState.REJECTED,
            approved_revision=None,
            published_at=None,
            reject_reason="The photos show a different flat.",
        )
        # Published before, with an edit in review.
        edited = factory.Trait(state=ListingState.PENDING, revision=2)
        closed = factory.Trait(
            state=ListingState.CLOSED, closed_at=factory.LazyFunction(timezone.now)
        )

    owner = factory.SubFactory(UserFactory)
    type = HomeType.FLAT
    country = "DE"
    postcode = "12047"
    city_id = factory.SelfAttribute("place.city.id")
    district = "Neukölln"
    street = "Weserstraße 12"
    approximate_lat = factory.SelfAttribute("point.lat")
    approximate_lng = factory.SelfAttribute("point.lng")
    area_m2 = Decimal(58)
    rooms = Decimal(2)
    cold_rent = Decimal(880)
    utilities = Decimal(210)
    deposit = Decimal(2640)
    available_from = date(2027, 3, 1)
    registration_possible = True
    description = "Helle Altbauwohnung mit Balkon."
    cover_photo = factory.SubFactory(PhotoFileFactory, owner=factory.SelfAttribute("..owner"))
    state = ListingState.PUBLISHED
    approved_revision = 1
    submitted_at = factory.LazyFunction(timezone.now)
    published_at = factory.LazyFunction(timezone.now)

    @factory.post_generation
    def attach_cover_photo(self, create, extracted, **kwargs):
        if create and self.cover_photo:
            ListingPhoto.objects.create(listing=self, file=self.cover_photo, position=0)
