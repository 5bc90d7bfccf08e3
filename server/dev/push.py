from collections import deque
from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.alerts.push import LivePushGateway, Push

MAX_RECORDED_PUSHES = 1000


class RecordingPushGateway(LivePushGateway):
    """Records each push, and still delivers it so that a connected app displays it."""

    def __init__(self) -> None:
        self.sent_pushes: deque[Push] = deque(maxlen=MAX_RECORDED_PUSHES)

    async def send(self, session: AsyncSession, pushes: Sequence[Push]) -> None:
        self.sent_pushes.extend(pushes)
        await super().send(session, pushes)
