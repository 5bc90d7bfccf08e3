from datetime import timedelta

from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.accounts.schemas import Account
from wishfall.accounts.service import summarize_account
from wishfall.billing import legal_pages, service
from wishfall.billing.schemas import PurchaseSubmission
from wishfall.context import ContextDep, SessionDep
from wishfall.rate_limits.service import RateLimit, enforce_rate_limit

router = APIRouter(tags=["billing"])
router.include_router(legal_pages.router)

# Each submission spends the operator's quota on a store's API.
SUBMISSION_LIMIT = RateLimit("purchase_submissions", 60, timedelta(hours=1))


@router.post("/billing/purchases")
async def submit_purchase(
    body: PurchaseSubmission, user: CurrentUser, session: SessionDep, context: ContextDep
) -> Account:
    """Verify a purchase with its store. A genuine one that has ended leaves `plan` free."""
    await enforce_rate_limit(session, SUBMISSION_LIMIT, user.id)
    await service.submit_receipt(context, user.id, body.store, body.receipt)
    await session.refresh(user)
    return await summarize_account(session, user)
