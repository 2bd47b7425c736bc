from rest_framework.test import APIClient

from creasebook.accounts.tests.mail import get_mailed_code

KNOWN_EMAIL = "parent@example.com"
UNKNOWN_EMAIL = "nobody@example.com"
NEW_DEVICE_SECRET = "ab" * 32


def post_recovery(email=KNOWN_EMAIL):
    return APIClient().post("/auth/recovery", {"email": email})


def request_recovery_code():
    assert post_recovery().status_code == 202
    return get_mailed_code(KNOWN_EMAIL)


def verify_recovery(code, **overrides):
    body = {"email": KNOWN_EMAIL, "code": code, "deviceSecret": NEW_DEVICE_SECRET, **overrides}
    return APIClient().post("/auth/recovery/verify", body)
