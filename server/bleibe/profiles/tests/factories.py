from datetime import date
from decimal import Decimal

import factory

from bleibe.accounts.tests.factories import UserFactory
from bleibe.media.tests.factories import DocumentFileFactory
from bleibe.profiles.models import ApplicantProfile, Document, DocumentKind


class ProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ApplicantProfile

    user = factory.SubFactory(UserFactory)
    occupation = "Nurse"
    net_income_monthly = Decimal(3300)
    currency = "EUR"
    household_adults = 1
    household_children = 0
    pets = False
    smoker = False
    move_in_date = date(2027, 3, 1)


class DocumentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Document

    user = factory.SubFactory(UserFactory)
    kind = DocumentKind.INCOME
    media_file = factory.SubFactory(DocumentFileFactory, owner=factory.SelfAttribute("..user"))


class SeekerFactory(UserFactory):
    """A user who can apply. Override answers as in `SeekerFactory(answers__pets=True)`."""

    class Meta:
        skip_postgeneration_save = True

    answers = factory.RelatedFactory(ProfileFactory, "user")
    id_document = factory.RelatedFactory(DocumentFactory, "user", kind=DocumentKind.ID)
    income_document = factory.RelatedFactory(DocumentFactory, "user", kind=DocumentKind.INCOME)
