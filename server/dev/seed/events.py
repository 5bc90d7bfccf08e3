from wishfall.context import AppContext


async def seed_events(context: AppContext) -> None:
    pass
