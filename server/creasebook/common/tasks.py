from typing import Any

from celery import Task, shared_task
from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from creasebook.common.errors import ServiceUnavailableError
from creasebook.common.models import RateLimitEvent


def enqueue_task(task: "Task[..., Any]", *args: Any) -> None:
    """Queue `task` with `args` once the transaction commits. Raise ServiceUnavailableError if the broker is unreachable."""

    def publish_task() -> None:
        try:
            # `argsrepr` keeps email addresses and codes out of the worker's log. celery-types omits the parameter.
            task.apply_async(args, argsrepr="(redacted)")  # type: ignore[call-arg]
        except OperationalError as error:
            raise ServiceUnavailableError("The task broker is unreachable.") from error

    transaction.on_commit(publish_task)


@shared_task
def delete_expired_rate_limit_events() -> None:
    RateLimitEvent.objects.filter(expires_at__lte=timezone.now()).delete()
