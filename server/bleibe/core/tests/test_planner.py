import pytest
from django.db import connection
from django.utils.module_loading import import_string


@pytest.mark.skipif(connection.vendor != "sqlite", reason="sqlite_stat1 is SQLite's table.")
def test_scheduled_job_collects_planner_statistics(user, settings):
    import_string(settings.CELERY_BEAT_SCHEDULE["update-planner-statistics"]["task"])()

    with connection.cursor() as cursor:
        cursor.execute("SELECT DISTINCT tbl FROM sqlite_stat1")
        assert ("accounts_user",) in cursor.fetchall()
