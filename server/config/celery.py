import os

from celery import Celery

# This module loads with the config package, so the default covers the ASGI application as well as the worker.
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("creasebook")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
