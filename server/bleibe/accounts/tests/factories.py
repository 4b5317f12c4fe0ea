from datetime import timedelta

import factory
from django.utils import timezone

from bleibe.accounts.models import Plan, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    class Params:
        plus = factory.Trait(
            plan=Plan.PLUS,
            plan_expires_at=factory.LazyFunction(lambda: timezone.now() + timedelta(days=30)),
        )

    email = factory.Sequence(lambda index: f"user{index}@example.test")
    display_name = "Olena Kovalenko"
    language = "en"
