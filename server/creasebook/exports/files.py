from tempfile import TemporaryFile

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from creasebook.exports.archive import write_archive
from creasebook.exports.models import Export


def save_export_file(export: Export) -> None:
    with TemporaryFile() as archive_file:
        write_archive(export.owner_id, archive_file)
        default_storage.save(export.file_name, File(archive_file))


@transaction.atomic
def delete_exports(exports: QuerySet[Export]) -> None:
    """Delete the rows and their files. A storage failure restores the rows, so that no file is orphaned."""
    file_names = [export.file_name for export in exports]
    exports.delete()
    for file_name in file_names:
        default_storage.delete(file_name)
