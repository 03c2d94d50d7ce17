import asyncio
import json
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import quote, urlencode
from uuid import uuid4

import httpx

from dev.learners import Learner


@dataclass(frozen=True)
class SampleRequest:
    """`operation` is a method and a path template, such as "GET /lessons/{id}"."""

    operation: str
    path: dict[str, Any] = field(default_factory=dict)
    query: dict[str, Any] = field(default_factory=dict)
    body: dict[str, Any] = field(default_factory=dict)
    jpeg: bytes | None = None

    def build(self, client: httpx.AsyncClient, headers: dict[str, str]) -> httpx.Request:
        # httpx's own encoders reject the lone surrogates and NaN that the fault tests send.
        method, template = self.operation.split()
        path = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in self.path.items()
        }
        url = template.format(**path)
        if self.query:
            url += f"?{urlencode(self.query, errors='surrogatepass')}"
        if self.body:
            headers = headers | {"Content-Type": "application/json"}
            return client.build_request(method, url, content=json.dumps(self.body), headers=headers)
        files = {"file": ("photo.jpg", self.jpeg, "image/jpeg")} if self.jpeg else None
        return client.build_request(method, url, files=files, headers=headers)

    async def send(self, client: httpx.AsyncClient, learner: Learner) -> httpx.Response:
        return await client.send(self.build(client, learner.headers))

    async def fetch_json(self, client: httpx.AsyncClient, learner: Learner) -> Any:
        """Return the response body, or raise httpx.HTTPStatusError."""
        return (await self.send(client, learner)).raise_for_status().json()


def create_id() -> str:
    return str(uuid4())


def build_upload(jpeg: bytes) -> SampleRequest:
    """Append random bytes, which decoders ignore, so that the upload is never a repeated one."""
    return SampleRequest("POST /photos", jpeg=jpeg + uuid4().bytes)


async def wait_for_generation(
    client: httpx.AsyncClient, learner: Learner, path: str, interval_seconds: float = 0.05
) -> Any:
    """Poll the lesson or topic at `path`, and return it once it is no longer generating."""
    while True:
        resource = await SampleRequest(f"GET {path}").fetch_json(client, learner)
        if resource["status"] != "generating":
            return resource
        await asyncio.sleep(interval_seconds)
