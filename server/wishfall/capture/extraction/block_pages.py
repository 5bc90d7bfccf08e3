"""Recognizes the captcha and denial pages that bot protection serves with HTTP 200."""

import re

from wishfall.capture.extraction.dom import is_small
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.text import normalize_text
from wishfall.capture.extraction.visible.text_flow import read_text_flow

_BLOCK_PHRASE = re.compile(
    r"\bcaptcha|just a moment|attention required|access (?:to this page has been )?denied"
    r"|robot check|robot or human|are you (?:a )?(?:human|robot)|not a robot"
    r"|you(?:'re| are) (?:a )?human|pardon our interruption|checking your browser"
    r"|security (?:check|verification)\b|human verification|unusual traffic|you have been blocked"
    r"|request (?:was )?(?:blocked|rejected|unsuccessful)|403 forbidden|too many requests"
    r"|jesteś (?:robotem|człowiekiem)|nie jestem robotem|odmowa dostępu|cierpliwości\.\.\."
    r"|dostęp (?:został )?zablokowany|не робот|що ви людина|перевірка (?:браузера|безпеки)"
    r"|трохи зачекайте|доступ (?:заборонено|обмежено|запрещен|ограничен)|ddos-guard"
    r"|kein roboter|ein mensch (?:sind|bist)|zugriff verweigert|nur einen moment"
    r"|enable javascript and cookies to continue",
    re.IGNORECASE,
)
# Cloudflare, DataDome, PerimeterX, Imperva, AWS WAF, Akamai, Amazon, AliExpress and widgets.
_CHALLENGE_MARKER = re.compile(
    r"_cf_chl_opt|cf-turnstile|captcha-delivery\.com|px-captcha|_Incapsula_Resource|awswaf\.com"
    r"|bm-verify|sec-if-cpt|/errors(?:_page)?/validateCaptcha|_____tmd_____|[gh]-(?:re)?captcha"
)
_PRODUCT_MARKUP = re.compile(r'"Product(?:Group)?"|schema\.org/Product|:price:amount')
_MAX_ELEMENT_COUNT = 400
_MAX_TEXT_LENGTH = 1500
_MAX_STUB_TEXT_LENGTH = 500


def is_block_page(page: Page, html: str, *, has_price: bool) -> bool:
    """Product pages embed captchas in their forms, so weak signs count only without a price."""
    if not is_small(page.root, _MAX_ELEMENT_COUNT):
        return not has_price and bool(_BLOCK_PHRASE.match(page.document_title))
    if has_price and _PRODUCT_MARKUP.search(html):
        return False
    titles = [page.document_title, *(text for _, text in page.headings)]
    if any(map(_BLOCK_PHRASE.search, titles)):
        return True
    return not has_price and _has_challenge_content(page, html)


def _has_challenge_content(page: Page, html: str) -> bool:
    text = normalize_text(read_text_flow([page.root]).text)
    if len(text) > _MAX_TEXT_LENGTH or _PRODUCT_MARKUP.search(html):
        return False
    is_stub = len(text) <= _MAX_STUB_TEXT_LENGTH and not page.preview_title
    return bool(_BLOCK_PHRASE.search(text) or (is_stub and _CHALLENGE_MARKER.search(html)))
