import asyncio
from contextlib import closing, suppress
from urllib.parse import urlsplit


class RedisProxy:
    """A loopback TCP proxy that makes Redis appear frozen or stopped to its clients."""

    def __init__(self, redis_url):
        self.target = urlsplit(redis_url)
        self.port = 0
        self.is_forwarding = asyncio.Event()
        self.connection_tasks = []

    @property
    def url(self):
        return self.target._replace(netloc=f"127.0.0.1:{self.port}").geturl()

    async def start(self):
        self.server = await asyncio.start_server(self._accept_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]
        await self.resume()

    async def stop(self):
        """Close every connection, which ends its subscriptions, and refuse new ones."""
        self.server.close()
        for task in self.connection_tasks:
            task.cancel()
        await asyncio.gather(*self.connection_tasks, return_exceptions=True)

    async def freeze(self):
        """Keep accepting connections, but forward nothing."""
        self.is_forwarding.clear()

    async def resume(self):
        self.is_forwarding.set()

    def _accept_connection(self, client_reader, client_writer):
        self.connection_tasks.append(asyncio.create_task(self._relay_connection(client_reader, client_writer)))

    async def _relay_connection(self, client_reader, client_writer):
        redis_reader, redis_writer = await asyncio.open_connection(self.target.hostname, self.target.port)
        await asyncio.gather(self._forward_data(client_reader, redis_writer), self._forward_data(redis_reader, client_writer))

    async def _forward_data(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while data := await reader.read(65536):
                await self.is_forwarding.wait()
                writer.write(data)
