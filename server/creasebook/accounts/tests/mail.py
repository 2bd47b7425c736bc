import re

from django.core import mail


def extract_code(message_text):
    return re.search(r"^\d{6}$", message_text, re.MULTILINE).group()


def get_mailed_code(email):
    """Return the code in the latest mail to `email`."""
    return extract_code([message for message in mail.outbox if message.to == [email]][-1].body)


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"
