import hashlib
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from creasebook.accounts.errors import CurrentCredentialError, RecoveryEmailRequiredError, UnknownDeviceError
from creasebook.accounts.models import DeviceCredential
from creasebook.accounts.selectors import lock_credential_user
from creasebook.accounts.services.profiles import Profile, create_user
from creasebook.common.clock import get_current_time
from creasebook.common.events import publish_event
from creasebook.common.locks import acquire_advisory_lock, derive_key
from creasebook.common.rate_limits import RateLimit


def hash_device_secret(device_secret: str) -> str:
    return hashlib.sha256(bytes.fromhex(device_secret)).hexdigest()


def lock_secret_hash(secret_hash: str) -> DeviceCredential | None:
    """Return the credential with `secret_hash`, if any. Parallel requests for that hash wait, so only one can create it."""
    acquire_advisory_lock(derive_key("device_credential", secret_hash))
    return DeviceCredential.objects.select_related("user").filter(secret_hash=secret_hash).first()


@transaction.atomic
def start_session(
    *, device_secret: str, client_ip: str, device_name: str = "", profile: Profile | None = None
) -> tuple[DeviceCredential, bool]:
    """Return the credential of `device_secret`, and whether its account was created from `profile`."""
    secret_hash = hash_device_secret(device_secret)
    if credential := lock_secret_hash(secret_hash):
        DeviceCredential.objects.filter(id=credential.id).update(last_used_at=get_current_time())
        return credential, False
    if profile is None:
        raise UnknownDeviceError

    RateLimit("accounts_per_ip", client_ip).consume_capacity()
    return DeviceCredential.objects.create(user=create_user(profile), secret_hash=secret_hash, device_name=device_name), True


@transaction.atomic
def end_session(credential: DeviceCredential) -> None:
    if not lock_credential_user(credential).email:
        raise RecoveryEmailRequiredError
    delete_credential(credential)


@transaction.atomic
def end_other_session(*, current_credential: DeviceCredential, credential_id: UUID) -> None:
    if credential_id == current_credential.id:
        raise CurrentCredentialError
    credential = lock_credential_user(current_credential).credentials.filter(id=credential_id).first()
    if credential is None:
        raise NotFound(f"The caller has no device credential {credential_id}.")
    delete_credential(credential)


def delete_credential(credential: DeviceCredential) -> None:
    """Delete `credential` and close its open sockets."""
    publish_event(user_ids=[credential.user_id], event={"type": "credential_deleted", "credentialId": str(credential.id)})
    credential.delete()
