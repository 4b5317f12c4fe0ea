import factory

from bleibe.accounts.tests.factories import UserFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.safety.models import Report, ReportReason, ReportSubjectType


class ReportFactory(factory.django.DjangoModelFactory):
    """An open report about a listing."""

    class Meta:
        model = Report

    reporter = factory.SubFactory(UserFactory)
    listing = factory.SubFactory(ListingFactory)
    reported_user = factory.SelfAttribute("listing.owner")
    subject_type = ReportSubjectType.LISTING
    subject_id = factory.SelfAttribute("listing.pk")
    content = factory.SelfAttribute("listing.description")
    reason = ReportReason.SCAM
