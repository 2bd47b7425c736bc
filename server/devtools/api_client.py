"""An asynchronous client for a running server, for benchmarks and infrastructure tests."""

import secrets
from dataclasses import dataclass
from typing import Any

from aiohttp import ClientSession, ClientWebSocketResponse


@dataclass(frozen=True)
class ApiClient:
    session: ClientSession
    server_url: str
    user_id: str
    access_token: str

    async def request_json(self, method: str, path: str, body: dict[str, Any] | None = None) -> Any:
        headers = {"Authorization": f"Bearer {self.access_token}"}
        async with self.session.request(
            method, self.server_url + path, json=body, headers=headers, raise_for_status=True
        ) as response:
            return await response.json(content_type=None)

    async def open_socket(self) -> ClientWebSocketResponse:
        socket = await self.session.ws_connect(f"{self.server_url}/ws")
        await socket.send_json({"type": "authenticate", "accessToken": self.access_token})
        # The server either confirms, or closes the socket, which makes receive_json raise.
        await socket.receive_json()
        return socket


async def create_account(session: ClientSession, server_url: str, role: str) -> ApiClient:
    body = {"deviceSecret": secrets.token_hex(32), "profile": {"displayName": f"Demo {role}", "role": role}}
    async with session.post(f"{server_url}/auth/session", json=body, raise_for_status=True) as response:
        account = await response.json()
    return ApiClient(session, server_url, account["user"]["id"], account["accessToken"])


async def create_linked_viewer(owner: ApiClient, server_url: str) -> ApiClient:
    viewer = await create_account(owner.session, server_url, "viewer")
    invite = await owner.request_json("POST", "/shares", {"relation": "parent"})
    await viewer.request_json("POST", "/shares/redeem", {"code": invite["code"]})
    return viewer
