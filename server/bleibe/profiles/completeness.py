"""The completion meter of a profile."""

from dataclasses import dataclass

from django.db import models

from bleibe.profiles.models import ApplicantProfile, DocumentKind


class ProfilePart(models.TextChoices):
    OCCUPATION = "occupation"
    INCOME = "income"
    HOUSEHOLD = "household"
    MOVE_IN_DATE = "move_in_date"
    ID_DOCUMENT = "id_document"
    INCOME_DOCUMENT = "income_document"


@dataclass(frozen=True)
class Completeness:
    missing_parts: list[ProfilePart]
    # The name is required to apply, but is not a part of the meter.
    has_name: bool

    @property
    def percentage(self) -> int:
        return round(100 * (1 - len(self.missing_parts) / len(ProfilePart)))

    @property
    def can_apply(self) -> bool:
        return self.has_name and not self.missing_parts


def get_completeness(profile: ApplicantProfile) -> Completeness:
    document_kinds = set(profile.user.documents.values_list("kind", flat=True))
    is_present_by_part = {
        ProfilePart.OCCUPATION: bool(profile.occupation),
        ProfilePart.INCOME: profile.net_income_monthly is not None,
        ProfilePart.HOUSEHOLD: profile.household_adults is not None,
        ProfilePart.MOVE_IN_DATE: profile.move_in_date is not None,
        ProfilePart.ID_DOCUMENT: DocumentKind.ID in document_kinds,
        ProfilePart.INCOME_DOCUMENT: DocumentKind.INCOME in document_kinds,
    }
    return Completeness(
        missing_parts=[part for part, is_present in is_present_by_part.items() if not is_present],
        has_name=bool(profile.user.display_name),
    )
