from typing import Any

from django.core.management.base import BaseCommand
from django.db import connection

from creasebook.common.databases import create_database_if_missing


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names, if it is missing."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        create_database_if_missing(connection.settings_dict["NAME"])
