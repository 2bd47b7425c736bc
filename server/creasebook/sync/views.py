from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from creasebook.accounts.authentication import get_request_user
from creasebook.accounts.permissions import require_goaltender
from creasebook.common.serializers import validate_body, validate_query
from creasebook.sync import serializers
from creasebook.sync.selectors import get_readable_change_page
from creasebook.sync.services import sync_records
from creasebook.sync.uploads import Upload


class SyncView(APIView):
    @extend_schema(request=serializers.SyncSerializer, responses=serializers.SyncResponseSerializer)
    def post(self, request: Request) -> Response:
        """Upload records and deletions, and download the changes after cursor."""
        owner = get_request_user(request)
        require_goaltender(owner)
        upload = Upload(**validate_body(request, serializers.SyncSerializer))
        page, rejections = sync_records(owner=owner, upload=upload)
        return Response({**page, "rejections": serializers.RejectionSerializer(rejections, many=True).data})


class ChangesView(APIView):
    @extend_schema(parameters=[serializers.ChangesQuerySerializer], responses=serializers.ChangesResponseSerializer)
    def get(self, request: Request) -> Response:
        """Download an owner's changes after cursor."""
        query = validate_query(request, serializers.ChangesQuerySerializer)
        return Response(get_readable_change_page(user=get_request_user(request), **query))
