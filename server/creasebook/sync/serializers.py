from typing import Any
from uuid import UUID

from rest_framework import serializers

from creasebook.common import fields
from creasebook.common.errors import LimitExceededError, flatten_field_errors
from creasebook.common.serializers import ApiErrorSerializer
from creasebook.games.choices import RecordType
from creasebook.games.rejections import Rejection, RejectionCode
from creasebook.games.serializers import (
    GameSerializer,
    GameUploadSerializer,
    SeasonSerializer,
    SeasonUploadSerializer,
    ShotEventSerializer,
    ShotEventUploadSerializer,
)
from creasebook.sharing.serializers import OwnerQuerySerializer
from creasebook.sync.uploads import UploadItem

MAX_ITEMS_PER_REQUEST = 1000
DELETION_TYPES = [RecordType.SEASON.value, RecordType.GAME.value]


class UploadListField(serializers.ListField):
    """Validates each item alone, so that an invalid item does not fail the request."""

    def run_child_validation(self, data: list[Any]) -> list[UploadItem]:
        return [self._validate_item(item) for item in data]

    def _validate_item(self, item: Any) -> UploadItem:
        if not isinstance(item, dict):
            raise serializers.ValidationError("Each item must be an object.")
        try:
            return UploadItem(raw_fields=item, validated_fields=self.child.run_validation(item))
        except serializers.ValidationError as error:
            return UploadItem(raw_fields=item, field_errors=flatten_field_errors(error.detail))


class IdListField(serializers.ListField):
    """Stops at the first invalid id. A body of 1 MB could otherwise produce half a million error messages."""

    child = fields.UUIDField()

    def run_child_validation(self, data: list[Any]) -> list[UUID]:
        return [self.child.run_validation(item) for item in data]


class DeletionUploadSerializer(serializers.Serializer[Any]):
    type = fields.ChoiceField(RecordType.choices)
    id = fields.UUIDField()
    shotIds = IdListField(
        source="shot_ids",
        required=False,
        help_text="For a game: the ids of the shots that it had when the user confirmed the deletion.",
    )


class SyncSerializer(serializers.Serializer[Any]):
    cursor = fields.IntegerField(min_value=0, default=0)
    seasons = UploadListField(child=SeasonUploadSerializer(), default=list)
    games = UploadListField(child=GameUploadSerializer(), default=list)
    shots = UploadListField(child=ShotEventUploadSerializer(), default=list)
    deletions = UploadListField(child=DeletionUploadSerializer(), default=list)

    def to_internal_value(self, data: Any) -> Any:
        """Refuse an oversized request before any item is validated."""
        if isinstance(data, dict):
            item_count = sum(len(items) for items in data.values() if isinstance(items, list))
            if item_count > MAX_ITEMS_PER_REQUEST:
                raise LimitExceededError(
                    f"The request has {item_count} records and deletions; the limit is {MAX_ITEMS_PER_REQUEST}."
                )
        return super().to_internal_value(data)

    def validate_deletions(self, deletions: list[UploadItem]) -> list[UploadItem]:
        """A rejection has a record type, so a deletion without a valid type fails the request."""
        if any("type" in deletion.field_errors for deletion in deletions):
            raise serializers.ValidationError(f"The type of each deletion must be one of: {', '.join(RecordType.values)}.")
        return deletions


class ChangesQuerySerializer(OwnerQuerySerializer):
    cursor = serializers.IntegerField(min_value=0, default=0)


class GameWithShotsSerializer(GameSerializer):
    shotEvents = ShotEventSerializer(source="shot_events", many=True)


class DeletionSerializer(serializers.Serializer[Any]):
    type = fields.ChoiceField(DELETION_TYPES)
    id = fields.UUIDField()


class RejectionSerializer(ApiErrorSerializer):
    type = fields.ChoiceField(RecordType.choices)
    id = serializers.CharField(help_text="Empty if the id of the item was not printable text.")

    def get_fields(self) -> dict[str, Any]:
        return {**super().get_fields(), "code": fields.ChoiceField(RejectionCode.choices)}

    def to_representation(self, instance: Rejection) -> dict[str, Any]:
        rejection = {"type": instance.record_type, "id": instance.record_id, "code": instance.code, "message": instance.code.label}
        return {**rejection, "fields": instance.field_errors} if instance.field_errors else rejection


class ChangesResponseSerializer(serializers.Serializer[Any]):
    cursor = fields.IntegerField()
    hasMore = fields.BooleanField()
    seasons = SeasonSerializer(many=True)
    games = GameWithShotsSerializer(many=True)
    deletions = DeletionSerializer(many=True)


class SyncResponseSerializer(ChangesResponseSerializer):
    rejections = RejectionSerializer(many=True)
