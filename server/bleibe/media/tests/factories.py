import factory

from bleibe.accounts.tests.factories import UserFactory
from bleibe.media.models import MediaFile, MediaKind, Variant
from bleibe.media.storage import write_files

PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"


class PhotoFileFactory(factory.django.DjangoModelFactory):
    """A row without files on disk."""

    class Meta:
        model = MediaFile

    owner = factory.SubFactory(UserFactory)
    media_kind = MediaKind.PHOTO
    mime = "image/jpeg"
    size_bytes = 200_000
    width = 1200
    height = 800
    blurhash = "LEHV6nWB2yk8pyo0adR*.7kCMdnj"
    dhash = factory.Faker("md5")


class DocumentFileFactory(factory.django.DjangoModelFactory):
    """A row with `PDF_CONTENT` on disk."""

    class Meta:
        model = MediaFile
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    media_kind = MediaKind.DOCUMENT
    mime = "application/pdf"
    size_bytes = len(PDF_CONTENT)

    @factory.post_generation
    def content(self, create, extracted):
        write_files(self, {Variant.FULL: extracted or PDF_CONTENT})
