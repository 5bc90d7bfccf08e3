"""An event in every state for the demo account, with reservations and reports."""

from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import DEMO_EMAIL, MODERATOR_EMAIL
from dev.seed.accounts import get_seeded_user
from wishfall.accounts.models import User
from wishfall.clock import get_today
from wishfall.context import AppContext
from wishfall.events.gifts import add_gifts
from wishfall.events.models import Event, EventGift, Occasion
from wishfall.events.schemas import EventCreation
from wishfall.events.service import apply_transition, create_event
from wishfall.events.transitions import Transition
from wishfall.guest.schemas import ReservationCreation
from wishfall.guest.service import reserve_gift
from wishfall.items.models import Item
from wishfall.moderation.models import ReportReason
from wishfall.moderation.reports import create_report, dismiss_report, take_down_event
from wishfall.moderation.schemas import ReportCreation
from wishfall.tokens import generate_token


async def create_draft(
    session: AsyncSession, owner: User, creation: EventCreation, product_slugs: list[str]
) -> Event:
    items = (await session.exec(select(Item).where(Item.user_id == owner.id))).all()
    item_ids_by_slug = {item.url.rpartition("/")[2]: item.id for item in items}
    event = await create_event(session, owner.id, creation)
    await add_gifts(session, event, [item_ids_by_slug[slug] for slug in product_slugs])
    return event


async def publish_event(
    session: AsyncSession, event: Event, guest_names_by_gift_index: dict[int, str]
) -> None:
    await apply_transition(session, event, Transition.PUBLISH)
    result = await session.exec(
        select(EventGift.id).where(EventGift.event_id == event.id).order_by(col(EventGift.position))
    )
    gift_ids = result.all()
    for index, guest_name in guest_names_by_gift_index.items():
        creation = ReservationCreation(gift_id=gift_ids[index], guest_name=guest_name)
        await reserve_gift(session, event.slug, generate_token(), creation)


async def seed_removed_event(session: AsyncSession, owner: User, moderator: User) -> None:
    creation = EventCreation(
        title="Win a free road bike",
        occasion=Occasion.OTHER,
        note="Send 20 zł to enter the draw.",
    )
    event = await create_draft(session, owner, creation, ["road-bike-noc"])
    await publish_event(session, event, {})
    report = ReportCreation(reason=ReportReason.FRAUD, text="It asks for money to enter a draw.")
    create_report(session, event, report)
    await take_down_event(session, moderator, event.id)


async def seed_finished_event(session: AsyncSession, owner: User, moderator: User) -> None:
    creation = EventCreation(
        title="Name day",
        occasion=Occasion.OTHER,
        date=get_today() - timedelta(days=18),
        surprise=False,
    )
    slugs = ["red-orchid", "travel-charging-cable", "tennis-balls-set"]
    event = await create_draft(session, owner, creation, slugs)
    await publish_event(session, event, {0: "Grandma", 1: "Kuba"})
    report = create_report(session, event, ReportCreation(reason=ReportReason.SPAM))
    await dismiss_report(session, moderator, report.id)
    await apply_transition(session, event, Transition.FINISH)


async def seed_paused_event(session: AsyncSession, owner: User) -> None:
    creation = EventCreation(
        title="Housewarming",
        occasion=Occasion.OTHER,
        date=get_today() + timedelta(days=68),
        note="We finally have the keys. Come and see the place!",
        surprise=False,
    )
    slugs = ["pendant-lamp-lumo", "tulips-in-yellow-pot", "cactus-in-clay-pot", "wooden-tripod"]
    event = await create_draft(session, owner, creation, slugs)
    await publish_event(session, event, {0: "Marta and Piotr", 1: ""})
    text = "The tripod is sold out, so I can't tell whether this list is real."
    create_report(session, event, ReportCreation(reason=ReportReason.OTHER, text=text))
    await apply_transition(session, event, Transition.PAUSE)


async def seed_draft_event(session: AsyncSession, owner: User) -> None:
    creation = EventCreation(
        title="Our wedding", occasion=Occasion.WEDDING, date=get_today() + timedelta(days=153)
    )
    slugs = ["sofa-salon", "pendant-lamp-lumo", "tulips-in-yellow-pot", "laptop-aurora-14"]
    await create_draft(session, owner, creation, slugs)


async def seed_published_event(session: AsyncSession, owner: User) -> None:
    creation = EventCreation(
        title="My 30th birthday",
        occasion=Occasion.BIRTHDAY,
        date=get_today() + timedelta(days=35),
        note="Cake at six. No pressure, just ideas!",
    )
    slugs = [
        "cruiser-skateboard",
        "instant-camera-onestep",
        "cactus-in-clay-pot",
        "canvas-high-tops",
        "twin-lens-camera",
        "tennis-balls-set",
    ]
    event = await create_draft(session, owner, creation, slugs)
    await publish_event(session, event, {2: "Olena", 4: "Tomek"})
    text = "Someone I don't know posted this link in our group chat."
    create_report(session, event, ReportCreation(reason=ReportReason.SPAM, text=text))


async def seed_events(context: AppContext) -> None:
    """Runs oldest first, since the app lists the newest event at the top."""
    async with context.create_session() as session:
        owner = await get_seeded_user(session, DEMO_EMAIL)
        moderator = await get_seeded_user(session, MODERATOR_EMAIL)
        await seed_removed_event(session, owner, moderator)
        await seed_finished_event(session, owner, moderator)
        await seed_paused_event(session, owner)
        await seed_draft_event(session, owner)
        await seed_published_event(session, owner)
        await session.commit()
