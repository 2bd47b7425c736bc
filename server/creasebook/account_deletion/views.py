from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from creasebook.account_deletion.services import delete_account
from creasebook.accounts.authentication import get_request_user
from creasebook.accounts.views import ProfileView


class AccountView(ProfileView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
