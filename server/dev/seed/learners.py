from ojeada.accounts.models import User
from ojeada.context import AppContext


async def seed_free_learner(context: AppContext, user: User) -> None:
    """Add the sample data of the `free` account. Called once, when the account is created."""


async def seed_premium_learner(context: AppContext, user: User) -> None:
    """Add the sample data of the `premium` account. Called once, when the account is created."""
