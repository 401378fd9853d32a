import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message
from pydantic import Field
from pydantic_settings import BaseSettings

from evenstep.auth.models import CODE_LIFETIME

MESSAGE_BODY = """\
Your Evenstep sign-in code is {code}

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None:
        """Deliver `code` to `email`, or raise OSError."""


class MailSettings(BaseSettings):
    mail_server: str
    mail_default_sender: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str = ""
    mail_password: str = ""
    mail_timeout_seconds: float = Field(default=10, gt=0)


class VerifiedConnection(Connection):
    """Adds the certificate verification and the timeout that Flask-Mail omits."""

    def __init__(self, settings: MailSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = settings.mail_server, settings.mail_port
        timeout = settings.mail_timeout_seconds
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.mail_use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
            if settings.mail_use_tls:
                host.starttls(context=context)
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password)
        return host


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self.settings = settings

    def send_sign_in_code(self, email: str, code: str) -> None:
        message = Message(
            subject="Your Evenstep sign-in code",
            sender=self.settings.mail_default_sender,
            recipients=[email],
            body=MESSAGE_BODY.format(code=code, minutes=CODE_LIFETIME.seconds // 60),
        )
        with VerifiedConnection(self.settings) as connection:
            connection.send(message)
