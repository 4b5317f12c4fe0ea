from dataclasses import dataclass
from datetime import timedelta
from itertools import product

from django.utils import timezone

from bleibe.accounts.models import Plan, User

LANDLORD_FIRST_NAMES = ("Anna", "Jonas", "Petra", "Murat", "Katrin", "Stefan")
LANDLORD_LAST_NAMES = ("Becker", "Huber", "Wagner", "Keller", "Hoffmann", "Brunner", "Lehmann")


@dataclass(frozen=True)
class DemoLogins:
    new_user: User
    seeker: User
    plus_seeker: User
    lister: User
    moderator: User


def build_email(local_part: str) -> str:
    return f"{local_part}@bleibe.example"


def create_user(
    local_part: str, display_name: str, *, has_plus: bool = False, is_moderator: bool = False
) -> User:
    """Create the account, or take over one that signed in before the seed ran."""
    user, _ = User.objects.update_or_create(
        email=build_email(local_part),
        defaults={
            "display_name": display_name,
            "language": "en",
            "is_moderator": is_moderator,
            "plan": Plan.PLUS if has_plus else Plan.FREE,
            "plan_expires_at": timezone.now() + timedelta(days=365) if has_plus else None,
        },
    )
    return user


def create_demo_logins() -> DemoLogins:
    return DemoLogins(
        new_user=create_user("new", ""),
        seeker=create_user("seeker", "Olena Kovalenko"),
        plus_seeker=create_user("plus", "Layla Haddad", has_plus=True),
        lister=create_user("lister", "Martin Schneider"),
        moderator=create_user("moderator", "Sabine Vogel", is_moderator=True),
    )


def create_landlords() -> list[User]:
    names = product(LANDLORD_FIRST_NAMES, LANDLORD_LAST_NAMES)
    return [
        create_user(f"landlord{number}", " ".join(name))
        for number, name in enumerate(names, start=1)
    ]
