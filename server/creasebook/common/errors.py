from collections.abc import Mapping
from typing import Any

from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.settings import api_settings


class ApiError(APIException):
    """An error whose `default_code` is the response's `code`. `extra` adds keys to the response body."""

    def __init__(self, message: str | None = None, *, extra: Mapping[str, Any] | None = None) -> None:
        super().__init__(message)
        self.extra = extra or {}


class LimitExceededError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "limit_exceeded"
    default_detail = "The account has reached a record limit."


class NoAccessError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "no_access"
    default_detail = "The caller has no access to this resource."


class BodyTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "body_too_large"
    default_detail = "The request body exceeds 1 MB."


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "A backing service is unreachable or overloaded."


def flatten_field_errors(errors: Any, path: str = "") -> dict[str, list[str]]:
    """Convert DRF's nested `errors` to a map from a dotted field path, such as `profile.role`, to its messages."""
    if isinstance(errors, str):
        errors = [errors]
    if isinstance(errors, list) and all(isinstance(message, str) for message in errors):
        return {path or api_settings.NON_FIELD_ERRORS_KEY: [str(message) for message in errors]}

    messages_by_path: dict[str, list[str]] = {}
    for key, child_errors in errors.items() if isinstance(errors, Mapping) else enumerate(errors):
        messages_by_path |= flatten_field_errors(child_errors, f"{path}.{key}" if path else str(key))
    return messages_by_path
