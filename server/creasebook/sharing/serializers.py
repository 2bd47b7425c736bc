from typing import Any

from rest_framework import serializers

from creasebook.accounts.authentication import get_request_user
from creasebook.accounts.models import CatchingHand
from creasebook.common.fields import ChoiceField, CodeField, DateTimeField
from creasebook.sharing.models import INVITE_CODE_LENGTH, Relation, ShareLink, ShareLinkStatus


class ShareLinkSerializer(serializers.Serializer[ShareLink]):
    id = serializers.UUIDField()
    ownerId = serializers.UUIDField(source="owner_id")
    ownerName = serializers.CharField(source="owner.display_name")
    ownerCatchingHand = serializers.ChoiceField(CatchingHand.choices, source="owner.catching_hand")
    viewerId = serializers.UUIDField(source="viewer_id", allow_null=True)
    viewerName = serializers.CharField(source="viewer.display_name", allow_null=True)
    relation = serializers.ChoiceField(Relation.choices)
    code = serializers.CharField()
    status = serializers.ChoiceField(ShareLinkStatus.choices)
    expiresAt = DateTimeField(source="expires_at")


class InviteSerializer(serializers.Serializer[Any]):
    relation = ChoiceField(Relation.choices)


class RedemptionSerializer(serializers.Serializer[Any]):
    code = CodeField(min_length=INVITE_CODE_LENGTH, max_length=INVITE_CODE_LENGTH)


class OwnerQuerySerializer(serializers.Serializer[Any]):
    ownerId = serializers.UUIDField(source="owner_id", required=False, help_text="Default: the caller.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"owner_id": get_request_user(self.context["request"]).id, **attrs}
