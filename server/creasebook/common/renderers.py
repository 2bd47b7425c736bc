from collections.abc import Mapping
from datetime import date, datetime
from typing import Any

import orjson
from rest_framework.renderers import BaseRenderer

from creasebook.common.clock import format_time


class ORJSONRenderer(BaseRenderer):
    """Renders UUIDs, dates and times, so a view can return `QuerySet.values()` rows."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(self, data: Any, accepted_media_type: str | None = None, renderer_context: Mapping[str, Any] | None = None) -> bytes:
        return b"" if data is None else orjson.dumps(data, default=_format_date_or_time, option=orjson.OPT_PASSTHROUGH_DATETIME)


def _format_date_or_time(value: date) -> str:
    return format_time(value) if isinstance(value, datetime) else value.isoformat()
