from django.urls.converters import IntConverter

# Every value of up to 18 digits fits a 64-bit primary key.
ID_PATTERN = "[0-9]{1,18}"


class IdConverter(IntConverter):
    """`<id:name>` in a route: a string in the API schema and an integer in the view."""

    regex = ID_PATTERN
