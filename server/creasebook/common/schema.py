from typing import Any

from drf_spectacular.openapi import AutoSchema

from creasebook.common.serializers import ApiErrorSerializer


class ErrorAwareAutoSchema(AutoSchema):
    """Adds the shared error body to every operation, so that views declare only their success responses."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            content = {"application/json": {"schema": self.resolve_serializer(ApiErrorSerializer(), "response").ref}}
            operation["responses"]["4XX"] = {"description": "Client error", "content": content}
            operation["responses"]["5XX"] = {"description": "Server error", "content": content}
        return operation
