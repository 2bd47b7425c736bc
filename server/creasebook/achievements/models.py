import uuid

from django.db import models

from creasebook.accounts.models import User
from creasebook.achievements.badges import BADGE_KEYS


class Achievement(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE)
    badge_key = models.CharField()
    # Not a foreign key: when its game is deleted, the recalculation moves the badge to a later game or removes it.
    game_id = models.UUIDField()
    earned_at = models.DateTimeField()
    value = models.IntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="achievement_unique_badge", fields=["owner", "badge_key"]),
            models.CheckConstraint(name="achievement_badge_key_valid", condition=models.Q(badge_key__in=BADGE_KEYS)),
        ]

    def __str__(self) -> str:
        return f"Achievement {self.badge_key} of {self.owner_id}"
