from wishfall.context import AppContext


async def seed_items(context: AppContext) -> None:
    pass
