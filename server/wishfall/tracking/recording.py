"""Writes the results of checks: item state, price points and alerts."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.alerts.models import Alert
from wishfall.alerts.rules import detect_alerts
from wishfall.alerts.service import create_alert, insert_alerts
from wishfall.items.models import Item
from wishfall.live.messages import build_user_topic, publish_message
from wishfall.tracking.item_updates import apply_failure, apply_observation, get_observed_state
from wishfall.tracking.leases import IS_CHECKED_DAILY
from wishfall.tracking.observations import PriceObservation
from wishfall.tracking.reading import CheckResult


class CheckRecorder:
    """Collects the changes of one transaction. The caller locks each item first."""

    def __init__(self, session: AsyncSession) -> None:
        self._session = session
        self._alerts: list[Alert] = []
        self._changed_user_ids: set[UUID] = set()

    def record_result(self, item: Item, result: CheckResult) -> None:
        if item.last_checked_at is not None and item.last_checked_at > result.checked_at:
            return
        observation = result.observation
        # Another currency usually means that the store served another country's page.
        if observation is None or not observation.is_comparable_with(item.currency):
            apply_failure(item, result.checked_at)
        else:
            self._record_observation(item, observation, result.checked_at)

    async def flush_changes(self) -> list[UUID]:
        """Return the IDs of the new alerts, whose pushes the caller sends after its commit."""
        alert_ids = await insert_alerts(self._session, self._alerts)
        for user_id in self._changed_user_ids:
            message = {"type": "prices_changed"}
            await publish_message(self._session, build_user_topic(user_id), message)
        return alert_ids

    def _record_observation(
        self, item: Item, observation: PriceObservation, checked_at: datetime
    ) -> None:
        previous_state = get_observed_state(item)
        if point := apply_observation(item, observation, checked_at):
            self._session.add(point)
        if get_observed_state(item) != previous_state:
            self._changed_user_ids.add(item.user_id)
        self._alerts += [
            create_alert(item, detected, checked_at)
            for detected in detect_alerts(previous_state, observation, item.target_price)
        ]


async def record_results(session: AsyncSession, results: Sequence[CheckResult]) -> list[UUID]:
    """Apply each result to every saver of its URL, and return the IDs of the new alerts.

    Recording a result twice adds nothing, because it is compared with the locked item.
    """
    results_by_url = {result.url: result for result in results}
    items = await session.exec(
        select(Item)
        .where(IS_CHECKED_DAILY, col(Item.url).in_(results_by_url))
        .order_by(col(Item.id))
        .with_for_update(key_share=True)
    )
    recorder = CheckRecorder(session)
    for item in items:
        recorder.record_result(item, results_by_url[item.url])
    return await recorder.flush_changes()
