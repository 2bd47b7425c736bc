from celery import shared_task

from creasebook.notifications.selectors import list_obsolete_alerts


@shared_task
def delete_obsolete_alerts() -> None:
    list_obsolete_alerts().delete()
