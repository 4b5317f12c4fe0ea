from collections.abc import Sequence

from django.db.models import Exists, ForeignObjectRel, OuterRef, QuerySet, Sum

from bleibe.accounts.models import User
from bleibe.media.errors import UnknownFileRefError
from bleibe.media.models import MediaFile


def get_owned_files(*, owner: User, file_refs: Sequence[str], media_kind: str) -> list[MediaFile]:
    """Return the files in the order of `file_refs`.

    Another user's file and a file of another kind raise the same error as a missing one.
    """
    files_by_ref = MediaFile.objects.filter(owner=owner, media_kind=media_kind).in_bulk(
        file_refs, field_name="file_ref"
    )
    if files_by_ref.keys() != set(file_refs):
        raise UnknownFileRefError
    return [files_by_ref[file_ref] for file_ref in file_refs]


def get_upload_total_bytes(*, owner: User) -> int:
    totals = MediaFile.objects.filter(owner=owner).aggregate(total=Sum("size_bytes", default=0))
    return int(totals["total"])


def get_unattached_files() -> QuerySet[MediaFile]:
    """Return the files that no foreign key references, whichever app declares it."""
    media_files = MediaFile.objects.all()
    for relation in MediaFile._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel) and not relation.many_to_many:
            references = relation.field.model._base_manager.filter(
                **{relation.field.name: OuterRef("pk")}
            )
            media_files = media_files.filter(~Exists(references))
    return media_files
