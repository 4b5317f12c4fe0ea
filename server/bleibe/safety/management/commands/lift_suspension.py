from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from bleibe.accounts.management.arguments import get_user_by_email
from bleibe.safety.services.sanctions import lift_suspension


class Command(BaseCommand):
    help = "Lift the suspension of an account. Its listings stay taken down."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *, email: str, **options: Any) -> None:
        user = get_user_by_email(email)
        if not user.is_suspended:
            raise CommandError(f"{user.email} is not suspended.")
        lift_suspension(user=user)
        self.stdout.write(f"{user.email} is no longer suspended.")
