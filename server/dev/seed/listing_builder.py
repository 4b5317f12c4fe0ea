"""Builds plausible, published listings from a seeded random generator."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from itertools import cycle
from random import Random

from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.city_stats.models import HomeType
from bleibe.geography.points import Point, snap_to_grid
from bleibe.geography.selectors import get_places
from bleibe.listings.models import Listing, ListingPhoto, ListingState
from bleibe.media.models import MediaFile
from dev.seed.descriptions import compose_description
from dev.seed.files import copy_media_file
from dev.seed.markets import Market

AREA_RANGE_BY_ROOMS = {"1": (26, 42), "1.5": (36, 48), "2": (46, 66), "3": (66, 90), "4": (88, 118)}
ROOMS_WEIGHTS = (4, 2, 8, 5, 2)
SHARED_ROOM_AREA_RANGE = (11, 26)
SUBLET_SURCHARGE = 1.2
MAX_PIN_OFFSET_DEGREES = 0.006


@dataclass(frozen=True)
class Pricing:
    """Multiples of the market's rent, of the usual utilities, and of the cold rent."""

    rent_ratio: float = 1.0
    utilities_ratio: float = 1.0
    deposit_months: float = 3.0


def get_month_start(*, months_ahead: int) -> date:
    today = timezone.localdate()
    years_ahead, month_index = divmod(today.month - 1 + months_ahead, 12)
    return date(today.year + years_ahead, month_index + 1, 1)


def round_amount(amount: float) -> Decimal:
    return Decimal(round(amount / 5) * 5)


@dataclass
class ListingBuilder:
    random: Random
    photos_by_room: dict[str, list[MediaFile]]
    unsaved_photos: list[ListingPhoto] = field(default_factory=list)

    def __post_init__(self) -> None:
        # Covers rotate, so that neighbouring cards differ.
        photos = self.photos_by_room
        self.flat_covers = cycle([*photos["living_room"], *photos["kitchen"][:2]])
        self.room_covers = cycle([*photos["shared_room"], *photos["bedroom"]])

    def build_listing(
        self, *, owner: User, market: Market, home_type: str, pricing: Pricing, age: timedelta
    ) -> Listing:
        """Return an unsaved listing. `save_listings` stores it with its photos."""
        published_at = timezone.now() - age
        registration_probability = 0.9 if home_type == HomeType.FLAT else 0.55
        listing = Listing(
            owner=owner,
            type=home_type,
            registration_possible=self.random.random() < registration_probability,
            state=ListingState.PUBLISHED,
            approved_revision=1,
            created_at=published_at - timedelta(hours=3),
            submitted_at=published_at - timedelta(hours=2),
            published_at=published_at,
        )
        self.set_address(listing, market)
        self.set_size_and_prices(listing, market, pricing)
        self.set_availability(listing)
        self.add_photos(listing)
        listing.description = compose_description(listing, self.random)
        return listing

    def set_address(self, listing: Listing, market: Market) -> None:
        neighborhood = self.random.choice(market.neighborhoods)
        place = get_places(country=market.country, postcode=neighborhood.postcode)[0]
        pin = Point(
            *(
                round(degrees + self.random.uniform(-1, 1) * MAX_PIN_OFFSET_DEGREES, 5)
                for degrees in (place.point.lat, place.point.lng)
            )
        )
        public_point = snap_to_grid(pin)
        listing.country, listing.city_id = market.country, place.city.id
        listing.postcode, listing.district = neighborhood.postcode, neighborhood.district
        listing.street = f"{self.random.choice(neighborhood.streets)} {self.random.randint(1, 68)}"
        listing.exact_lat, listing.exact_lng = pin.lat, pin.lng
        listing.approximate_lat, listing.approximate_lng = public_point.lat, public_point.lng

    def set_size_and_prices(self, listing: Listing, market: Market, pricing: Pricing) -> None:
        if listing.type == HomeType.ROOM:
            rooms, area = "1", self.random.randint(*SHARED_ROOM_AREA_RANGE)
            rent_per_m2, utilities_per_m2 = market.room_rent_per_m2, self.random.uniform(4.3, 6.5)
        else:
            [rooms] = self.random.choices(list(AREA_RANGE_BY_ROOMS), ROOMS_WEIGHTS)
            area = self.random.randint(*AREA_RANGE_BY_ROOMS[rooms])
            rent_per_m2, utilities_per_m2 = market.flat_rent_per_m2, self.random.uniform(2.8, 4.3)
        if listing.type == HomeType.SUBLET:
            rent_per_m2 *= SUBLET_SURCHARGE
        listing.rooms, listing.area_m2 = Decimal(rooms), Decimal(area)
        listing.cold_rent = round_amount(area * rent_per_m2 * pricing.rent_ratio)
        listing.utilities = round_amount(area * utilities_per_m2 * pricing.utilities_ratio)
        listing.deposit = round_amount(float(listing.cold_rent) * pricing.deposit_months)

    def set_availability(self, listing: Listing) -> None:
        months_ahead = self.random.choice((1, 1, 2, 2, 3))
        days_into_month = timedelta(days=self.random.choice((0, 0, 14)))
        listing.available_from = get_month_start(months_ahead=months_ahead) + days_into_month
        if listing.type == HomeType.SUBLET:
            end_month = get_month_start(months_ahead=months_ahead + self.random.randint(3, 9))
            listing.available_until = end_month - timedelta(days=1)

    def add_photos(self, listing: Listing) -> None:
        cover = next(self.room_covers if listing.type == HomeType.ROOM else self.flat_covers)
        rooms = ["kitchen", "bathroom"]
        if listing.type != HomeType.ROOM:
            rooms = ["bedroom", *rooms, "living_room"]
        originals = [cover, *(self.random.choice(self.photos_by_room[room]) for room in rooms)]
        files = [copy_media_file(photo, owner=listing.owner) for photo in dict.fromkeys(originals)]
        listing.cover_photo = files[0]
        self.unsaved_photos += [
            ListingPhoto(listing=listing, file=file, position=position)
            for position, file in enumerate(files)
        ]

    def save_listings(self, listings: list[Listing]) -> None:
        MediaFile.objects.bulk_create(photo.file for photo in self.unsaved_photos)
        Listing.objects.bulk_create(listings)
        ListingPhoto.objects.bulk_create(self.unsaved_photos)
        self.unsaved_photos = []
