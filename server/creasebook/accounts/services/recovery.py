from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError

from creasebook.accounts.errors import AccountChoiceRequiredError, DeviceSecretInUseError, EmailCodeInvalidError
from creasebook.accounts.models import DeviceCredential, EmailCodePurpose, User
from creasebook.accounts.selectors import list_recoverable_users
from creasebook.accounts.services.email_codes import CodeScope, check_code, consume_code, issue_code
from creasebook.accounts.services.sessions import hash_device_secret, lock_secret_hash


@transaction.atomic
def request_recovery(*, email: str, client_ip: str) -> None:
    """Issue a code for `email` without reading accounts, so neither the response nor its timing reveals a known address."""
    issue_code(scope=CodeScope(EmailCodePurpose.RECOVERY, email), client_ip=client_ip)


def recover_account(
    *, email: str, code: str, device_secret: str, device_name: str = "", user_id: UUID | None = None
) -> DeviceCredential:
    """Register `device_secret` with the account that has `email`, or with `user_id` among several."""
    secret_hash = hash_device_secret(device_secret)
    email_code = check_code(scope=CodeScope(EmailCodePurpose.RECOVERY, email), code=code, secret_hash=secret_hash)

    with transaction.atomic():
        user = _choose_user(list(list_recoverable_users(email).select_for_update(no_key=True)), user_id)
        credential = lock_secret_hash(secret_hash)
        if credential is None:
            credential = DeviceCredential.objects.create(user=user, secret_hash=secret_hash, device_name=device_name)
        elif credential.user_id != user.id:
            raise DeviceSecretInUseError
        consume_code(email_code, credential)
    return credential


def delete_recovery_codes(user: User) -> None:
    """Delete the recovery codes for the address of `user`, unless another account shares that address."""
    if not list_recoverable_users(user.email).exclude(id=user.id).exists():
        CodeScope(EmailCodePurpose.RECOVERY, user.email).list_codes().delete()


def _choose_user(users: list[User], user_id: UUID | None) -> User:
    if not users:
        raise EmailCodeInvalidError
    if user_id is None:
        if len(users) > 1:
            raise AccountChoiceRequiredError(users)
        return users[0]
    for user in users:
        if user.id == user_id:
            return user
    raise ValidationError({"userId": ["Must be the id of an account with this email address."]})
