from typing import Any

from rest_framework import serializers
from rest_framework.request import Request


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # A class attribute named `fields` would shadow the base class's property.
        field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()), required=False)
        return {**super().get_fields(), "fields": field_errors}


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


def validate_body(
    request: Request, serializer_class: type[serializers.Serializer[Any]], *, partial: bool = False
) -> dict[str, Any]:
    """Return the body of `request` as validated by `serializer_class`, or raise ValidationError."""
    return _get_validated_data(serializer_class(data=request.data, partial=partial))


def validate_query(request: Request, serializer_class: type[serializers.Serializer[Any]]) -> dict[str, Any]:
    """Return the query string of `request` as validated by `serializer_class`, or raise ValidationError."""
    return _get_validated_data(serializer_class(data=request.query_params, context={"request": request}))


def _get_validated_data(serializer: serializers.Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
