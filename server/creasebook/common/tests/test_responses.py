import base64
import gzip
import json
from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection

from creasebook.accounts.tests.factories import DeviceCredentialFactory
from creasebook.common.pagination import ResultsPagination
from creasebook.common.tests.helpers import get_error, get_invalid_fields


def test_health_is_public(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_database_failure_is_503(api_client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = api_client.get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_unexpected_exception_is_a_json_500(api_client):
    api_client.raise_request_exception = False

    with connection.execute_wrapper(Mock(side_effect=RuntimeError)):
        response = api_client.get("/health")

    assert get_error(response) == (500, "internal_error")


@pytest.mark.parametrize("path", ["/unknown", "/health/", "/shares/not-a-uuid"])
def test_unknown_path_is_a_json_404(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


def test_unknown_host_is_a_json_400(api_client):
    assert get_error(api_client.get("/health", headers={"Host": "other.example"})) == (400, "validation_failed")


def test_unsupported_method_is_a_json_405(api_client):
    assert get_error(api_client.post("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[]", b"null", b'{"deviceSecret": NaN}', b"[" * 100_000, b"9" * 5000],
    ids=["truncated", "not-utf-8", "array", "null", "nan", "deeply-nested", "huge-integer"],
)
def test_malformed_body_is_a_json_400(api_client, body):
    response = api_client.post("/auth/session", body, content_type="application/json")

    assert get_error(response) == (400, "validation_failed")


def test_body_of_one_megabyte_is_accepted(goaltender_client):
    assert goaltender_client.put("/me", b"{}".ljust(1_048_576), content_type="application/json").status_code == 200


def test_body_over_one_megabyte_is_a_json_413(goaltender_client):
    response = goaltender_client.put("/me", b"{}".ljust(1_048_577), content_type="application/json")

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("path", ["/me", "/changes", "/unknown"])
def test_response_forbids_caching(goaltender_client, path):
    assert goaltender_client.get(path).headers["Cache-Control"] == "no-store"


def test_response_is_compressed_on_request(goaltender, goaltender_client):
    DeviceCredentialFactory.create_batch(19, user=goaltender)

    response = goaltender_client.get("/me/credentials", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.content))["results"]) == 20


def test_next_url_leads_to_the_remaining_results(goaltender, goaltender_client, monkeypatch):
    monkeypatch.setattr(ResultsPagination, "page_size", 2)
    DeviceCredentialFactory.create_batch(2, user=goaltender)

    first_page = goaltender_client.get("/me/credentials").json()
    last_page = goaltender_client.get(first_page["next"]).json()

    assert len({credential["id"] for credential in first_page["results"] + last_page["results"]}) == 3
    assert last_page["next"] is None


@pytest.mark.parametrize("cursor", [b"o=x", b"p=not-a-time", b"p=%00"])
def test_invalid_page_cursor_is_refused(goaltender_client, cursor):
    response = goaltender_client.get("/me/credentials", {"cursor": base64.b64encode(cursor).decode()})

    assert get_invalid_fields(response) == ["cursor"]
