"""The phrases that stores print around prices and stock.

Each list covers English, Polish, Ukrainian, Russian and German, then other European languages.
"""

import re


def _compile_phrases(*alternatives: str) -> re.Pattern[str]:
    """Match any alternative at the start of a word."""
    return re.compile(rf"(?<!\w)(?:{'|'.join(alternatives)})", re.IGNORECASE)


LOWEST_PRICE_LABEL = _compile_phrases(
    r"lowest (?:\w+ )?price|30.day (?:low|best)|last lowest",
    r"najniższa\s+cena|cena z (?:ostatnich )?30 dni",
    r"найнижча ціна|мінімальна ціна за",
    r"30.tage.(?:best|tiefst)preis|(?:letzter )?(?:niedrigster|günstigster) (?:gesamt)?preis",
    r"bester preis der letzten",
    r"nejnižší cena|najnižšia cena|prix le plus bas|precio más bajo|prezzo più basso|laagste prijs",
)
# Polish stores shorten the statutory label; in other languages these words promise no period.
BARE_LOWEST_PRICE_LABEL = _compile_phrases(r"najniższa\s+cena")
THIRTY_DAYS = re.compile(r"(?<!\d)30(?!\d)")
OTHER_PERIOD = _compile_phrases(
    r"\d|since|ever|guarantee|od (?:premiery|wprowadzenia)|gwaranc|histori|rynku|seit|garantie"
)
BEFORE_REDUCTION = _compile_phrases(r"przed\s+(?:\w+\s+)?(?:obniżk|promocj)|letzter|last lowest")

REGULAR_PRICE_LABEL = _compile_phrases(
    r"was\b|(?:regular|list|original|previous|old) price|compare at|originally|reg\.",
    r"cena (?:regularna|przed|początkowa|pierwotna)|(?:poprzednia|stara|pierwotna) cena|było",
    r"(?:стара|звичайна|попередня|оригінальна) ціна|старая цена",
    r"statt\b|vorher|ursprünglich|(?:alter|normaler|regulärer) preis|normalpreis",
    r"běžná cena|bežná cena|původní cena|prix habituel|precio habitual|antes\b",
)
NET_PRICE_LABEL = _compile_phrases(
    r"net(?:to)?\b|ex(?:cl?)?\.? (?:vat|tax|btw)|excluding (?:vat|tax)|bez (?:vat|dph|pdv)",
    r"без (?:пдв|ндс)|(?:zzgl|exkl)\.? (?:\d+ ?% )?(?:mwst|ust)|ohne mwst|ht\b|sin iva|brez ddv",
)
CONDITIONAL_PRICE_LABEL = _compile_phrases(
    r"with (?:code|coupon|card)|member|subscri",
    r"z (?:kodem|kartą|kuponem|aplikacją)|w (?:aplikacji|klubie)|dla (?:klubowicz|członk)",
    r"(?:з|за|по) (?:промокод|карт)|при оплаті",
    r"mit (?:code|gutschein|coupon)|mitglied",
)
OTHER_AMOUNT_LABEL = _compile_phrases(
    r"shipping|delivery|postage|(?<!-)orders?\b|over\b|above|spend|sav(?:e|ings?)\b|rrp|msrp|warranty",
    r"instal?lment|payments of|per month|as low as|unit price|deposit|cashback|gift card|total",
    r"dostaw|wysyłk|przesyłk|kurier|paczkomat|odbiór|zamówie|powyżej|oszczędz|taniej|rabat(?!em)",
    r"rat[ay]?\b|ratach|sugerowana|katalogowa|jednostkowa|gwarancj|ubezpiecz|outlet|brakuje",
    r"доставк|замовлен|заказ|економ|эконом|знижка|скидка|вигода|ррц|кредит|частин|розстроч",
    r"рассроч|кешбек|кэшб|бонус|гаранті",
    r"versand|lieferung|bestellwert|spar(?:en|st)\b|ersparnis|uvp|unverb|grundpreis|raten?\b|mtl",
    r"or more|lub więcej|або більше|или более|(?:od|ab|від) \d+ (?:szt|stück|шт)",
    r"doprav|ušetří|livraison|envío|spedizione",
)
# A badge beside the price, as opposed to the label of a fee or a threshold.
FREE_SHIPPING_BADGE = re.compile(
    r"(?:free|darmowa|безкоштовна|бесплатная|kostenloser?|gratis) \w+\W*$|\w+ gratis\W*$"
)
# Matches at the start of the text that follows an amount.
OTHER_AMOUNT_SUFFIX = re.compile(
    r"(?:/|per |pro |za |за |на |a |im |в )\s*(?:\d+\s*)?"
    r"(?:(?:kg|g|l|ml|m|oz|fl|lb|mo|mc|m-c|кг|г|л|мл)\b|lit|mon|mies|міс|мес|count)"
    r"|/\s*\d|[x×]\s*\d|mtl|monatlich|miesięcznie|monthly|off\b|taniej|rabatu|gespart|cashback"
    r"|(?:shipping|delivery|versand)$"
)

