import smtplib
from dataclasses import replace
from unittest.mock import create_autospec

import pytest
from pydantic import SecretStr

from ojeada.mail import Mail, SmtpMailSender

MAIL = Mail(to="ana@example.com", subject="Tu código", body="¡Hola!")


@pytest.fixture
def connection(monkeypatch):
    smtp_class = create_autospec(smtplib.SMTP)
    smtp_class.return_value.__enter__.return_value = smtp_class.return_value
    monkeypatch.setattr(smtplib, "SMTP", smtp_class)
    return smtp_class.return_value


def test_credentials_are_sent_only_after_starttls(settings, connection):
    credentials = {"smtp_username": "ojeada", "smtp_password": SecretStr("password")}

    SmtpMailSender(settings.model_copy(update=credentials)).send(MAIL)

    assert [call[0] for call in connection.method_calls] == ["starttls", "login", "send_message"]


def test_message_keeps_non_ascii_text(settings, connection):
    SmtpMailSender(settings).send(MAIL)

    message = connection.send_message.call_args.args[0]
    assert (message["To"], message["Subject"]) == (MAIL.to, MAIL.subject)
    assert message.get_content() == "¡Hola!\n"


def test_message_to_an_internationalized_domain_is_ascii(settings, connection):
    SmtpMailSender(settings).send(replace(MAIL, to="ana@piñata.example.com"))

    message = connection.send_message.call_args.args[0]
    assert message["To"] == "ana@xn--piata-pta.example.com"
    assert message.as_bytes().isascii()
