import hashlib
from typing import Any, TypedDict

from django.db import transaction

from creasebook.accounts.errors import UnknownDeviceError
from creasebook.accounts.models import DeviceCredential, Role, User
from creasebook.accounts.selectors import lock_user
from creasebook.common.clock import get_current_time
from creasebook.common.locks import acquire_advisory_lock, derive_key
from creasebook.common.rate_limits import RateLimit

DEFAULT_PREFERENCES_BY_ROLE: dict[str, dict[str, Any]] = {
    Role.GOALTENDER: {"reminder_lead_hours": 3, "achievement_alerts": True},
    Role.VIEWER: {"reminder_lead_hours": 0, "achievement_alerts": False},
}


class Profile(TypedDict):
    display_name: str
    role: str


def hash_device_secret(device_secret: str) -> str:
    return hashlib.sha256(bytes.fromhex(device_secret)).hexdigest()


def lock_credential(secret_hash: str) -> DeviceCredential | None:
    """Return the credential with `secret_hash`, if any. Parallel requests for that hash wait, so only one can create it."""
    acquire_advisory_lock(derive_key("device_credential", secret_hash))
    return DeviceCredential.objects.select_related("user").filter(secret_hash=secret_hash).first()


@transaction.atomic
def start_session(
    *, device_secret: str, client_ip: str, device_name: str = "", profile: Profile | None = None
) -> tuple[DeviceCredential, bool]:
    """Return the credential of `device_secret`, and whether its account was created from `profile`."""
    secret_hash = hash_device_secret(device_secret)
    if credential := lock_credential(secret_hash):
        DeviceCredential.objects.filter(id=credential.id).update(last_used_at=get_current_time())
        return credential, False
    if profile is None:
        raise UnknownDeviceError

    RateLimit("accounts_per_ip", client_ip).consume_capacity()
    user = User(**profile, **DEFAULT_PREFERENCES_BY_ROLE[profile["role"]])
    user.set_unusable_password()
    user.save()
    return DeviceCredential.objects.create(user=user, secret_hash=secret_hash, device_name=device_name), True


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    user = lock_user(user.id)
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes)
    return user
