from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from creasebook.exports.files import delete_exports, save_export_file
from creasebook.exports.models import Export, ExportStatus


@shared_task
def build_export(export_id: str) -> None:
    exports = Export.objects.filter(id=export_id)
    export = exports.first()
    if export is None:
        return
    try:
        save_export_file(export)
    except Exception:
        exports.update(status=ExportStatus.FAILED)
        raise
    updated_row_count = exports.update(status=ExportStatus.READY)
    if updated_row_count == 0:
        # The account was deleted during the build.
        default_storage.delete(export.file_name)


@shared_task
def delete_expired_exports() -> None:
    delete_exports(Export.objects.filter(expires_at__lte=timezone.now()))
