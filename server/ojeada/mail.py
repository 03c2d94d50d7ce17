import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from email_validator import validate_email

from ojeada.settings import Settings

SMTP_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


def encode_address(address: str) -> str:
    """Return `address` with its domain in Punycode, so that delivery does not need SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


class MailSender(Protocol):
    def send(self, mail: Mail) -> None:
        """Deliver `mail`, or raise OSError. May block."""


@dataclass(frozen=True)
class SmtpMailSender:
    settings: Settings

    def send(self, mail: Mail) -> None:
        with self.open_connection() as connection:
            if self.settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.settings.smtp_username:
                password = self.settings.smtp_password.get_secret_value()
                connection.login(self.settings.smtp_username, password)
            connection.send_message(self.build_message(mail))

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            tls_context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = encode_address(mail.to)
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        # The default, 8bit, is valid only on a server that has negotiated 8BITMIME.
        message.set_content(mail.body, cte="quoted-printable")
        return message


def deliver_mail(sender: MailSender, mail: Mail) -> None:
    """Send `mail` from a background task, where a failure is logged and fails no request."""
    try:
        sender.send(mail)
    except OSError as error:
        # An SMTP error's text can hold the recipient's address.
        logger.error("Mail delivery failed with %s", type(error).__name__)