BUY_ACTION = _compile_phrases(
    r"add to (?:\w+ )?(?:cart|bag|basket|trolley)|buy (?:it )?now|pre-?order",
    r"do koszyka|kup teraz|kupuję|купити|(?:в|у|до) кошик|купить|в корзину",
    r"in den (?:warenkorb|einkaufswagen)|jetzt kaufen",
    r"do košík|au panier|al carrito|a la cesta|al carrello|ao carrinho|comprar|in winkelwagen",
)
_SOLD_OUT_PHRASES = (
    r"sold(?: out)?|out of stock|unavailable|no longer available|not available|discontinued",
    r"niedostępny(?: w sprzedaży)?|wyprzedan[yae]|wycofany|brak (?:w magazynie|na stanie|towaru)",
    r"dostępność: brak|немає на складі",
    r"немає? (?:в|у) наявності|закінчився|розпродано|знято з виробництва|нет в наличии",
    r"ausverkauft|nicht (?:mehr )?(?:verfügbar|lieferbar|vorrätig|auf lager)",
    r"vyprodáno|vypredané|nedostupn[éý]|épuisé|rupture de stock|agotado|esaurito|non disponibile",
    r"(?:notify|email) me when (?:available|(?:back )?in stock)|powiadom (?:mnie )?o dostępności",
    r"повідомити,? (?:про наявність|коли з['’ʼ]явиться)",
)
_SOLD_OUT_QUALIFIERS = (
    r"this|item|product|is|currently|temporarily|online|availability|sorry"
    r"|ten|produkt|towar|jest|obecnie|chwilowo|tymczasowo|aktualnie|dostępność"
    r"|товар[уа]?|наразі|тимчасово|наявність|наличие"
    r"|dieser|artikel|ist|derzeit|leider|aktuell|momentan|verfügbarkeit"
)
# Matches a whole text node, so that "not available in stores" and FAQ sentences do not count.
SOLD_OUT_STATEMENT = re.compile(
    rf"\W*(?:(?:{_SOLD_OUT_QUALIFIERS})\W+)*(?:{'|'.join(_SOLD_OUT_PHRASES)})(?: online)?\W*"
)
IN_STOCK_STATEMENT = re.compile(
    r"\W*(?:\d+ )?(?:in stock|(?:produkt )?dostępny|w magazynie|(?:є )?[ву] наявності|в наличии"
    r"|auf lager|vorrätig|(?:sofort )?lieferbar|sofort verfügbar|skladem|en stock)\W*"
)
RECOMMENDATION_HEADING = _compile_phrases(
    r"related|similar|recommend|also (?:like|bought|viewed)|bought together|recently viewed",
    r"polecan|polecamy|podobne|powiązane|zobacz (?:także|też|również)|klienci|ostatnio ogląd",
    r"może ci się|схожі|рекоменд|також|разом з|переглянут|похожие",
    r"ähnliche|empfehl|kunden kauften|auch gefallen|zuletzt angesehen",
)
