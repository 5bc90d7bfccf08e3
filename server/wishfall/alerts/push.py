from typing import Protocol


class PushGateway(Protocol):
    pass


class LivePushGateway:
    pass
