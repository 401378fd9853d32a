from dev.console_mailer import ConsoleMailer
from dev.fake_push_sender import FakePushSender
from dev.fake_receipt_verifier import create_fake_receipt_verifiers
from evenstep.services import Services


def create_dev_services() -> Services:
    return Services(
        mailer=ConsoleMailer(),
        receipt_verifiers=create_fake_receipt_verifiers(),
        push_sender=FakePushSender(),
    )
