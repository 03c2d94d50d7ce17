import re
from dataclasses import dataclass

import httpx
import pytest

from ojeada.admin.operators import save_operator


@dataclass(frozen=True)
class AdminBrowser:
    """Keeps cookies, and sends the CSRF token that a page would contain."""

    client: httpx.AsyncClient
    email: str = "operator@example.com"
    password: str = "operator-password"

    async def submit(self, path, files=None, **fields):
        page = await self.client.get("/admin/sign-in")
        csrf_token = re.search(r'name="csrf_token" value="(.+?)"', page.text).group(1)
        return await self.client.post(path, data=fields | {"csrf_token": csrf_token}, files=files)

    async def sign_in(self, **overrides):
        credentials = {"email": self.email, "password": self.password}
        return await self.submit("/admin/sign-in", **credentials | overrides)


@pytest.fixture
async def browser(app, session):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as client:
        browser = AdminBrowser(client)
        await save_operator(session, browser.email, browser.password)
        await session.commit()
        yield browser


@pytest.fixture
async def operator(browser):
    await browser.sign_in()
    return browser
