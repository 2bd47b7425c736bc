from rest_framework import status

from creasebook.accounts.models import User
from creasebook.common.errors import ApiError


class UnknownDeviceError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "unknown_device"
    default_detail = "deviceSecret belongs to no account, and the request has no profile."


class RecoveryEmailRequiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "recovery_email_required"
    default_detail = "The account has no verified email, so this credential is its only access."


class CurrentCredentialError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "current_credential"
    default_detail = "The caller's own credential is removed with DELETE /auth/session."


class DeviceSecretInUseError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "device_secret_in_use"
    default_detail = "deviceSecret belongs to another account."


class AccountChoiceRequiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "account_choice_required"
    default_detail = "The email address has several accounts. Repeat the request with userId."

    def __init__(self, users: list[User]) -> None:
        accounts = [{"id": user.id, "displayName": user.display_name, "role": user.role} for user in users]
        super().__init__(extra={"accounts": accounts})


class EmailCodeInvalidError(ApiError):
    status_code = status.HTTP_410_GONE
    default_code = "code_invalid"
    default_detail = "The code is wrong, expired, used, or out of attempts."

    def __init__(self, field_name: str = "code") -> None:
        super().__init__(extra={"fields": {field_name: [self.default_detail]}})
