from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from creasebook.accounts import serializers
from creasebook.accounts.authentication import get_request_credential, get_request_user
from creasebook.accounts.models import DeviceCredential
from creasebook.accounts.selectors import list_credentials
from creasebook.accounts.services import email_changes, profiles, recovery, sessions
from creasebook.common.rate_limits import get_client_ip
from creasebook.common.serializers import validate_body
from creasebook.common.views import PublicAPIView


class SessionView(APIView):
    # POST is public, and must ignore the expired token that a renewal may still carry.
    def perform_authentication(self, request: Request) -> None:
        if request.method != "POST":
            super().perform_authentication(request)

    def check_permissions(self, request: Request) -> None:
        if request.method != "POST":
            super().check_permissions(request)

    @extend_schema(
        auth=[],
        request=serializers.SignInSerializer,
        responses={200: serializers.SessionSerializer, 201: serializers.SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.SignInSerializer)
        credential, is_created = sessions.start_session(client_ip=get_client_ip(request), **body)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(serializers.SessionSerializer(credential).data, status_code)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        sessions.end_session(get_request_credential(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.UserSerializer(get_request_user(request)).data)

    @extend_schema(request=serializers.UserUpdateSerializer, responses=serializers.UserSerializer)
    def put(self, request: Request) -> Response:
        changes = validate_body(request, serializers.UserUpdateSerializer)
        user = profiles.update_profile(user=get_request_user(request), changes=changes)
        return Response(serializers.UserSerializer(user).data)


class CredentialListView(ListAPIView[DeviceCredential]):
    serializer_class = serializers.DeviceCredentialSerializer

    def get_queryset(self) -> QuerySet[DeviceCredential]:
        return list_credentials(get_request_user(self.request))


class CredentialView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        sessions.end_other_session(current_credential=get_request_credential(request), credential_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailChangeView(APIView):
    @extend_schema(request=serializers.EmailSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.EmailSerializer)
        email_changes.request_email_change(user=get_request_user(request), client_ip=get_client_ip(request), **body)
        return Response(status=status.HTTP_202_ACCEPTED)


class EmailVerificationView(APIView):
    @extend_schema(request=serializers.EmailVerificationSerializer, responses=serializers.UserSerializer)
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.EmailVerificationSerializer)
        user = email_changes.confirm_email_change(credential=get_request_credential(request), **body)
        return Response(serializers.UserSerializer(user).data)


class RecoveryView(PublicAPIView):
    @extend_schema(request=serializers.EmailSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.EmailSerializer)
        recovery.request_recovery(client_ip=get_client_ip(request), **body)
        return Response(status=status.HTTP_202_ACCEPTED)


class RecoveryVerificationView(PublicAPIView):
    @extend_schema(
        request=serializers.RecoveryVerificationSerializer,
        responses={200: serializers.SessionSerializer, 409: serializers.RecoveryConflictSerializer},
    )
    def post(self, request: Request) -> Response:
        credential = recovery.recover_account(**validate_body(request, serializers.RecoveryVerificationSerializer))
        return Response(serializers.SessionSerializer(credential).data)
