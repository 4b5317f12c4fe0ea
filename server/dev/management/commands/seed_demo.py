from typing import Any

from django.core.management.base import BaseCommand

from dev.seed.demo import is_seeded, seed_demo_data


class Command(BaseCommand):
    help = "Creates the demo listings and test logins, unless they already exist."

    def handle(self, *args: Any, **options: Any) -> None:
        if is_seeded():
            self.stdout.write("The demo data already exists.")
            return
        seed_demo_data()
        self.stdout.write("Created the demo data.")
