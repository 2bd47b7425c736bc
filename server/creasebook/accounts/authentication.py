from typing import Any, cast
from uuid import UUID

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.tokens import AccessToken, Token

from creasebook.accounts.models import DeviceCredential, User

CREDENTIAL_ID_CLAIM = "credential_id"


class CredentialAuthentication(JWTAuthentication):
    """Accepts an access token only while the DeviceCredential that it names exists."""

    def get_raw_token(self, header: bytes) -> bytes | None:
        scheme, _, raw_token = header.partition(b" ")
        return raw_token if scheme.lower() == b"bearer" else None

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            return super().get_validated_token(raw_token)
        except InvalidToken as error:
            raise AuthenticationFailed("The access token is invalid or has expired.") from error

    def get_user(self, validated_token: Token) -> Any:
        try:
            return User.objects.get(credentials__id=validated_token[CREDENTIAL_ID_CLAIM])
        except User.DoesNotExist as error:
            raise AuthenticationFailed("The access token's device credential no longer exists.") from error


class CredentialAuthenticationScheme(SimpleJWTScheme):
    target_class = "creasebook.accounts.authentication.CredentialAuthentication"


def create_access_token(credential: DeviceCredential) -> str:
    token = AccessToken()
    token[CREDENTIAL_ID_CLAIM] = str(credential.id)
    return str(token)


def get_request_user(request: Request) -> User:
    return cast(User, request.user)


def get_request_credential_id(request: Request) -> UUID:
    return UUID(cast(Token, request.auth)[CREDENTIAL_ID_CLAIM])
