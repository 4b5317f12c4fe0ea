from typing import Any

from django.conf import settings
from django.db import models

from bleibe.media.models import MediaFile

MAX_OCCUPATION_LENGTH = 100
MAX_EMPLOYER_LENGTH = 100
MAX_BIO_LENGTH = 600
MAX_ADULT_COUNT = 20
MAX_CHILD_COUNT = 20
MAX_DOCUMENT_COUNT = 30


class Currency(models.TextChoices):
    EUR = "EUR"
    CHF = "CHF"


class ApplicantFields(models.Model):
    """What a seeker tells listers. An empty string or NULL means "not answered"."""

    occupation = models.CharField(max_length=MAX_OCCUPATION_LENGTH, blank=True)
    employer = models.CharField(max_length=MAX_EMPLOYER_LENGTH, blank=True)
    net_income_monthly = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    currency = models.CharField(max_length=3, choices=Currency, blank=True)
    household_adults = models.PositiveSmallIntegerField(null=True)
    household_children = models.PositiveSmallIntegerField(null=True)
    pets = models.BooleanField(null=True)
    smoker = models.BooleanField(null=True)
    move_in_date = models.DateField(null=True)
    bio = models.CharField(max_length=MAX_BIO_LENGTH, blank=True)

    class Meta:
        abstract = True

    def get_answers(self) -> dict[str, Any]:
        return {field.name: getattr(self, field.name) for field in ApplicantFields._meta.fields}


class ApplicantProfile(ApplicantFields):
    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="profile"
    )

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="profile_income_has_currency",
                condition=models.Q(net_income_monthly=None) | ~models.Q(currency=""),
            ),
        )


class DocumentKind(models.TextChoices):
    ID = "id"
    INCOME = "income"
    CREDIT = "credit"
    REFERENCE = "reference"


class Document(models.Model):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="documents"
    )
    kind = models.CharField(max_length=16, choices=DocumentKind)
    media_file = models.OneToOneField(MediaFile, on_delete=models.CASCADE)
    uploaded_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ("id",)
