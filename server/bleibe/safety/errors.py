from rest_framework import status

from bleibe.core.errors import ApiError


class OwnContentReportError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "own_content_report"
    message = "You cannot report your own listing or message."


class ReportDecidedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "report_decided"
    message = "A moderator has already decided on this report."
