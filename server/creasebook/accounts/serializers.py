from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from creasebook.accounts.authentication import create_access_token, get_request_credential
from creasebook.accounts.fields import EmailAddressField, EmailCodeField
from creasebook.accounts.models import (
    DEVICE_NAME_MAX_LENGTH,
    DISPLAY_NAME_MAX_LENGTH,
    REMINDER_LEAD_HOURS,
    CatchingHand,
    DeviceCredential,
    Role,
    User,
)
from creasebook.common.fields import BooleanField, ChoiceField, DateTimeField, TextField, UUIDField
from creasebook.common.serializers import ApiErrorSerializer


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    displayName = serializers.CharField(source="display_name")
    role = serializers.ChoiceField(Role.choices)
    email = serializers.SerializerMethodField()
    catchingHand = serializers.ChoiceField(CatchingHand.choices, source="catching_hand")
    pushEnabled = serializers.BooleanField(source="push_enabled")
    reminderLeadHours = serializers.ChoiceField(REMINDER_LEAD_HOURS, source="reminder_lead_hours")
    achievementAlerts = serializers.BooleanField(source="achievement_alerts")
    createdAt = DateTimeField(source="created_at")

    def get_email(self, user: User) -> str | None:
        return user.email or None


class UserUpdateSerializer(serializers.Serializer[Any]):
    displayName = TextField(source="display_name", max_length=DISPLAY_NAME_MAX_LENGTH, required=False)
    catchingHand = ChoiceField(CatchingHand.choices, source="catching_hand", required=False)
    pushEnabled = BooleanField(source="push_enabled", required=False)
    reminderLeadHours = ChoiceField(REMINDER_LEAD_HOURS, source="reminder_lead_hours", required=False)
    achievementAlerts = BooleanField(source="achievement_alerts", required=False)


class ProfileSerializer(serializers.Serializer[Any]):
    displayName = TextField(source="display_name", max_length=DISPLAY_NAME_MAX_LENGTH)
    role = ChoiceField(Role.choices)


class DeviceSerializer(serializers.Serializer[Any]):
    deviceSecret = TextField(
        source="device_secret", validators=[RegexValidator(r"^[0-9a-fA-F]{64}$", "Must be 64 hexadecimal digits.")]
    )
    deviceName = TextField(source="device_name", max_length=DEVICE_NAME_MAX_LENGTH, required=False)


class SignInSerializer(DeviceSerializer):
    profile = ProfileSerializer(required=False)


class SessionSerializer(serializers.Serializer[DeviceCredential]):
    accessToken = serializers.SerializerMethodField("get_access_token")
    user = UserSerializer()

    def get_access_token(self, credential: DeviceCredential) -> str:
        return create_access_token(credential)


class DeviceCredentialSerializer(serializers.Serializer[DeviceCredential]):
    id = serializers.UUIDField()
    deviceName = serializers.SerializerMethodField("get_device_name")
    createdAt = DateTimeField(source="created_at")
    lastUsedAt = DateTimeField(source="last_used_at", help_text="When the phone last requested an access token.")
    isCurrent = serializers.SerializerMethodField("get_is_current")

    def get_device_name(self, credential: DeviceCredential) -> str | None:
        return credential.device_name or None

    def get_is_current(self, credential: DeviceCredential) -> bool:
        return credential == get_request_credential(self.context["request"])


class EmailSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()


class EmailVerificationSerializer(serializers.Serializer[Any]):
    code = EmailCodeField()
    currentEmailCode = EmailCodeField(source="current_email_code", required=False)


class RecoveryVerificationSerializer(DeviceSerializer):
    email = EmailAddressField()
    code = EmailCodeField()
    userId = UUIDField(source="user_id", required=False)


class RecoverableAccountSerializer(ProfileSerializer):
    id = serializers.UUIDField()


class RecoveryConflictSerializer(ApiErrorSerializer):
    accounts = RecoverableAccountSerializer(many=True, required=False, help_text="Present with account_choice_required.")
