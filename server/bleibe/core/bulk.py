from typing import Any

from django.db import connection
from django.db.models import F, Model, QuerySet, Value

DELETION_BATCH_SIZE = 1000


def insert_from_query(model: type[Model], source: QuerySet[Any], **columns: F | Value) -> None:
    """Insert one `model` row for each row of `source`, as a single `INSERT ... SELECT`.

    `bulk_create` would build each row in Python. The model's defaults do not apply here, so
    `columns` names every column that is not nullable.
    """
    rows = source.values(**{f"inserted_{name}": value for name, value in columns.items()})
    select_sql, parameters = rows.query.sql_with_params()
    table_name = connection.ops.quote_name(model._meta.db_table)
    column_names = ", ".join(map(connection.ops.quote_name, columns))
    with connection.cursor() as cursor:
        cursor.execute(f"INSERT INTO {table_name} ({column_names}) {select_sql}", parameters)


def delete_in_batches(rows: QuerySet[Any]) -> None:
    """Use one transaction for each batch, so that the write lock is held briefly."""
    while ids := list(rows.values_list("pk", flat=True)[:DELETION_BATCH_SIZE]):
        rows.model.objects.filter(pk__in=ids).delete()
