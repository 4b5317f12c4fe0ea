from typing import Any

from django.core.management.base import BaseCommand

from bleibe.listings.statistics import recompute_city_stats


class Command(BaseCommand):
    help = "Recomputes the rent statistics of every city and home type."

    def handle(self, *args: Any, **options: Any) -> None:
        row_count = recompute_city_stats()
        self.stdout.write(f"Recomputed {row_count} combinations of city and home type.")
