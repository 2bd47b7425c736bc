import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q

from creasebook.common.clock import get_current_time

DISPLAY_NAME_MAX_LENGTH = 40
DEVICE_NAME_MAX_LENGTH = 60
REMINDER_LEAD_HOURS = [0, 1, 3, 24]
EMAIL_CODE_LIFETIME_MINUTES = 15


class Role(models.TextChoices):
    GOALTENDER = "goaltender"
    VIEWER = "viewer"


class CatchingHand(models.TextChoices):
    LEFT = "left"
    RIGHT = "right"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH)
    role = models.CharField(choices=Role.choices)
    # The verified recovery email, or "" without one. It is not unique: siblings share a parent's address.
    email = models.EmailField(blank=True, db_index=True)
    catching_hand = models.CharField(choices=CatchingHand.choices, default=CatchingHand.LEFT, db_default=CatchingHand.LEFT)
    push_enabled = models.BooleanField(default=False)
    reminder_lead_hours = models.PositiveSmallIntegerField()
    achievement_alerts = models.BooleanField()
    # The last revision given to one of this owner's records. Sync cursors are values of this counter.
    revision = models.BigIntegerField(default=0)
    created_at = models.DateTimeField(default=get_current_time)

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [
            models.CheckConstraint(name="user_display_name_present", condition=~Q(display_name="")),
            models.CheckConstraint(name="user_role_valid", condition=Q(role__in=Role.values)),
            models.CheckConstraint(name="user_catching_hand_valid", condition=Q(catching_hand__in=CatchingHand.values)),
            models.CheckConstraint(name="user_reminder_lead_valid", condition=Q(reminder_lead_hours__in=REMINDER_LEAD_HOURS)),
        ]

    def __str__(self) -> str:
        return f"User {self.id}"


class DeviceCredential(models.Model):
    """One signed-in phone. Deleting the row invalidates its device secret and its access tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="credentials")
    secret_hash = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=DEVICE_NAME_MAX_LENGTH, blank=True)
    created_at = models.DateTimeField(default=get_current_time)
    last_used_at = models.DateTimeField(default=get_current_time)

    def __str__(self) -> str:
        return f"DeviceCredential {self.id}"


class EmailCodePurpose(models.TextChoices):
    NEW_EMAIL = "new_email"
    CURRENT_EMAIL = "current_email"
    RECOVERY = "recovery"


class EmailCode(models.Model):
    purpose = models.CharField(choices=EmailCodePurpose.choices)
    email = models.EmailField(db_index=True)
    # Null for a recovery code, which is valid for any one account with that address.
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="email_codes", null=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    # Only this credential may present the code again, as it does after a lost response.
    consumed_by = models.ForeignKey(DeviceCredential, on_delete=models.CASCADE, related_name="+", null=True)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="email_code_purpose_matches_user",
                condition=Q(purpose=EmailCodePurpose.RECOVERY, user__isnull=True)
                | Q(purpose__in=[EmailCodePurpose.NEW_EMAIL, EmailCodePurpose.CURRENT_EMAIL], user__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return f"EmailCode {self.pk}"
