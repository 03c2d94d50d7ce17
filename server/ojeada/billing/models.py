from uuid import UUID

from sqlmodel import Field, SQLModel


class Purchase(SQLModel, table=True):
    """Binds a store subscription to the first account that redeemed its receipt."""

    source: str = Field(primary_key=True)
    purchase_id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
