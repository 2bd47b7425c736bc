import math
import time

import pytest
from rest_framework.test import APIClient

from creasebook.accounts.tests.factories import UserFactory, ViewerFactory, create_client
from creasebook.common.databases import DatabaseUnreachableError, connect_to_server

pytest_plugins = ["creasebook.games.tests.fixtures"]


def pytest_sessionstart():
    try:
        connect_to_server().close()
    except DatabaseUnreachableError as error:
        raise pytest.UsageError(str(error)) from error


@pytest.fixture(autouse=True)
def storage_directory(settings, tmp_path):
    directory = tmp_path / "storage"
    options = {**settings.PRIVATE_DIRECTORY_OPTIONS, "location": directory}
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage", "OPTIONS": options}}
    return directory


@pytest.fixture
def goaltender(db):
    return UserFactory()


@pytest.fixture
def viewer(db):
    return ViewerFactory()


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def goaltender_client(goaltender):
    return create_client(goaltender)


@pytest.fixture
def viewer_client(viewer):
    return create_client(viewer)


@pytest.fixture
def frozen_clock(time_machine):
    """Stop the clock at a whole second. `frozen_clock.shift(timedelta)` advances it."""
    time_machine.move_to(math.ceil(time.time()), tick=False)
    return time_machine
