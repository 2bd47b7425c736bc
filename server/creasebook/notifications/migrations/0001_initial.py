import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import creasebook.common.clock


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_emailcode"),
        ("sharing", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="DeviceToken",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("token", models.CharField(max_length=512)),
                ("platform", models.CharField(max_length=20)),
                ("updated_at", models.DateTimeField()),
                (
                    "credential",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE, related_name="device_token", to="accounts.devicecredential"
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="device_tokens", to=settings.AUTH_USER_MODEL
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Alert",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("badge_key", models.CharField()),
                ("game_id", models.UUIDField()),
                ("is_withdrawn", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(db_index=True, default=creasebook.common.clock.get_current_time)),
                (
                    "owner",
                    models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name="+", to=settings.AUTH_USER_MODEL),
                ),
                (
                    "recipient",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="alerts", to=settings.AUTH_USER_MODEL
                    ),
                ),
                (
                    "share_link",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.CASCADE, related_name="+", to="sharing.sharelink"
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("recipient", "owner", "badge_key", "game_id"), name="alert_once_per_game")
                ],
            },
        ),
    ]
