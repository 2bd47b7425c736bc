import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F, Q, QuerySet
from django.utils import timezone
from django.utils.crypto import salted_hmac

from creasebook.accounts.errors import EmailCodeInvalidError
from creasebook.accounts.models import EMAIL_CODE_LIFETIME_MINUTES, DeviceCredential, EmailCode, EmailCodePurpose, User
from creasebook.accounts.tasks import send_code_email
from creasebook.common.rate_limits import RateLimit, limit_failures
from creasebook.common.tasks import enqueue_task

MAX_FAILED_ATTEMPT_COUNT = 5


@dataclass(frozen=True)
class CodeScope:
    """What a code is valid for. A scope has at most one unconsumed code."""

    purpose: EmailCodePurpose
    email: str
    user: User | None = None

    def list_codes(self) -> QuerySet[EmailCode]:
        return EmailCode.objects.filter(purpose=self.purpose, email=self.email, user=self.user)


def issue_code(*, scope: CodeScope, client_ip: str) -> None:
    """Replace the unconsumed code of `scope`, and mail the new one when the caller's transaction commits."""
    RateLimit("mails_per_ip", client_ip).consume_capacity()
    RateLimit("mails_per_recipient", scope.email).consume_capacity()
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = timezone.now() + timedelta(minutes=EMAIL_CODE_LIFETIME_MINUTES)
    scope.list_codes().filter(consumed_by=None).delete()
    EmailCode.objects.create(
        purpose=scope.purpose, email=scope.email, user=scope.user, code_hash=_hash_code(code), expires_at=expires_at
    )
    enqueue_task(send_code_email, scope.purpose.value, scope.email, code)


def check_code(*, scope: CodeScope, code: str, secret_hash: str, field_name: str = "code") -> EmailCode:
    """Return the row of `code` without consuming it, if the credential with `secret_hash` may use it.

    Call it outside any transaction: a rollback would discard the count of failed attempts.
    """
    with limit_failures([RateLimit("wrong_codes_per_recipient", scope.email)], EmailCodeInvalidError):
        usable_codes = scope.list_codes().filter(
            Q(consumed_by=None) | Q(consumed_by__secret_hash=secret_hash),
            expires_at__gt=timezone.now(),
            failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT,
        )
        email_code = usable_codes.filter(code_hash=_hash_code(code)).first()
        if email_code is None:
            usable_codes.update(failed_attempt_count=F("failed_attempt_count") + 1)
            raise EmailCodeInvalidError(field_name)
        return email_code


def consume_code(email_code: EmailCode, credential: DeviceCredential) -> None:
    """Bind `email_code` to `credential`. Raise EmailCodeInvalidError if a parallel request has consumed or replaced it."""
    available_codes = EmailCode.objects.filter(Q(consumed_by=None) | Q(consumed_by=credential), id=email_code.id)
    if not available_codes.update(consumed_by=credential):
        raise EmailCodeInvalidError


def _hash_code(code: str) -> str:
    # Keyed with SECRET_KEY, because a plain hash of six digits is reversed by enumeration.
    return salted_hmac("email_code", code, algorithm="sha256").hexdigest()
