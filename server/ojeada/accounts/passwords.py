"""Argon2 password hashing. It takes tens of milliseconds of CPU, so it runs in a thread."""

import asyncio
import unicodedata

from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# OWASP's recommended Argon2id parameters: 19 MiB, two passes, one lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send "ñ" as one code point or two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for a `password_hash` of None, after as long as a real check takes."""
    return await asyncio.to_thread(
        password_context.verify, normalize_password(password), password_hash
    )
