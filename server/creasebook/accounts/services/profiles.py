from typing import Any, TypedDict

from django.db import transaction

from creasebook.accounts.models import Role, User
from creasebook.accounts.selectors import lock_user

DEFAULT_PREFERENCES_BY_ROLE: dict[str, dict[str, Any]] = {
    Role.GOALTENDER: {"reminder_lead_hours": 3, "achievement_alerts": True},
    Role.VIEWER: {"reminder_lead_hours": 0, "achievement_alerts": False},
}


class Profile(TypedDict):
    display_name: str
    role: str


def create_user(profile: Profile) -> User:
    user = User(**profile, **DEFAULT_PREFERENCES_BY_ROLE[profile["role"]])
    user.set_unusable_password()
    user.save()
    return user


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    user = lock_user(user.id)
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes)
    return user
