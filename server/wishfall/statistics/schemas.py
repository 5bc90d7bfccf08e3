from wishfall.schemas import RequestModel
from wishfall.statistics.models import UsageCounter


class UsageReport(RequestModel):
    counter: UsageCounter
