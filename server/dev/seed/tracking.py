from wishfall.context import AppContext


async def seed_price_history(context: AppContext) -> None:
    pass
