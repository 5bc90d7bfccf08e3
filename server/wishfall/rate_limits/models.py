from datetime import datetime

from sqlmodel import Field

from wishfall.tables import Table


class RateLimitWindow(Table, table=True):
    __tablename__ = "rate_limit_windows"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
