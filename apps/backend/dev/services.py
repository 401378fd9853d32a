from dev.console_mailer import ConsoleMailer
from evenstep.services import Services


def create_dev_services() -> Services:
    return Services(
        mailer=ConsoleMailer(),
    )
