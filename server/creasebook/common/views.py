from django.contrib.auth import get_user_model
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from creasebook.common.serializers import HealthSerializer


class PublicAPIView(APIView):
    authentication_classes = []
    permission_classes = []


class HealthView(PublicAPIView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        # The query raises if the database is unreachable, and the exception handler answers 503.
        get_user_model().objects.exists()
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "validation_failed", "message": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "No route matches the request path."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "internal_error", "message": "The server failed to process the request."}, status=500)
