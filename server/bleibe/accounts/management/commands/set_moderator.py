from typing import Any

from django.core.management import BaseCommand, CommandParser

from bleibe.accounts.management.arguments import get_user_by_email
from bleibe.accounts.services import update_account


class Command(BaseCommand):
    help = "Set the moderator flag of an account."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Clear the flag instead.")

    def handle(self, *, email: str, revoke: bool, **options: Any) -> None:
        user = get_user_by_email(email)
        update_account(user=user, changes={"is_moderator": not revoke})
        self.stdout.write(f"{user.email} is {'no longer' if revoke else 'now'} a moderator.")
