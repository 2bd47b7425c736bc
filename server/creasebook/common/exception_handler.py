import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from creasebook.common.errors import ApiError, BodyTooLargeError, ServiceUnavailableError, flatten_field_errors

logger = logging.getLogger(__name__)

API_CODES_BY_DRF_CODE = {
    "authentication_failed": "not_authenticated",
    "parse_error": "validation_failed",
    "permission_denied": "no_access",
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Render `exception` as `{code, message, fields?}`. Return None for an unexpected one, which Django logs as a 500."""
    error = _convert_exception(exception)
    response = exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return None
    response.data = _build_error_body(error)
    return response


def _convert_exception(exception: Exception) -> Exception:
    match exception:
        case Http404():
            return exceptions.NotFound()
        case RequestDataTooBig():
            return BodyTooLargeError()
        case OperationalError() | InterfaceError():
            logger.error("The database is unavailable", exc_info=exception)
            return ServiceUnavailableError("The database is unreachable or overloaded.")
        case _:
            return exception


def _build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    match error:
        case exceptions.ValidationError():
            fields = flatten_field_errors(error.detail)
            return {"code": "validation_failed", "message": "The request has invalid fields.", "fields": fields}
        case ApiError():
            return {"code": error.default_code, "message": str(error.detail), **error.extra}
        case _:
            return {"code": API_CODES_BY_DRF_CODE.get(error.default_code, error.default_code), "message": str(error.detail)}
