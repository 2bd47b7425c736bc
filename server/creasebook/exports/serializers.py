from typing import Any

from rest_framework import serializers

from creasebook.exports.models import ExportStatus


class ExportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ExportStatus.choices)
