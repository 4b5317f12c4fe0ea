import io
from pathlib import Path

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from PIL import Image, ImageEnhance

from bleibe.media.images import encode_jpeg
from bleibe.media.processing import process_photo
from bleibe.media.similarity import find_similar_photo_ids
from bleibe.media.tests.factories import PhotoFileFactory

pytestmark = pytest.mark.django_db

PHOTO_DIRECTORY = Path(__file__).parents[3] / "dev/seed/photos"
DHASH = 0x9C3A5E71B2D4F0867A1CE3590D6B48F2


def create_photo(content):
    return PhotoFileFactory(dhash=process_photo(content).dhash)


def create_photo_with_flipped_bits(mask):
    return PhotoFileFactory(dhash=f"{DHASH ^ mask:032x}")


def test_smaller_and_brighter_copy_is_found_and_another_room_is_not():
    content = (PHOTO_DIRECTORY / "kitchen_01.jpg").read_bytes()
    original = create_photo(content)
    create_photo((PHOTO_DIRECTORY / "kitchen_02.jpg").read_bytes())
    image = ImageEnhance.Brightness(Image.open(io.BytesIO(content)).reduce(2)).enhance(1.1)

    copy = create_photo(encode_jpeg(image, quality=50))

    assert sorted(find_similar_photo_ids(copy)) == [original.pk, copy.pk]


@pytest.mark.parametrize(
    ("mask", "is_expected"),
    [(0x0001_0001_0001_0001_0001_0001_0001_0000, True), (0xFFF, True), (0x1FFF, False)],
    ids=["7 bits in 7 bands", "12 bits", "13 bits"],
)
def test_distance_decides(mask, is_expected):
    original = create_photo_with_flipped_bits(0)

    similar_ids = find_similar_photo_ids(create_photo_with_flipped_bits(mask))

    assert (original.pk in similar_ids) is is_expected


def test_blank_pictures_are_not_copies():
    content = encode_jpeg(Image.new("RGB", (800, 600), "white"), quality=80)
    create_photo(content)

    assert find_similar_photo_ids(create_photo(content)) == []


@pytest.mark.skipif(connection.vendor != "sqlite", reason="Reads SQLite's query plan.")
def test_lookup_uses_an_index_for_each_band():
    photo = create_photo_with_flipped_bits(0)
    with CaptureQueriesContext(connection) as queries:
        find_similar_photo_ids(photo)

    with connection.cursor() as cursor:
        plan = str(cursor.execute(f"EXPLAIN QUERY PLAN {queries[0]['sql']}").fetchall())

    assert plan.count("USING INDEX media_file_dhash_") == 8
