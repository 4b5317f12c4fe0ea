import io
from random import Random

import pytest
from PIL import ExifTags, Image, ImageCms

from bleibe.core.tests.responses import get_refusal
from bleibe.media.models import MediaFile
from bleibe.media.tests.factories import PDF_CONTENT
from bleibe.media.tests.uploads import create_image, encode_image, upload_file

RED = pytest.approx((255, 0, 0), abs=8)
BLUE = pytest.approx((0, 0, 255), abs=8)


def fetch_stored_bytes(client, content, url_name="url"):
    photo = upload_file(client, content).json()["photo"]
    return client.get(photo[url_name]).getvalue()


def fetch_stored_image(client, content):
    return Image.open(io.BytesIO(fetch_stored_bytes(client, content)))


def test_sideways_photo_is_stored_upright(user_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = fetch_stored_image(user_client, encode_image(create_image(), exif=exif))

    assert image.size == (200, 300)
    assert (image.getpixel((100, 50)), image.getpixel((100, 250))) == (RED, BLUE)


def test_cmyk_photo_keeps_its_colours(user_client):
    image = fetch_stored_image(user_client, encode_image(create_image().convert("CMYK")))

    assert (image.getpixel((50, 100)), image.getpixel((250, 100))) == (RED, BLUE)


def test_mpo_photo_keeps_only_its_first_frame(user_client):
    depth_map = Image.new("RGB", (300, 200), "gray")
    content = encode_image(create_image(), "MPO", save_all=True, append_images=[depth_map])

    image = fetch_stored_image(user_client, content)

    assert (image.format, image.getpixel((50, 100))) == ("JPEG", RED)


def test_48_megapixel_photo_is_scaled_to_gallery_size(user_client):
    image = fetch_stored_image(user_client, encode_image(create_image((8000, 6000))))

    assert image.size == (1600, 1200)
    assert image.getpixel((1200, 600)) == BLUE


def test_small_photo_is_not_enlarged(user_client):
    assert fetch_stored_image(user_client, encode_image(create_image())).size == (300, 200)


def test_photo_with_a_damaged_colour_profile_is_accepted(user_client):
    image = fetch_stored_image(user_client, encode_image(create_image(), icc_profile=b"damaged"))

    assert image.getpixel((50, 100)) == RED


def test_photo_with_damaged_exif_is_accepted(user_client):
    content = encode_image(create_image(), exif=b"Exif\x00\x00damaged")

    assert fetch_stored_image(user_client, content).size == (300, 200)


def test_sideways_photo_with_a_mistyped_exif_tag_is_stored_upright(user_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.ImageDescription] = "abc"
    # Gives the text the tag number of ImageWidth, which must be an integer.
    damaged_exif = exif.tobytes().replace(b"\x01\x0e", b"\x01\x00")

    image = fetch_stored_image(user_client, encode_image(create_image(), exif=damaged_exif))

    assert image.size == (200, 300)


@pytest.mark.parametrize("url_name", ["url", "cardUrl"])
def test_all_metadata_is_removed(user_client, url_name):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "Weserstrasse 12"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 29.0, 13.0)}
    content = encode_image(
        create_image(),
        exif=exif,
        comment="Weserstrasse 12",
        xmp=b"<x:xmpmeta>Weserstrasse 12</x:xmpmeta>",
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )

    stored_bytes = fetch_stored_bytes(user_client, content + b"Weserstrasse 12", url_name)

    assert b"Weserstrasse" not in stored_bytes
    assert [marker for marker, _ in Image.open(io.BytesIO(stored_bytes)).applist] == ["APP0"]


def test_card_of_pure_noise_is_under_60_kb(user_client):
    noise = Image.frombytes("RGB", (900, 900), Random(1).randbytes(900 * 900 * 3))

    assert len(fetch_stored_bytes(user_client, encode_image(noise), "cardUrl")) < 60_000


def test_photo_reports_its_size_and_blurhash(user_client):
    photo = upload_file(user_client, encode_image(Image.new("RGB", (300, 200)))).json()["photo"]

    assert (photo["width"], photo["height"]) == (300, 200)
    assert photo["blurhash"] == "L00000fQfQfQfQfQfQfQfQfQfQfQ"


def test_dhash_survives_scaling_and_tells_pictures_apart(user_client):
    gradient = Image.linear_gradient("L")
    for image in (gradient, gradient.resize((120, 120)), gradient.rotate(90)):
        upload_file(user_client, encode_image(image))

    original, scaled, rotated = MediaFile.objects.order_by("pk").values_list("dhash", flat=True)

    assert original == scaled != rotated


@pytest.mark.parametrize("is_progressive", [False, True])
@pytest.mark.parametrize("kept_fraction", [0.005, 0.1, 0.9])
def test_truncated_photo_is_refused(user_client, kept_fraction, is_progressive):
    content = encode_image(Image.radial_gradient("L"), progressive=is_progressive)

    response = upload_file(user_client, content[: int(len(content) * kept_fraction)])

    assert get_refusal(response) == (400, "unreadable_file")


@pytest.mark.parametrize(
    "content",
    [encode_image(create_image(), "PNG"), b"\x00\x00\x00\x18ftypheic", PDF_CONTENT, b"<svg/>"],
    ids=["png", "heic", "pdf", "svg"],
)
def test_other_type_under_a_jpeg_name_is_refused(user_client, content):
    assert get_refusal(upload_file(user_client, content)) == (415, "unsupported_file_type")


def test_jpeg_under_another_name_is_accepted(user_client):
    response = upload_file(
        user_client, encode_image(create_image()), name="a.png", mime="image/png"
    )

    assert (response.status_code, response.json()["mime"]) == (201, "image/jpeg")


@pytest.mark.parametrize("side", [8_001, 60_000])
def test_photo_over_64_megapixels_is_refused_from_its_header(user_client, side):
    content = bytearray(encode_image(create_image()))
    size_offset = content.index(b"\xff\xc0") + 5
    content[size_offset : size_offset + 4] = side.to_bytes(2) * 2

    assert get_refusal(upload_file(user_client, bytes(content))) == (413, "image_too_large")
