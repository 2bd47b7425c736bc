import logging

from creasebook.accounts.tests.factories import UserFactory
from creasebook.accounts.tests.recovery_requests import KNOWN_EMAIL, NEW_DEVICE_SECRET, request_recovery_code, verify_recovery


def test_logs_hold_no_token_code_or_name(transactional_db, api_client, caplog):
    UserFactory(email=KNOWN_EMAIL, display_name="Demo Goalie")
    for logger_name in ["root", "django.request"]:
        caplog.set_level(logging.INFO, logger_name)

    email_code = request_recovery_code()
    access_token = verify_recovery(email_code).json()["accessToken"]
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    invite_code = api_client.post("/shares", {"relation": "coach"}).json()["code"]
    api_client.post("/shares/redeem", {"code": invite_code})

    assert "Bad Request: /shares/redeem" in caplog.text
    private_values = [email_code, access_token, invite_code, NEW_DEVICE_SECRET, KNOWN_EMAIL, "Demo Goalie"]
    assert [value for value in private_values if value in caplog.text] == []
