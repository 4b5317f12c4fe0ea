"""Finds copies of a photo by its perceptual hash."""

from django.db.models import Q
from django.db.models.lookups import Exact

from bleibe.media.models import DHASH_BAND_LENGTH, DHASH_BANDS, MediaFile

# Hashes that differ in at most 7 bits share one of the 8 bands. Most of those up to 12 do too.
MAX_DHASH_DISTANCE = 12
# A nearly blank picture has hardly any set bits, and so resembles every other one.
MIN_SET_BIT_COUNT = 2 * MAX_DHASH_DISTANCE


def find_similar_photo_ids(photo: MediaFile) -> list[int]:
    """Return the ids of the photos that look like `photo`, by one index lookup for each band."""
    dhash = int(photo.dhash, 16)
    if dhash.bit_count() < MIN_SET_BIT_COUNT:
        return []
    shares_band = Q()
    for start_index, band in DHASH_BANDS.items():
        shares_band |= Q(Exact(band, photo.dhash[start_index : start_index + DHASH_BAND_LENGTH]))
    return [
        file_id
        for file_id, other_dhash in MediaFile.objects.filter(shares_band).values_list("pk", "dhash")
        if (dhash ^ int(other_dhash, 16)).bit_count() <= MAX_DHASH_DISTANCE
    ]
