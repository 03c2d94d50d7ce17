from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    statement = select(User).where(User.auth_subject == email, col(User.deleted_at).is_(None))
    return (await session.exec(statement)).first()


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize check-then-write sequences of one user until the transaction ends."""
    # FOR NO KEY UPDATE does not block inserts of rows that reference the user.
    await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
