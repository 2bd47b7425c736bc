from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import connection

from creasebook.common.databases import DatabaseUnreachableError, create_database_if_missing


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names, if it is missing."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_missing(connection.settings_dict["NAME"])
        except DatabaseUnreachableError as error:
            raise CommandError(error) from error
