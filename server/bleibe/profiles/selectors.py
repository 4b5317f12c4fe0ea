from django.db.models import QuerySet

from bleibe.accounts.models import User
from bleibe.profiles.completeness import get_completeness
from bleibe.profiles.errors import NameRequiredError, ProfileIncompleteError
from bleibe.profiles.models import ApplicantProfile, Document


def get_profile(*, user: User) -> ApplicantProfile:
    """Return the stored profile, or an empty, unsaved one before the first edit."""
    profile = ApplicantProfile.objects.select_related("user").filter(user=user).first()
    return profile or ApplicantProfile(user=user)


def get_complete_profile(*, user: User) -> ApplicantProfile:
    """Return the profile of a user who may write letters and apply, or raise the reason why not."""
    profile = get_profile(user=user)
    completeness = get_completeness(profile)
    if not completeness.has_name:
        raise NameRequiredError
    if completeness.missing_parts:
        raise ProfileIncompleteError
    return profile


def get_documents(*, user: User) -> QuerySet[Document]:
    return user.documents.select_related("media_file")
