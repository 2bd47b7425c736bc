from anymail.exceptions import AnymailAPIError
from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from creasebook.accounts.models import EMAIL_CODE_LIFETIME_MINUTES, EmailCode, EmailCodePurpose
from creasebook.accounts.selectors import list_recoverable_users

SUBJECTS_BY_PURPOSE: dict[str, str] = {
    EmailCodePurpose.NEW_EMAIL: "Confirm your Creasebook recovery email",
    EmailCodePurpose.CURRENT_EMAIL: "Approve a new Creasebook recovery email",
    EmailCodePurpose.RECOVERY: "Your Creasebook sign-in code",
}


# smtplib's errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError, AnymailAPIError), retry_backoff=5, max_retries=5)
def send_code_email(purpose: str, email: str, code: str) -> None:
    if purpose == EmailCodePurpose.RECOVERY and not list_recoverable_users(email).exists():
        return
    body = render_to_string(f"accounts/{purpose}.txt", {"code": code, "lifetime_minutes": EMAIL_CODE_LIFETIME_MINUTES})
    send_mail(SUBJECTS_BY_PURPOSE[purpose], body, from_email=None, recipient_list=[email])


@shared_task
def delete_expired_email_codes() -> None:
    EmailCode.objects.filter(expires_at__lte=timezone.now()).delete()
