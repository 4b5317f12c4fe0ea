import factory

from bleibe.applications.models import Application, LetterSource
from bleibe.applications.services.sending import send_application
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.models import DocumentKind
from bleibe.profiles.tests.factories import SeekerFactory

LETTER = "Sehr geehrte Damen und Herren, ich bewerbe mich um Ihre Wohnung. Olena Kovalenko"


class ApplicationFactory(factory.django.DjangoModelFactory):
    """An application that shares the proof of income, to a listing that must be published.

    Any further argument, such as `status`, is written to its column without side effects.
    """

    class Meta:
        model = Application

    listing = factory.SubFactory(ListingFactory)
    seeker = factory.SubFactory(SeekerFactory)

    @classmethod
    def _create(cls, model_class, *, listing, seeker, **values):
        documents = seeker.documents.filter(kind=DocumentKind.INCOME)
        application, _ = send_application(
            seeker=seeker,
            listing_id=listing.pk,
            letter_de=LETTER,
            letter_source=LetterSource.MANUAL,
            shared_document_ids=[document.pk for document in documents],
        )
        Application.objects.filter(pk=application.pk).update(**values)
        return Application.objects.get(pk=application.pk)
