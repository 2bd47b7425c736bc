from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from creasebook.accounts.models import User
from creasebook.accounts.permissions import require_goaltender
from creasebook.accounts.selectors import lock_user
from creasebook.common.rate_limits import RateLimit
from creasebook.common.tasks import enqueue_task
from creasebook.exports.files import delete_exports
from creasebook.exports.models import Export
from creasebook.exports.tasks import build_export

EXPORT_LIFETIME = timedelta(hours=1)


@transaction.atomic
def create_export(owner: User) -> Export:
    require_goaltender(owner)
    lock_user(owner.id)
    RateLimit("exports_per_account", str(owner.id)).consume_capacity()
    export = Export.objects.create(owner=owner, expires_at=timezone.now() + EXPORT_LIFETIME)
    enqueue_task(build_export, str(export.id))
    return export


def delete_owner_exports(owner: User) -> None:
    delete_exports(Export.objects.filter(owner=owner))
