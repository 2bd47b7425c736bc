from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from creasebook.accounts.authentication import get_request_user
from creasebook.common.rate_limits import get_client_ip
from creasebook.common.serializers import validate_body
from creasebook.sharing import services
from creasebook.sharing.models import ShareLink
from creasebook.sharing.selectors import list_visible_links
from creasebook.sharing.serializers import InviteSerializer, RedemptionSerializer, ShareLinkSerializer


class ShareLinkListView(ListAPIView[ShareLink]):
    serializer_class = ShareLinkSerializer

    def get_queryset(self) -> QuerySet[ShareLink]:
        return list_visible_links(get_request_user(self.request))

    @extend_schema(request=InviteSerializer, responses={201: ShareLinkSerializer})
    def post(self, request: Request) -> Response:
        link = services.create_invite(owner=get_request_user(request), **validate_body(request, InviteSerializer))
        return Response(ShareLinkSerializer(link).data, status.HTTP_201_CREATED)


class ShareLinkView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        services.revoke_link(user=get_request_user(request), link_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RedemptionView(APIView):
    @extend_schema(request=RedemptionSerializer, responses=ShareLinkSerializer)
    def post(self, request: Request) -> Response:
        body = validate_body(request, RedemptionSerializer)
        link = services.redeem_invite(viewer=get_request_user(request), client_ip=get_client_ip(request), **body)
        return Response(ShareLinkSerializer(link).data)
