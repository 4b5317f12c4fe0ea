from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bleibe.media.models import MediaFile, MediaKind


class PhotoSerializer(serializers.Serializer[MediaFile]):
    """A photo. `url` has at most 1,600 pixels a side, and `cardUrl` is under 60 KB."""

    url = serializers.CharField()
    cardUrl = serializers.CharField(source="card_url")
    blurhash = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class UploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(help_text="A JPEG, or for a document also a PDF, of up to 10 MB.")
    mediaKind = serializers.ChoiceField(source="media_kind", choices=MediaKind.choices)


class MediaFileSerializer(serializers.Serializer[MediaFile]):
    fileRef = serializers.CharField(source="file_ref")
    mediaKind = serializers.ChoiceField(source="media_kind", choices=MediaKind.choices)
    mime = serializers.CharField()
    sizeBytes = serializers.IntegerField(source="size_bytes")
    photo = serializers.SerializerMethodField()

    @extend_schema_field(PhotoSerializer(allow_null=True))
    def get_photo(self, media_file: MediaFile) -> dict[str, Any] | None:
        is_photo = media_file.media_kind == MediaKind.PHOTO
        return PhotoSerializer(media_file).data if is_photo else None
