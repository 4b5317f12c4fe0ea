from rest_framework import status

from bleibe.core.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "file_too_large"
    message = "The file is larger than 10 MB."


class ImageTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "image_too_large"
    message = "The image has more than 64 megapixels."


class UploadTotalExceededError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "upload_total_exceeded"
    message = "Your uploads have reached 500 MB. Delete files that you no longer need."


class UnsupportedFileTypeError(ApiError):
    status_code = status.HTTP_415_UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_file_type"
    message = "A photo must be a JPEG file, and a document a PDF or JPEG file."


class UnreadableFileError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    code = "unreadable_file"
    message = "The file is damaged or incomplete."


class UnknownFileRefError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    code = "unknown_file_ref"
    message = "An uploaded file was not found. Upload it again."
