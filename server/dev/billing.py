from wishfall.billing.verifiers import ReceiptVerifiers


def create_dev_receipt_verifiers() -> ReceiptVerifiers:
    return ReceiptVerifiers()
