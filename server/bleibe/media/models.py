import secrets

from django.conf import settings
from django.db import models
from django.utils import timezone

DHASH_LENGTH = 32
DHASH_BAND_LENGTH = 4
# The parts of `dhash` that are indexed, by their start index. Django's Substr binds its positions
# as parameters, and SQLite then does not recognise the indexed expression.
DHASH_BANDS = {
    start_index: models.Func(
        "dhash", template=f"SUBSTR(%(expressions)s, {start_index + 1}, {DHASH_BAND_LENGTH})"
    )
    for start_index in range(0, DHASH_LENGTH, DHASH_BAND_LENGTH)
}


class MediaKind(models.TextChoices):
    PHOTO = "photo"
    DOCUMENT = "document"


class Variant(models.TextChoices):
    FULL = "full"
    CARD = "card"


def generate_token() -> str:
    return secrets.token_hex(16)


class MediaFile(models.Model):
    """An upload. It is attached for as long as a foreign key of any model references it."""

    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="media_files"
    )
    file_ref = models.CharField(max_length=32, unique=True, default=generate_token)
    # Names the files on disk and a photo's URLs. Whoever has a photo's URL can load it, so the
    # URL of an unreviewed photo goes to its owner and moderators only.
    storage_key = models.CharField(max_length=32, unique=True, default=generate_token)
    media_kind = models.CharField(max_length=8, choices=MediaKind)
    mime = models.CharField(max_length=32)
    size_bytes = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    # Documents keep the defaults.
    width = models.PositiveSmallIntegerField(default=0)
    height = models.PositiveSmallIntegerField(default=0)
    blurhash = models.CharField(max_length=32, default="")
    # A 128-bit perceptual hash in hexadecimal. Copies of one picture differ in few bits.
    dhash = models.CharField(max_length=DHASH_LENGTH, default="")

    class Meta:
        indexes = [
            models.Index(band, name=f"media_file_dhash_{start_index}")
            for start_index, band in DHASH_BANDS.items()
        ]
        constraints = [
            models.CheckConstraint(
                name="media_file_kind_is_known",
                condition=models.Q(media_kind__in=MediaKind.values),
            )
        ]

    @property
    def url(self) -> str:
        return self.build_photo_url(Variant.FULL)

    @property
    def card_url(self) -> str:
        return self.build_photo_url(Variant.CARD)

    def build_photo_url(self, variant: Variant) -> str:
        return f"/media/photos/{self.storage_key}/{variant}.jpg"
