from sqlalchemy import ColumnElement, literal
from sqlmodel import func

from wishfall.items.models import Item
from wishfall.stores.models import Store

_ACCENTED_LETTERS = "ąćęłńóśźżäöüéèàçґї’"
_PLAIN_LETTERS = "acelnoszzaoueeacгі'"


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Match each word of `search` in the title or the store's name. The query must join `Store`."""
    searched_text = _fold_text(func.concat_ws(" ", Item.title, Store.name))
    return [func.strpos(searched_text, _fold_text(literal(word))) > 0 for word in search.split()]


def _fold_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """Ignore case and diacritics, which people omit when they search."""
    # With the database's own collation, which can be C, `lower` might fold only ASCII.
    lowercase_text = func.lower(text.collate("und-x-icu"))
    return func.translate(lowercase_text, _ACCENTED_LETTERS, _PLAIN_LETTERS)
