import pytest

from creasebook.accounts.tests.factories import UserFactory, create_client
from creasebook.accounts.tests.mail import get_mailed_code, get_wrong_code
from creasebook.common.tests.helpers import get_error, get_invalid_fields, get_sorted_statuses, run_in_parallel

OLD_EMAIL = "old@example.com"
NEW_EMAIL = "new@example.com"

pytestmark = pytest.mark.django_db(transaction=True)


def request_code(client, email=NEW_EMAIL):
    assert client.post("/me/email", {"email": email}).status_code == 202
    return get_mailed_code(email)


def verify_codes(client, **codes):
    return client.post("/me/email/verify", codes)


def get_stored_email(client):
    return client.get("/me").json()["email"]


class TestAddingAnEmail:
    def test_mailed_code_verifies_the_address(self, goaltender_client):
        verify_codes(goaltender_client, code=request_code(goaltender_client))

        assert get_stored_email(goaltender_client) == NEW_EMAIL

    def test_wrong_code_stores_no_address(self, goaltender_client):
        response = verify_codes(goaltender_client, code=get_wrong_code(request_code(goaltender_client)))

        assert get_error(response) == (410, "code_invalid")
        assert get_stored_email(goaltender_client) is None

    def test_retry_after_a_lost_response_succeeds(self, goaltender_client):
        code = request_code(goaltender_client)
        verify_codes(goaltender_client, code=code)

        assert verify_codes(goaltender_client, code=code).json()["email"] == NEW_EMAIL

    def test_code_is_invalid_for_another_account(self, goaltender_client, viewer_client):
        assert get_error(verify_codes(viewer_client, code=request_code(goaltender_client))) == (410, "code_invalid")

    def test_corrected_address_replaces_the_mistyped_one(self, goaltender_client):
        request_code(goaltender_client, "typo@example.com")

        assert verify_codes(goaltender_client, code=request_code(goaltender_client)).json()["email"] == NEW_EMAIL

    def test_siblings_can_verify_one_address(self):
        clients = [create_client(user) for user in UserFactory.create_batch(2)]
        codes = [request_code(client) for client in clients]

        responses = [verify_codes(client, code=code) for client, code in zip(clients, codes, strict=True)]

        assert [response.json()["email"] for response in responses] == [NEW_EMAIL, NEW_EMAIL]

    def test_address_is_trimmed_and_lower_cased(self, goaltender_client, mailoutbox):
        goaltender_client.post("/me/email", {"email": " New@Example.com "})

        assert [message.to for message in mailoutbox] == [[NEW_EMAIL]]

    @pytest.mark.parametrize("email", ["parent", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com", 7])
    def test_malformed_address_is_refused(self, goaltender_client, email):
        assert get_invalid_fields(goaltender_client.post("/me/email", {"email": email})) == ["email"]


class TestReplacingAnEmail:
    @pytest.fixture
    def goaltender(self):
        return UserFactory(email=OLD_EMAIL)

    @pytest.fixture
    def codes(self, goaltender_client):
        return {"code": request_code(goaltender_client), "currentEmailCode": get_mailed_code(OLD_EMAIL)}

    def test_codes_from_both_addresses_replace_it(self, goaltender_client, codes):
        verify_codes(goaltender_client, **codes)

        assert get_stored_email(goaltender_client) == NEW_EMAIL

    def test_code_from_the_old_address_is_required(self, goaltender_client, codes):
        assert get_invalid_fields(verify_codes(goaltender_client, code=codes["code"])) == ["currentEmailCode"]

    @pytest.mark.parametrize("field_name", ["code", "currentEmailCode"])
    def test_wrong_code_is_named_and_keeps_the_old_address(self, goaltender_client, codes, field_name):
        response = verify_codes(goaltender_client, **{**codes, field_name: get_wrong_code(codes[field_name])})

        assert (response.status_code, list(response.json()["fields"])) == (410, [field_name])
        assert get_stored_email(goaltender_client) == OLD_EMAIL

    def test_retry_after_a_lost_response_succeeds(self, goaltender_client, codes):
        verify_codes(goaltender_client, **codes)

        assert verify_codes(goaltender_client, **codes).json()["email"] == NEW_EMAIL

    def test_two_accounts_can_swap_addresses_in_parallel(self, goaltender_client):
        other_client = create_client(UserFactory(email=NEW_EMAIL))
        requests = [
            lambda: goaltender_client.post("/me/email", {"email": NEW_EMAIL}, REMOTE_ADDR="192.0.2.1"),
            lambda: other_client.post("/me/email", {"email": OLD_EMAIL}, REMOTE_ADDR="192.0.2.2"),
        ]

        assert get_sorted_statuses(run_in_parallel(lambda send_request: send_request(), requests)) == [202, 202]
