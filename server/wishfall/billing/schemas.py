from pydantic import Field

from wishfall.billing.models import AppStore
from wishfall.schemas import RequestModel

# A signed transaction with its three certificates is about 6,000 characters long.
MAX_RECEIPT_LENGTH = 20_000


class PurchaseSubmission(RequestModel):
    store: AppStore
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)
