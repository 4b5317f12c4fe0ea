from rest_framework import status

from bleibe.core.errors import ApiError


class ThreadClosedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "thread_closed"
    message = "Messages are possible only while the application is invited or accepted."


class MessageLimitError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "message_limit_reached"
    message = "Wait until your earlier messages have been read."


class ViewingChangedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "viewing_changed"
    message = "This viewing time has been changed or has passed."
