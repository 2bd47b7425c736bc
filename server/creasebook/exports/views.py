from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from creasebook.accounts.authentication import get_request_user
from creasebook.exports.selectors import get_export, read_export_file
from creasebook.exports.serializers import ExportSerializer
from creasebook.exports.services import create_export

ZIP_CONTENT_TYPE = "application/zip"


class ExportListView(APIView):
    @extend_schema(request=None, responses={status.HTTP_202_ACCEPTED: ExportSerializer})
    def post(self, request: Request) -> Response:
        export = create_export(get_request_user(request))
        return Response(ExportSerializer(export).data, status=status.HTTP_202_ACCEPTED)


class ExportView(APIView):
    @extend_schema(responses=ExportSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return Response(ExportSerializer(get_export(get_request_user(request), pk)).data)


class ExportFileView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Allow `Accept: application/zip`. The JSON renderer is used only for errors."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(responses={(status.HTTP_200_OK, ZIP_CONTENT_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        headers = {"Content-Disposition": 'attachment; filename="creasebook-export.zip"'}
        return HttpResponse(read_export_file(get_request_user(request), pk), content_type=ZIP_CONTENT_TYPE, headers=headers)
