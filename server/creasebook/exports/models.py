import uuid

from django.db import models

from creasebook.accounts.models import User


class ExportStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Export(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE)
    status = models.CharField(choices=ExportStatus, default=ExportStatus.PENDING)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.CheckConstraint(name="export_status_valid", condition=models.Q(status__in=ExportStatus.values))]

    def __str__(self) -> str:
        return f"Export {self.id}"

    @property
    def file_name(self) -> str:
        return f"exports/{self.id}.zip"
