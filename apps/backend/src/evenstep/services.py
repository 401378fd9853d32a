"""The external services that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass

from flask import current_app

from evenstep.auth.mailer import Mailer, MailSettings, SmtpMailer
from evenstep.entitlements.settings import create_receipt_verifiers
from evenstep.entitlements.verifier import ReceiptVerifier, Store
from evenstep.push.sender import PushSender
from evenstep.push.settings import create_push_sender
from evenstep.settings import load_settings


@dataclass
class Services:
    mailer: Mailer
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    push_sender: PushSender | None


def create_production_services() -> Services:
    return Services(
        mailer=SmtpMailer(load_settings(MailSettings)),
        receipt_verifiers=create_receipt_verifiers(),
        push_sender=create_push_sender(),
    )


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
