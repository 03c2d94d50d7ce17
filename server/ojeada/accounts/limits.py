from datetime import timedelta

from ojeada.rate_limits.service import RateLimit
from ojeada.settings import Settings


def build_account_limit(name: str) -> RateLimit:
    return RateLimit(
        name=name,
        attempt_limit=10,
        window=timedelta(minutes=15),
        message="Too many attempts. Please wait 15 minutes and try again.",
    )


def build_sign_up_limit(settings: Settings) -> RateLimit:
    return RateLimit(
        name="sign_up",
        attempt_limit=settings.sign_ups_per_hour,
        window=timedelta(hours=1),
        message="Too many new accounts from this network. Please try again in an hour.",
    )


SIGN_IN_LIMIT = build_account_limit("sign_in")
RESET_MAIL_LIMIT = build_account_limit("reset_mail")
RESET_CODE_LIMIT = build_account_limit("reset_code")
