from uuid import UUID

from django.core.files.storage import default_storage
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import NotFound

from creasebook.accounts.models import User
from creasebook.exports.models import Export, ExportStatus


def get_export(owner: User, export_id: UUID) -> Export:
    return get_object_or_404(Export, id=export_id, owner=owner, expires_at__gt=timezone.now())


def read_export_file(owner: User, export_id: UUID) -> bytes:
    export = get_export(owner, export_id)
    if export.status != ExportStatus.READY:
        raise NotFound(f"The export has no file, because its status is '{export.status}'.")
    with default_storage.open(export.file_name) as export_file:
        return bytes(export_file.read())
