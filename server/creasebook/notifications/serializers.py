from typing import Any

from rest_framework import serializers

from creasebook.common.fields import DateTimeField, TextField
from creasebook.notifications.models import PLATFORM_MAX_LENGTH, PUSH_TOKEN_MAX_LENGTH, Alert


class AlertSerializer(serializers.Serializer[Alert]):
    id = serializers.UUIDField()
    ownerId = serializers.UUIDField(source="owner_id")
    ownerName = serializers.CharField(source="owner.display_name")
    badgeKey = serializers.CharField(source="badge_key")
    gameId = serializers.UUIDField(source="game_id")
    createdAt = DateTimeField(source="created_at")


class DeviceTokenSerializer(serializers.Serializer[Any]):
    token = TextField(max_length=PUSH_TOKEN_MAX_LENGTH)
    platform = TextField(max_length=PLATFORM_MAX_LENGTH, help_text="The phone's operating system, such as ios or android.")
