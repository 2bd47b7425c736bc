import uuid

from django.db import models
from django.db.models import F, Q

from creasebook.accounts.models import User
from creasebook.common.clock import get_current_time

INVITE_CODE_LENGTH = 6


class Relation(models.TextChoices):
    PARENT = "parent"
    COACH = "coach"
    TRAINER = "trainer"


class ShareLinkStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    REVOKED = "revoked"


class ShareLink(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="owned_share_links")
    viewer = models.ForeignKey(User, on_delete=models.CASCADE, related_name="viewed_share_links", null=True)
    relation = models.CharField(choices=Relation.choices)
    code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)
    status = models.CharField(choices=ShareLinkStatus.choices, default=ShareLinkStatus.PENDING)
    expires_at = models.DateTimeField()
    created_at = models.DateTimeField(default=get_current_time)

    class Meta:
        constraints = [
            models.CheckConstraint(name="share_link_relation_valid", condition=Q(relation__in=Relation.values)),
            models.CheckConstraint(name="share_link_viewer_is_not_owner", condition=~Q(viewer=F("owner"))),
            models.CheckConstraint(
                name="share_link_status_matches_viewer",
                condition=Q(status=ShareLinkStatus.PENDING, viewer__isnull=True)
                | Q(status=ShareLinkStatus.ACTIVE, viewer__isnull=False)
                | Q(status=ShareLinkStatus.REVOKED),
            ),
            models.UniqueConstraint(
                name="share_link_one_active_per_viewer", fields=["owner", "viewer"], condition=Q(status=ShareLinkStatus.ACTIVE)
            ),
        ]

    def __str__(self) -> str:
        return f"ShareLink {self.id}"
