from rest_framework import status

from creasebook.common.errors import ApiError


class OwnCodeError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "own_code"
    default_detail = "The caller owns this invite code."


class InviteCodeNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "code_not_found"
    default_detail = "No share link has this invite code."


class AlreadyLinkedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "already_linked"
    default_detail = "The caller already has an active link to this code's owner."


class InviteCodeInvalidError(ApiError):
    status_code = status.HTTP_410_GONE
    default_code = "code_invalid"
    default_detail = "The invite code is expired, revoked or used."
