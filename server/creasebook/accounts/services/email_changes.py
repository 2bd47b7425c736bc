from django.db import transaction
from rest_framework.exceptions import ValidationError

from creasebook.accounts.errors import EmailCodeInvalidError
from creasebook.accounts.models import DeviceCredential, EmailCodePurpose, User
from creasebook.accounts.selectors import lock_credential_user, lock_user
from creasebook.accounts.services.email_codes import CodeScope, check_code, consume_code, issue_code


@transaction.atomic
def request_email_change(*, user: User, email: str, client_ip: str) -> None:
    """Mail a code to `email`, and a second code to the address that it would replace."""
    user = lock_user(user.id)
    user.email_codes.all().delete()
    scopes = [CodeScope(EmailCodePurpose.NEW_EMAIL, email, user)]
    if _is_replacement(user, email):
        scopes.append(CodeScope(EmailCodePurpose.CURRENT_EMAIL, user.email, user))
    # Each code locks the rate limit of its recipient. A fixed order keeps parallel requests from deadlocking.
    for scope in sorted(scopes, key=lambda scope: scope.email):
        issue_code(scope=scope, client_ip=client_ip)


def confirm_email_change(*, credential: DeviceCredential, code: str, current_email_code: str | None = None) -> User:
    user = credential.user
    new_email = user.email_codes.filter(purpose=EmailCodePurpose.NEW_EMAIL).values_list("email", flat=True).first()
    if new_email is None:
        raise EmailCodeInvalidError
    scope = CodeScope(EmailCodePurpose.NEW_EMAIL, new_email, user)
    email_code = check_code(scope=scope, code=code, secret_hash=credential.secret_hash)
    if _is_replacement(user, new_email):
        _check_current_email_code(credential, current_email_code)

    with transaction.atomic():
        user = lock_credential_user(credential)
        consume_code(email_code, credential)
        user.email_codes.filter(purpose=EmailCodePurpose.CURRENT_EMAIL).delete()
        user.email = new_email
        user.save(update_fields=["email"])
    return user


def _is_replacement(user: User, new_email: str) -> bool:
    return user.email not in ("", new_email)


def _check_current_email_code(credential: DeviceCredential, code: str | None) -> None:
    if code is None:
        raise ValidationError({"currentEmailCode": ["This field is required to replace an email address."]})
    scope = CodeScope(EmailCodePurpose.CURRENT_EMAIL, credential.user.email, credential.user)
    check_code(scope=scope, code=code, secret_hash=credential.secret_hash, field_name="currentEmailCode")
