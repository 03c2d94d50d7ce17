import json

from dev.learners import LearnerOptions, StreakOptions, create_learner
from dev.seed.learners import seed_free_learner, seed_premium_learner
from ojeada.accounts.models import Tier
from ojeada.accounts.service import find_user_by_email
from ojeada.admin.operators import find_operator, save_operator
from ojeada.context import AppContext
from ojeada.enums import Level
from ojeada.settings import SERVER_DIRECTORY

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"
ACCOUNTS: dict[str, dict[str, str]] = json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))

PREMIUM_OPTIONS = LearnerOptions(
    tier=Tier.PREMIUM, level=Level.B1, streak=StreakOptions(current=12, last_active_days_ago=1)
)

LEARNER_SEEDS = (
    ("new", LearnerOptions(has_profile=False), None),
    ("free", LearnerOptions(), seed_free_learner),
    ("premium", PREMIUM_OPTIONS, seed_premium_learner),
)


async def seed_accounts(context: AppContext) -> None:
    """Create each account of dev/accounts.json that is missing."""
    for name, options, seed_sample_data in LEARNER_SEEDS:
        email, password = ACCOUNTS[name]["email"], ACCOUNTS[name]["password"]
        async with context.session_factory() as session:
            if await find_user_by_email(session, email):
                continue
        learner = await create_learner(context, options, email, password)
        if seed_sample_data:
            await seed_sample_data(context, learner.user)

    operator = ACCOUNTS["operator"]
    async with context.session_factory() as session:
        if await find_operator(session, operator["email"]) is None:
            await save_operator(session, operator["email"], operator["password"])
            await session.commit()
