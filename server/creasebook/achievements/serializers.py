from typing import Any

from rest_framework import serializers

from creasebook.achievements.badges import BADGE_KEYS
from creasebook.common import fields


class AchievementSerializer(serializers.Serializer[Any]):
    id = fields.UUIDField()
    ownerId = fields.UUIDField(source="owner_id")
    badgeKey = fields.ChoiceField(BADGE_KEYS, source="badge_key")
    gameId = fields.UUIDField(source="game_id", help_text="The first game that reached the tier.")
    earnedAt = fields.DateTimeField(source="earned_at", help_text="startAt of that game.")
    value = fields.IntegerField(help_text="The tier or, for shutout, the number of saves.")
