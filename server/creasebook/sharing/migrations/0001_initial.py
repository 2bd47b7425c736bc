import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import creasebook.common.clock


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="ShareLink",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("relation", models.CharField(choices=[("parent", "Parent"), ("coach", "Coach"), ("trainer", "Trainer")])),
                ("code", models.CharField(max_length=6, unique=True)),
                (
                    "status",
                    models.CharField(
                        choices=[("pending", "Pending"), ("active", "Active"), ("revoked", "Revoked")], default="pending"
                    ),
                ),
                ("expires_at", models.DateTimeField()),
                ("created_at", models.DateTimeField(default=creasebook.common.clock.get_current_time)),
                (
                    "owner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="owned_share_links", to=settings.AUTH_USER_MODEL
                    ),
                ),
                (
                    "viewer",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="viewed_share_links",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("relation__in", ["parent", "coach", "trainer"])), name="share_link_relation_valid"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("viewer", models.F("owner")), _negated=True), name="share_link_viewer_is_not_owner"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("status", "pending"), ("viewer__isnull", True)),
                            models.Q(("status", "active"), ("viewer__isnull", False)),
                            ("status", "revoked"),
                            _connector="OR",
                        ),
                        name="share_link_status_matches_viewer",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("status", "active")),
                        fields=("owner", "viewer"),
                        name="share_link_one_active_per_viewer",
                    ),
                ],
            },
        ),
    ]
