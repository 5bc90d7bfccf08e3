class ReceiptVerifiers:
    pass


def create_receipt_verifiers() -> ReceiptVerifiers:
    return ReceiptVerifiers()
