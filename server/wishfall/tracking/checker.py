"""Runs the due daily checks: claim stores, read their pages, record the results."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from wishfall.alerts.delivery import send_pushes
from wishfall.context import AppContext
from wishfall.tracking.leases import StoreClaim, claim_stores, pause_store, release_stores
from wishfall.tracking.reading import CheckResult, StoreReader
from wishfall.tracking.recording import record_results

MAX_CONCURRENT_STORES = 32
REQUEST_INTERVAL_SECONDS = 1.0
# While only slow stores are being read, others can become due.
CLAIM_INTERVAL_SECONDS = 10


@dataclass(frozen=True)
class StoreReport:
    claim: StoreClaim
    results: list[CheckResult]
    requested_pause: timedelta | None


async def run_due_checks(
    context: AppContext, request_interval_seconds: float = REQUEST_INTERVAL_SECONDS
) -> int:
    """Check until no unleased store has a due item, and return the number of URLs checked.

    After an error or a kill, unrecorded URLs stay due and are claimed when their lease expires.
    """
    url_count = 0
    pending: set[asyncio.Task[StoreReport]] = set()
    try:
        while True:
            for claim in await claim_due_stores(context, MAX_CONCURRENT_STORES - len(pending)):
                reader = StoreReader(context.fetcher, request_interval_seconds)
                pending.add(asyncio.create_task(read_store(reader, claim)))
            if not pending:
                return url_count
            done, pending = await asyncio.wait(
                pending, timeout=CLAIM_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
            )
            if reports := [task.result() for task in done]:
                await record_reports(context, reports)
                url_count += sum(len(report.results) for report in reports)
    finally:
        for task in pending:
            task.cancel()
        await asyncio.gather(*pending, return_exceptions=True)


async def claim_due_stores(context: AppContext, max_store_count: int) -> list[StoreClaim]:
    async with context.create_session() as session:
        claims = await claim_stores(session, max_store_count)
        await session.commit()
    return claims


async def read_store(reader: StoreReader, claim: StoreClaim) -> StoreReport:
    results = await reader.check_urls(claim.due_urls)
    return StoreReport(claim, results, reader.requested_pause)


async def record_reports(context: AppContext, reports: Sequence[StoreReport]) -> None:
    """One transaction records the results and ends the leases, so that neither happens alone."""
    async with context.create_session() as session:
        results = [result for report in reports for result in report.results]
        alert_ids = await record_results(session, results)
        finished_claims = []
        for report in reports:
            if report.requested_pause is None:
                finished_claims.append(report.claim)
            else:
                await pause_store(session, report.claim, report.requested_pause)
        await release_stores(session, finished_claims)
        await session.commit()
        await send_pushes(session, context.push_gateway, alert_ids)
