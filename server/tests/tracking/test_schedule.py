from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from wishfall.tracking.schedule import get_next_daily_check, get_next_retry, is_same_day

URL = "https://store.example/camera"
NOON = datetime(2027, 1, 10, 12, tzinfo=UTC)


@given(url=st.text(), offset=st.timedeltas(timedelta(0), timedelta(days=800)))
def test_daily_check_falls_on_the_next_utc_day(url, offset):
    now = NOON + offset

    assert get_next_daily_check(url, now).date() == now.date() + timedelta(days=1)


def test_savers_of_one_url_become_due_at_the_same_time():
    assert get_next_daily_check(URL, NOON) == get_next_daily_check(URL, NOON + timedelta(hours=9))


@pytest.mark.parametrize(("failed_check_count", "minutes"), [(1, 15), (2, 60), (3, 240)])
def test_retries_back_off(failed_check_count, minutes):
    assert get_next_retry(URL, failed_check_count, NOON) == NOON + timedelta(minutes=minutes)


def test_fourth_failure_waits_for_the_daily_check():
    assert get_next_retry(URL, 4, NOON) == get_next_daily_check(URL, NOON)


def test_day_is_compared_in_utc():
    assert is_same_day(datetime.fromisoformat("2027-01-11T00:30+02:00"), NOON)
