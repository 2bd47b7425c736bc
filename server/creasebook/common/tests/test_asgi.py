from unittest.mock import AsyncMock

from creasebook.common.asgi import BoundedBodyMiddleware


def build_chunk(body, more_body=True):
    return {"type": "http.request", "body": body, "more_body": more_body}


async def get_forwarded_requests(events):
    requests = []

    async def record_request(scope, receive, send):
        requests.append((dict(scope["headers"]), (await receive())["body"]))

    await BoundedBodyMiddleware(record_request)({"headers": []}, AsyncMock(side_effect=events), AsyncMock())
    return requests


async def test_chunked_body_is_forwarded_with_its_length():
    requests = await get_forwarded_requests([build_chunk(b"ab"), build_chunk(b"c", more_body=False)])

    assert requests == [({b"content-length": b"3"}, b"abc")]


async def test_oversized_body_is_truncated_to_one_byte_over_the_limit(settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 4

    requests = await get_forwarded_requests([build_chunk(b"abc"), build_chunk(b"def"), build_chunk(b"ghi", more_body=False)])

    assert requests == [({b"content-length": b"5"}, b"abcde")]


async def test_interrupted_upload_is_not_forwarded():
    assert await get_forwarded_requests([build_chunk(b"ab"), {"type": "http.disconnect"}]) == []
