from django.db import models


class RateLimitEvent(models.Model):
    """One counted attempt. `key` is a keyed hash of the scope and its subject, so no IP or email address is stored."""

    key = models.BigIntegerField()
    expires_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["key", "expires_at"], name="rate_limit_key_expiry")]

    def __str__(self) -> str:
        return f"RateLimitEvent {self.pk}"
