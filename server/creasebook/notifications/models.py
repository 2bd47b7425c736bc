import uuid

from django.db import models

from creasebook.accounts.models import DeviceCredential, User
from creasebook.common.clock import get_current_time
from creasebook.sharing.models import ShareLink

PUSH_TOKEN_MAX_LENGTH = 512
PLATFORM_MAX_LENGTH = 20


class DeviceToken(models.Model):
    """A phone's push token. A phone with several profiles registers the same token for each."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    credential = models.OneToOneField(DeviceCredential, on_delete=models.CASCADE, related_name="device_token")
    token = models.CharField(max_length=PUSH_TOKEN_MAX_LENGTH)
    platform = models.CharField(max_length=PLATFORM_MAX_LENGTH)
    updated_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"DeviceToken {self.pk}"


class Alert(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    recipient = models.ForeignKey(User, on_delete=models.CASCADE, related_name="alerts")
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    # The link through which a viewer received the alert; null when the recipient is the owner.
    share_link = models.ForeignKey(ShareLink, on_delete=models.CASCADE, related_name="+", null=True)
    badge_key = models.CharField()
    # Not a foreign key: the alert stays when its game is deleted and the badge moves to another game.
    game_id = models.UUIDField()
    # Set while the badge is lost. The row stays, so that earning the badge again in the same game adds no alert.
    is_withdrawn = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=get_current_time, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="alert_once_per_game", fields=["recipient", "owner", "badge_key", "game_id"])]

    def __str__(self) -> str:
        return f"Alert {self.id}"
