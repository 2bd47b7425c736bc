from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from creasebook.common.fields import CodeField, TextField


class EmailAddressField(TextField, serializers.EmailField):
    """A lower-cased address: phone keyboards capitalize the first letter."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class EmailCodeField(CodeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validators=[RegexValidator(r"^[0-9]{6}$", "Must be 6 digits.")], **kwargs)
