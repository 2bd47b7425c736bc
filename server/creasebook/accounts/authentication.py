from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.tokens import AccessToken, Token

from creasebook.accounts.models import DeviceCredential, User
from creasebook.accounts.selectors import get_credential

CREDENTIAL_ID_CLAIM = "credential_id"


def create_access_token(credential: DeviceCredential) -> str:
    token = AccessToken()
    token[CREDENTIAL_ID_CLAIM] = str(credential.id)
    return str(token)


def authenticate_access_token(access_token: str) -> tuple[DeviceCredential, Token]:
    """Return the credential that `access_token` names and the decoded token, or raise AuthenticationFailed."""
    try:
        token = JWTAuthentication().get_validated_token(access_token.encode())
    except InvalidToken as error:
        raise AuthenticationFailed("The access token is invalid or has expired.") from error
    return get_credential(token[CREDENTIAL_ID_CLAIM]), token


class CredentialAuthentication(BaseAuthentication):
    """Accepts a bearer token only while the DeviceCredential that it names exists."""

    def authenticate(self, request: Request) -> tuple[User, DeviceCredential] | None:
        scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        credential, _token = authenticate_access_token(access_token)
        return credential.user, credential

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class CredentialAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = CredentialAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_request_credential(request: Request) -> DeviceCredential:
    return cast(DeviceCredential, request.auth)


def get_request_user(request: Request) -> User:
    return cast(User, request.user)
