"""Renders the guest page in the guest's language."""

from functools import cache, partial
from pathlib import Path

from babel.dates import format_date
from fastapi import status
from fastapi.responses import HTMLResponse

from wishfall.events.models import MAX_GUEST_NAME_LENGTH, Event
from wishfall.guest.content import PageContent
from wishfall.localization import BABEL_LOCALES, Locale, MessageCatalog
from wishfall.moderation.models import MAX_REPORT_TEXT_LENGTH, ReportReason
from wishfall.web.rendering import render_page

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
def _get_locale_values(locale: Locale) -> dict[str, object]:
    return {
        "translate": partial(MESSAGES.translate, locale),
        "script_messages": {key: MESSAGES.translate(locale, key) for key in SCRIPT_MESSAGE_KEYS},
        "language_names": LANGUAGE_NAMES,
        "max_guest_name_length": MAX_GUEST_NAME_LENGTH,
        "max_report_text_length": MAX_REPORT_TEXT_LENGTH,
        "report_reasons": list(ReportReason),
    }


def _format_subtitle(event: Event, locale: Locale) -> str:
    occasion = MESSAGES.translate(locale, f"occasion.{event.occasion}")
    if event.date is None:
        return occasion
    date_pattern = MESSAGES.translate(locale, "datePattern")
    return f"{occasion} · {format_date(event.date, date_pattern, BABEL_LOCALES[locale])}"


def render_event_page(content: PageContent | None, locale: Locale, public_url: str) -> HTMLResponse:
    locale_values = _get_locale_values(locale)
    if content is None:
        return render_page(
            "guest/not_found.html",
            locale_values,
            locale=locale,
            status_code=status.HTTP_404_NOT_FOUND,
        )
    values = {
        **locale_values,
        "page": content,
        "subtitle": _format_subtitle(content.event, locale) if content.event else "",
        "public_url": public_url,
    }
    return render_page("guest/event.html", values, locale=locale)
