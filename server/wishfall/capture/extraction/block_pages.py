"""Recognizes the captcha and denial pages that bot protection serves with HTTP 200."""

import re

from wishfall.capture.extraction.dom import is_small
from wishfall.capture.extraction.page import Page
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
    r"|kein roboter|ein mensch (?:sind|bist)|zugriff verweigert|nur einen moment",
    re.IGNORECASE,
)
# Cloudflare, DataDome, PerimeterX, Imperva, AWS WAF, Akamai, Amazon, AliExpress and widgets.
_CHALLENGE_MARKER = re.compile(
    r"_cf_chl_opt|cf-turnstile|captcha-delivery\.com|px-captcha|_Incapsula_Resource|awswaf\.com"
    r"|bm-verify|sec-if-cpt|/errors(?:_page)?/validateCaptcha|_____tmd_____|[gh]-(?:re)?captcha"
)
_MAX_ELEMENT_COUNT = 400
_MAX_TEXT_LENGTH = 1500
_MAX_CHALLENGE_TEXT_LENGTH = 500


def is_block_page(page: Page, html: str) -> bool:
    """Call only for a page without a price: product pages embed captchas in their forms too."""
    if not is_small(page.root, _MAX_ELEMENT_COUNT):
        return bool(_BLOCK_PHRASE.match(page.document_title))
    if page.get_meta("og:type") == "product":
        return False
    text = " ".join(read_text_flow([page.root]).text.split())
    if _BLOCK_PHRASE.search(page.document_title):
        return True
    if len(text) <= _MAX_TEXT_LENGTH and _BLOCK_PHRASE.search(text):
        return True
    is_stub = len(text) <= _MAX_CHALLENGE_TEXT_LENGTH and not page.preview_title
    return is_stub and bool(_CHALLENGE_MARKER.search(html))
