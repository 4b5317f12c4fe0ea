from datetime import timedelta
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from bleibe.accounts.management.arguments import get_user_by_email
from bleibe.accounts.services import extend_plus

MAX_DAYS = 3650


class Command(BaseCommand):
    help = "Add days of Bleibe Plus to an account, after any time that it has left."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--days", type=int, required=True)

    def handle(self, *, email: str, days: int, **options: Any) -> None:
        if not 1 <= days <= MAX_DAYS:
            raise CommandError(f"--days must be between 1 and {MAX_DAYS}, not {days}.")
        user = get_user_by_email(email)
        now = timezone.now()
        expires_at = max(now, user.plan_expires_at or now) + timedelta(days=days)
        extend_plus(user=user, expires_at=expires_at)
        self.stdout.write(f"{user.email} has Plus until {expires_at:%Y-%m-%d %H:%M} UTC.")
