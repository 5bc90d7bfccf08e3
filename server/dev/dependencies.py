"""The stand-ins that the development entry points hand in."""

from contextlib import aclosing

from dev.billing import create_dev_receipt_verifiers
from dev.mailer import PrintingMailer
from dev.push import RecordingPushGateway
from dev.settings import DevSettings
from dev.transport import DemoStoreTransport
from wishfall.context import AppContext, Dependencies


def create_dev_dependencies() -> Dependencies:
    return Dependencies(
        http_transport=DemoStoreTransport(),
        push_gateway=RecordingPushGateway(),
        mailer=PrintingMailer(),
        receipt_verifiers=create_dev_receipt_verifiers(),
    )


def open_dev_context() -> aclosing[AppContext]:
    return aclosing(AppContext(DevSettings(), create_dev_dependencies()))
