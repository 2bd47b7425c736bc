from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from creasebook.accounts.authentication import get_request_credential, get_request_user
from creasebook.common.serializers import validate_body
from creasebook.notifications.models import Alert
from creasebook.notifications.selectors import list_alerts
from creasebook.notifications.serializers import AlertSerializer, DeviceTokenSerializer
from creasebook.notifications.services import register_device_token


class AlertListView(ListAPIView[Alert]):
    serializer_class = AlertSerializer

    def get_queryset(self) -> QuerySet[Alert]:
        return list_alerts(get_request_user(self.request))


class DeviceTokenView(APIView):
    @extend_schema(request=DeviceTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        register_device_token(credential=get_request_credential(request), **validate_body(request, DeviceTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
