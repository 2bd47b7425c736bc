import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import creasebook.common.clock


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="User",
            fields=[
                ("password", models.CharField(max_length=128, verbose_name="password")),
                ("last_login", models.DateTimeField(blank=True, null=True, verbose_name="last login")),
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("display_name", models.CharField(max_length=40)),
                ("role", models.CharField(choices=[("goaltender", "Goaltender"), ("viewer", "Viewer")])),
                ("email", models.EmailField(blank=True, db_index=True, max_length=254)),
                ("push_enabled", models.BooleanField(default=False)),
                ("reminder_lead_hours", models.PositiveSmallIntegerField()),
                ("achievement_alerts", models.BooleanField()),
                ("revision", models.BigIntegerField(default=0)),
                ("created_at", models.DateTimeField(default=creasebook.common.clock.get_current_time)),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("display_name", ""), _negated=True), name="user_display_name_present"
                    ),
                    models.CheckConstraint(condition=models.Q(("role__in", ["goaltender", "viewer"])), name="user_role_valid"),
                    models.CheckConstraint(
                        condition=models.Q(("reminder_lead_hours__in", [0, 1, 3, 24])), name="user_reminder_lead_valid"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="DeviceCredential",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("secret_hash", models.CharField(max_length=64, unique=True)),
                ("device_name", models.CharField(blank=True, max_length=60)),
                ("created_at", models.DateTimeField(default=creasebook.common.clock.get_current_time)),
                ("last_used_at", models.DateTimeField(default=creasebook.common.clock.get_current_time)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="credentials", to=settings.AUTH_USER_MODEL
                    ),
                ),
            ],
        ),
    ]
