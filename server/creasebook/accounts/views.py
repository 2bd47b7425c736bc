from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from creasebook.accounts import services
from creasebook.accounts.authentication import get_request_user
from creasebook.accounts.serializers import SessionSerializer, SignInSerializer, UserSerializer, UserUpdateSerializer
from creasebook.common.rate_limits import get_client_ip
from creasebook.common.serializers import validate_body
from creasebook.common.views import PublicAPIView


class SessionView(PublicAPIView):
    @extend_schema(request=SignInSerializer, responses={200: SessionSerializer, 201: SessionSerializer})
    def post(self, request: Request) -> Response:
        body = validate_body(request, SignInSerializer)
        credential, is_created = services.start_session(client_ip=get_client_ip(request), **body)
        return Response(SessionSerializer(credential).data, status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)


class ProfileView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)

    @extend_schema(request=UserUpdateSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        user = services.update_profile(user=get_request_user(request), changes=validate_body(request, UserUpdateSerializer))
        return Response(UserSerializer(user).data)
