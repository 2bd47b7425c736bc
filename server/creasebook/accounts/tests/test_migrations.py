import pytest
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from creasebook.accounts.models import User


@pytest.mark.django_db(transaction=True)
def test_user_stored_without_a_catching_hand_catches_left():
    old_apps = MigrationExecutor(connection).migrate([("accounts", "0002_emailcode")]).apps
    old_apps.get_model("accounts", "User").objects.create(
        display_name="Demo Goalie", role="goaltender", reminder_lead_hours=24, achievement_alerts=True
    )

    call_command("migrate", verbosity=0)

    assert User.objects.values_list("display_name", "reminder_lead_hours", "catching_hand").get() == ("Demo Goalie", 24, "left")
