from pydantic import Field

from wishfall.moderation.models import MAX_REPORT_TEXT_LENGTH, ReportReason
from wishfall.schemas import RequestModel


class ReportCreation(RequestModel):
    reason: ReportReason
    text: str = Field(default="", max_length=MAX_REPORT_TEXT_LENGTH)
