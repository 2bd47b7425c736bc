from datetime import UTC, datetime

import pytest
from django.db import IntegrityError

from creasebook.accounts.tests.factories import UserFactory, create_client
from creasebook.common.tests.helpers import get_invalid_fields


def test_profile_has_every_user_field(db):
    user = UserFactory(display_name="Demo Goalie", created_at=datetime(2026, 1, 10, 9, tzinfo=UTC))

    assert create_client(user).get("/me").json() == {
        "id": str(user.id),
        "displayName": "Demo Goalie",
        "role": "goaltender",
        "email": None,
        "catchingHand": "left",
        "pushEnabled": False,
        "reminderLeadHours": 3,
        "achievementAlerts": True,
        "createdAt": "2026-01-10T09:00:00.000Z",
    }


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Élan"},
        {"catchingHand": "right"},
        {"pushEnabled": True},
        {"reminderLeadHours": 0},
        {"achievementAlerts": False},
    ],
    ids=str,
)
def test_update_changes_only_the_given_field(goaltender_client, changes):
    original_user = goaltender_client.get("/me").json()

    goaltender_client.put("/me", changes)

    assert goaltender_client.get("/me").json() == {**original_user, **changes}


def test_update_ignores_read_only_fields(goaltender_client):
    original_user = goaltender_client.get("/me").json()

    assert goaltender_client.put("/me", {"role": "viewer", "email": "parent@example.com"}).json() == original_user


@pytest.mark.parametrize(
    ("field_name", "value"), [("displayName", "x" * 41), ("catchingHand", "both"), ("reminderLeadHours", 2), ("pushEnabled", None)]
)
def test_invalid_update_changes_nothing(goaltender_client, field_name, value):
    original_user = goaltender_client.get("/me").json()

    response = goaltender_client.put("/me", {"achievementAlerts": False, field_name: value})

    assert get_invalid_fields(response) == [field_name]
    assert goaltender_client.get("/me").json() == original_user


@pytest.mark.parametrize(
    "fields", [{"display_name": ""}, {"role": "coach"}, {"catching_hand": "both"}, {"reminder_lead_hours": 2}], ids=str
)
def test_database_refuses_an_invalid_user(db, fields):
    with pytest.raises(IntegrityError):
        UserFactory(**fields)
