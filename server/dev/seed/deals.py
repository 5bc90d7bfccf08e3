from wishfall.context import AppContext


async def seed_stores(context: AppContext) -> None:
    pass


async def seed_deals(context: AppContext) -> None:
    pass
