"""Cleans and compares the short texts of a page."""

import html
import re
import unicodedata

_UNSTORABLE_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\xad\u200b\ud800-\udfff\ufeff]")
_INLINE_TAG = re.compile(r"</?(?:b|br|em|i|p|span|strong|sub|sup)\b[^<>]*>", re.IGNORECASE)
# `html.unescape` alone also decodes names without a semicolon, which corrupts `?a=1&copy=2`.
_ENTITY = re.compile(r"&#?\w{1,10};")
_WORD = re.compile(r"\w+")
_MAX_COMPARED_LENGTH = 500


def normalize_text(text: str) -> str:
    composed_text = unicodedata.normalize("NFC", _UNSTORABLE_CHARACTER.sub("", text))
    return " ".join(composed_text.split())


def decode_markup_text(text: str) -> str:
    """Return a JSON or meta value as plain text; templates leave entities and tags in them."""
    decoded_text = _ENTITY.sub(lambda entity: html.unescape(entity[0]), text)
    return normalize_text(_INLINE_TAG.sub(" ", decoded_text))


def calculate_similarity(first: str, second: str) -> float:
    """Return the Dice coefficient of the two texts' word sets, from 0 to 1."""
    first_words, second_words = _split_words(first), _split_words(second)
    word_count = len(first_words) + len(second_words)
    return 2 * len(first_words & second_words) / word_count if word_count else 0.0


def _split_words(text: str) -> set[str]:
    return set(_WORD.findall(text[:_MAX_COMPARED_LENGTH].casefold()))
