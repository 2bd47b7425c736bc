from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from creasebook.accounts.tests.factories import create_client
from creasebook.common.tests.helpers import get_error
from creasebook.exports.models import Export
from creasebook.exports.tasks import build_export, delete_expired_exports
from creasebook.sharing.tests.factories import ActiveShareLinkFactory


@pytest.fixture
def pending_export_id(goaltender_client):
    """The test's transaction never commits, so the task is not queued."""
    return goaltender_client.post("/exports").json()["id"]


@pytest.fixture
def export_id(goaltender_client, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        return goaltender_client.post("/exports").json()["id"]


def list_stored_files(storage_directory):
    return list(storage_directory.rglob("*.zip"))


def test_new_export_is_pending(goaltender_client):
    response = goaltender_client.post("/exports")

    assert (response.status_code, response.json()["status"]) == (202, "pending")


def test_built_export_is_ready(goaltender_client, export_id):
    assert goaltender_client.get(f"/exports/{export_id}").json() == {"id": export_id, "status": "ready"}


def test_file_is_a_zip_of_three_csv_files(goaltender_client, export_id):
    response = goaltender_client.get(f"/exports/{export_id}/file", headers={"Accept": "application/zip"})

    assert ZipFile(BytesIO(response.content)).namelist() == ["seasons.csv", "games.csv", "shots.csv"]


def test_file_is_not_cached(goaltender_client, export_id):
    assert goaltender_client.get(f"/exports/{export_id}/file")["Cache-Control"] == "no-store"


def test_pending_export_has_no_file(goaltender_client, pending_export_id):
    assert get_error(goaltender_client.get(f"/exports/{pending_export_id}/file")) == (404, "not_found")


def test_active_viewer_cannot_download_the_file(goaltender, viewer, viewer_client, export_id):
    ActiveShareLinkFactory(owner=goaltender, viewer=viewer)

    assert get_error(viewer_client.get(f"/exports/{export_id}/file")) == (404, "not_found")


def test_file_expires_after_an_hour(goaltender, export_id, frozen_clock):
    frozen_clock.shift(timedelta(minutes=61))

    assert get_error(create_client(goaltender).get(f"/exports/{export_id}/file")) == (404, "not_found")


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (61, 0)])
def test_cleanup_removes_only_expired_rows_and_files(export_id, storage_directory, frozen_clock, age_minutes, expected_count):
    frozen_clock.shift(timedelta(minutes=age_minutes))

    delete_expired_exports()

    assert Export.objects.count() == len(list_stored_files(storage_directory)) == expected_count


def test_storage_failure_marks_the_export_as_failed(goaltender_client, pending_export_id, storage_directory):
    storage_directory.write_text("A file instead of the directory")

    with pytest.raises(NotADirectoryError):
        build_export(pending_export_id)

    assert goaltender_client.get(f"/exports/{pending_export_id}").json()["status"] == "failed"


def test_account_deletion_removes_the_file(goaltender_client, export_id, storage_directory):
    goaltender_client.delete("/me")

    assert list_stored_files(storage_directory) == []


def test_build_that_finishes_after_account_deletion_leaves_no_file(
    goaltender_client, pending_export_id, storage_directory, monkeypatch
):
    monkeypatch.setattr("creasebook.exports.files.write_archive", lambda owner_id, output_file: goaltender_client.delete("/me"))

    build_export(pending_export_id)

    assert list_stored_files(storage_directory) == []


def test_eleventh_export_in_an_hour_is_throttled(goaltender_client):
    statuses = [goaltender_client.post("/exports").status_code for _ in range(11)]

    assert statuses == [202] * 10 + [429]
