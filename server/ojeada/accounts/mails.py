from ojeada.accounts.password_reset import RESET_CODE_LIFETIME_MINUTES
from ojeada.mail import Mail

RESET_CODE_BODY = """\
¡Hola!

Enter this code in Ojeada to choose a new password:

    {code}

It works once, within {lifetime_minutes} minutes. If you didn't ask for it, you can ignore
this email: your password hasn't changed.
"""

DELETION_BODY = """\
Your Ojeada account has been deleted, and you have been signed out everywhere.

Your photos, lessons, words and messages will be erased within 30 days.

If you have a Premium subscription, cancel it in the App Store or on Google Play. Deleting
your account does not cancel it.

Thank you for learning with us. ¡Hasta pronto!
"""


def build_reset_code_mail(email: str, code: str) -> Mail:
    body = RESET_CODE_BODY.format(code=code, lifetime_minutes=RESET_CODE_LIFETIME_MINUTES)
    return Mail(to=email, subject="Your Ojeada password reset code", body=body)


def build_deletion_mail(email: str) -> Mail:
    return Mail(to=email, subject="Your Ojeada account has been deleted", body=DELETION_BODY)
