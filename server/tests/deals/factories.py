from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from tests.support.factories import insert_row
from tests.support.pages import build_product_page
from wishfall.clock import get_now, get_today
from wishfall.deals.feed import list_feed_page
from wishfall.deals.models import Deal
from wishfall.deals.scheduling import import_due_stores
from wishfall.stores.models import CatalogFormat, Country, Store, StoreFollow

START_TIME = datetime(2027, 3, 1, 6, tzinfo=UTC)
LAMP_URL = "https://shop.example/lamp"


async def insert_store(session, domain="shop.example", **columns):
    defaults = {
        "name": domain,
        "country": Country.PL,
        "catalog_readable": True,
        "catalog_format": CatalogFormat.YML,
        "catalog_url": f"https://{domain}/feed.xml",
        "import_due_at": START_TIME - timedelta(days=1),
    }
    return await insert_row(session, Store(domain=domain, **defaults | columns))


async def follow_store(session, user, store):
    await insert_row(session, StoreFollow(user_id=user.id, store_id=store.id, followed=True))


async def insert_deals(session, store, deal_count=1, **columns):
    defaults = {
        "title": "Desk lamp",
        "price": Decimal(75),
        "old_price": Decimal(100),
        "currency": "PLN",
        "deal_date": get_today(),
        "expires_at": get_now() + timedelta(days=2),
    }
    deals = [
        Deal(store_id=store.id, **{"url": f"https://{store.domain}/{uuid4()}"} | defaults | columns)
        for _ in range(deal_count)
    ]
    session.add_all(deals)
    await session.commit()
    return deals


def build_offer(price, old_price="", *, url=LAMP_URL, currency="PLN", in_stock=True, picture=""):
    return f"""<offer available="{in_stock}"><url>{url}</url><name>Desk lamp</name>
        <price>{price}</price><oldprice>{old_price}</oldprice><currencyId>{currency}</currencyId>
        <picture>{picture}</picture></offer>"""


def build_feed(*offers):
    return f"<yml_catalog><shop><offers>{''.join(offers)}</offers></shop></yml_catalog>"


def build_sale_page(price, lowest30):
    body = f"""<body><h1>Desk lamp</h1><p class="price">{price} zł</p>
        <p>Najniższa cena z 30 dni przed obniżką: {lowest30} zł</p></body>"""
    return build_product_page(price=price).replace("</html>", f"{body}</html>")


class FeedStore:
    """Serves a feed for `store`, runs the import job, and lists the deals that `user` sees."""

    def __init__(self, context, store_server, store, user, clock):
        self._context = context
        self._store_server = store_server
        self._store = store
        self._user = user
        self._clock = clock
        self._has_imported = False

    async def import_prices(self, *prices):
        """One day per price."""
        for price in prices:
            await self.import_offers(build_offer(price))

    async def import_offers(self, *offers):
        await self.import_response(200, text=build_feed(*offers))

    async def import_response(self, status_code, **response_arguments):
        """Each call after the first happens one day later."""
        if self._has_imported:
            self._clock.shift(timedelta(days=1))
        self._has_imported = True
        self._store_server.add_response(self._store.catalog_url, status_code, **response_arguments)
        await import_due_stores(self._context, request_interval_seconds=0)

    async def list_cards(self):
        # An access token would expire while the clock moves, so this bypasses the route.
        async with self._context.create_session() as session:
            page = await list_feed_page(session, self._user.id, "", cursor=None, limit=100)
        return page.items

    async def get_card(self):
        (card,) = await self.list_cards()
        return card
