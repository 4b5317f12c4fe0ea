from django.db import connection


def update_planner_statistics() -> None:
    """Run ANALYZE, which SQLite never does by itself and needs for choosing among indexes."""
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE")
