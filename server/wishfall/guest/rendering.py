"""Renders the guest page in the guest's language."""

from functools import cache, partial
from pathlib import Path

from babel.dates import format_date
from fastapi.responses import HTMLResponse
from markupsafe import Markup

from wishfall.events.models import MAX_GUEST_NAME_LENGTH, Event
from wishfall.guest.content import PageContent
from wishfall.localization import BABEL_LOCALES, Locale, MessageCatalog
from wishfall.media.schemas import build_photo
from wishfall.moderation.models import MAX_REPORT_TEXT_LENGTH, ReportReason
from wishfall.web.rendering import render_fragment, render_page

MESSAGES = MessageCatalog(Path(__file__).parent / "messages")
LANGUAGE_NAMES = {
    Locale.EN: "English",
    Locale.UK: "Українська",
    Locale.PL: "Polski",
    Locale.DE: "Deutsch",
}
# The messages that the page's script displays.
SCRIPT_MESSAGE_KEYS = [
    "gift.reserve",
    "gift.reserved",
    "gift.reservedByYou",
    "gift.cancel",
    "gift.cancelled",
    "privateLink.copy",
    "privateLink.copied",
    "report.sent",
    "errors.already_reserved",
    "errors.reservations_paused",
    "errors.event_ended",
    "errors.gift_not_found",
    "errors.reservation_not_found",
    "errors.rate_limited",
    "errors.network",
    "errors.unknown",
]


@cache
def _render_dialogs(locale: Locale) -> Markup:
    values = {
        "translate": partial(MESSAGES.translate, locale),
        "script_messages": {key: MESSAGES.translate(locale, key) for key in SCRIPT_MESSAGE_KEYS},
        "max_guest_name_length": MAX_GUEST_NAME_LENGTH,
        "max_report_text_length": MAX_REPORT_TEXT_LENGTH,
        "report_reasons": list(ReportReason),
    }
    return render_fragment("guest/dialogs.html", values)


def _format_subtitle(event: Event, locale: Locale) -> str:
    occasion = MESSAGES.translate(locale, f"occasion.{event.occasion}")
    if event.date is None:
        return occasion
    date_pattern = MESSAGES.translate(locale, "datePattern")
    return f"{occasion} · {format_date(event.date, date_pattern, BABEL_LOCALES[locale])}"


def _build_layout_values(locale: Locale) -> dict[str, object]:
    return {"translate": partial(MESSAGES.translate, locale), "language_names": LANGUAGE_NAMES}


def render_error_page(locale: Locale, status_code: int) -> HTMLResponse:
    values = {**_build_layout_values(locale), "status_code": status_code}
    return render_page("guest/error.html", values, locale=locale, status_code=status_code)


def render_event_page(content: PageContent, locale: Locale, public_url: str) -> HTMLResponse:
    values = {
        **_build_layout_values(locale),
        "page": content,
        "subtitle": _format_subtitle(content.event, locale) if content.event else "",
        "public_url": public_url,
        "cover_photo": build_photo(public_url, content.cover_photo),
        # A relative URL satisfies `img-src 'self'` under every host name that reaches the server.
        "build_relative_photo": partial(build_photo, ""),
        "render_dialogs": partial(_render_dialogs, locale),
    }
    return render_page("guest/event.html", values, locale=locale)
