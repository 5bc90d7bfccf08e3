from fastapi import APIRouter

from wishfall.accounts.authentication import CurrentUser
from wishfall.capture.links import parse_shared_text
from wishfall.capture.schemas import PreviewRequest, PreviewResult, ProductPreview
from wishfall.capture.service import capture_preview, get_preview_observation
from wishfall.context import ContextDep, SessionDep
from wishfall.items.service import find_item_by_url
from wishfall.media.schemas import build_photo
from wishfall.stores.service import get_or_create_store

router = APIRouter(tags=["capture"])


@router.post("/previews")
async def create_preview(
    body: PreviewRequest, user: CurrentUser, session: SessionDep, context: ContextDep
) -> PreviewResult:
    """Read a product page. An unreadable page still gives a preview, with its `failure`."""
    url, fallback_title = parse_shared_text(body.text)
    if item := await find_item_by_url(session, user.id, url):
        return PreviewResult(existing_item_id=item.id)

    preview = await capture_preview(session, context, user.id, url)
    if item := await find_item_by_url(session, user.id, preview.url):
        return PreviewResult(existing_item_id=item.id)

    store = await get_or_create_store(session, preview.url)
    return PreviewResult(
        preview=ProductPreview(
            url=preview.url,
            store_name=store.name,
            title=preview.title or fallback_title,
            photo=build_photo(context.settings.public_url, preview.get_photo()),
            price=preview.price,
            currency=preview.currency,
            price_tracked=get_preview_observation(preview) is not None,
            failure=preview.failure,
        )
    )
