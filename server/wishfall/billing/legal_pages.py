"""The Terms and Privacy pages that the paywall and the app store listings link to."""

from functools import partial
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from wishfall.accounts.plans import FREE_ITEM_LIMIT
from wishfall.localization import Locale, MessageCatalog
from wishfall.web.dependencies import PageLocale
from wishfall.web.rendering import render_page

router = APIRouter(include_in_schema=False)

MESSAGES = MessageCatalog(Path(__file__).parent / "messages")
SECTIONS_BY_PAGE = {
    "terms": ["service", "prices", "plans", "renewal", "lapse", "events", "ending", "contact"],
    "privacy": ["account", "guests", "purchases", "statistics", "sharing", "rights", "contact"],
}


def render_legal_page(page: str, locale: Locale) -> HTMLResponse:
    values = {
        "page": page,
        "sections": SECTIONS_BY_PAGE[page],
        "other_page": "privacy" if page == "terms" else "terms",
        "translate": partial(MESSAGES.translate, locale, item_limit=FREE_ITEM_LIMIT),
    }
    return render_page("billing/legal.html", values, locale=locale)


@router.get("/terms")
async def show_terms(locale: PageLocale) -> HTMLResponse:
    return render_legal_page("terms", locale)


@router.get("/privacy")
async def show_privacy_policy(locale: PageLocale) -> HTMLResponse:
    return render_legal_page("privacy", locale)
