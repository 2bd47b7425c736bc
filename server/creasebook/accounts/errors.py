from rest_framework import status

from creasebook.common.errors import ApiError


class UnknownDeviceError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "unknown_device"
    default_detail = "deviceSecret belongs to no account, and the request has no profile."
