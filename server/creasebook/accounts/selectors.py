from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import AuthenticationFailed

from creasebook.accounts.models import DeviceCredential, User


def get_credential(credential_id: UUID) -> DeviceCredential:
    try:
        return DeviceCredential.objects.select_related("user").get(id=credential_id)
    except DeviceCredential.DoesNotExist as error:
        raise AuthenticationFailed(f"Device credential {credential_id} no longer exists.") from error


def list_credentials(user: User) -> QuerySet[DeviceCredential]:
    return user.credentials.order_by("created_at", "id")


def list_recoverable_users(email: str) -> QuerySet[User]:
    return User.objects.filter(email=email).order_by("created_at", "id")


def lock_user(user_id: UUID) -> User:
    """Lock the caller's row until the transaction ends, which serializes that account's writes and its deletion."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user_id)
    except User.DoesNotExist as error:
        raise AuthenticationFailed(f"User {user_id} no longer exists.") from error


def lock_credential_user(credential: DeviceCredential) -> User:
    """Lock the user of `credential`, and check that a parallel request has not removed `credential`."""
    lock_user(credential.user_id)
    return get_credential(credential.id).user
