from datetime import timedelta

import factory
from django.utils import timezone

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.replies.models import Message, Viewing


class MessageFactory(factory.django.DjangoModelFactory):
    """An unread text from the lister to the invited seeker, written without side effects."""

    class Meta:
        model = Message

    class Params:
        from_seeker = factory.Trait(
            sender=factory.SelfAttribute("application.seeker"),
            recipient=factory.SelfAttribute("application.listing.owner"),
        )

    application = factory.SubFactory(ApplicationFactory, status="invited")
    sender = factory.SelfAttribute("application.listing.owner")
    recipient = factory.SelfAttribute("application.seeker")
    client_id = factory.Sequence(lambda index: f"client-{index}")
    text = "Bitte klingeln Sie im Hinterhaus."


class ViewingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Viewing

    application = factory.SubFactory(ApplicationFactory, status="invited")
    starts_at = factory.LazyFunction(
        lambda: (timezone.now() + timedelta(days=3)).replace(second=0, microsecond=0)
    )
    time_zone = "Europe/Berlin"
