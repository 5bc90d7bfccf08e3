from contextlib import suppress
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from wishfall.accounts.authentication import CurrentUser
from wishfall.alerts import service
from wishfall.alerts.live import authenticate_websocket, forward_user_messages
from wishfall.alerts.schemas import InboxAlert, UnreadAlertCount
from wishfall.context import ContextDep, SessionDep
from wishfall.pagination import DEFAULT_PAGE_SIZE, CursorParameter, LimitParameter, Page

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def list_alerts(
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> Page[InboxAlert]:
    """Newest first."""
    return await service.list_alerts(session, context.settings.public_url, user.id, cursor, limit)


@router.get("/alerts/unread-count")
async def count_unread_alerts(user: CurrentUser, session: SessionDep) -> UnreadAlertCount:
    return UnreadAlertCount(count=await service.count_unread_alerts(session, user.id))


@router.post("/alerts/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_alerts_read(user: CurrentUser, session: SessionDep) -> None:
    await service.mark_all_alerts_read(session, user.id)
    await session.commit()


@router.post("/alerts/{alert_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_alert_read(alert_id: UUID, user: CurrentUser, session: SessionDep) -> None:
    await service.mark_alert_read(session, user.id, alert_id)
    await session.commit()


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, context: ContextDep) -> None:
    """The client sends `{"accessToken": ...}`, receives `{"type": "ready"}`, then its messages."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        if user_id := await authenticate_websocket(websocket, context):
            await forward_user_messages(websocket, context, user_id)
