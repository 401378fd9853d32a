"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from evenstep.auth.mailer import Mailer, MailSettings, SmtpMailer
from evenstep.settings import load_settings


@dataclass
class Services:
    mailer: Mailer


def create_production_services() -> Services:
    return Services(
        mailer=SmtpMailer(load_settings(MailSettings)),
    )


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
