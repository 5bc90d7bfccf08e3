from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from wishfall.alerts.models import AlertKind
from wishfall.alerts.rules import DetectedAlert, ObservedState, detect_alerts, is_drop
from wishfall.tracking.observations import PriceObservation

prices = st.decimals(min_value="0.01", max_value="1000000", places=2)
stock_states = st.sampled_from([True, False, None])
observations = st.builds(PriceObservation, prices, st.just("PLN"), stock_states, st.none() | prices)


def build_observation(price, **fields):
    return PriceObservation(Decimal(price), "PLN", **fields)


def get_state_after(observation):
    return ObservedState(
        observation.price,
        observation.currency,
        observation.in_stock,
        observation.discount_confirmed,
    )


def detect_between(first, second, target_price=None):
    return detect_alerts(get_state_after(first), second, target_price)


@pytest.mark.parametrize(
    ("old_price", "new_price", "expected"),
    [
        ("50.00", "49.50", True),
        ("50.00", "49.51", False),
        ("5000.00", "4999.00", True),
        ("5000.00", "4999.01", False),
        ("100.00", "100.00", False),
        ("100.00", "120.00", False),
    ],
)
def test_drop_needs_one_percent_or_one_currency_unit(old_price, new_price, expected):
    assert is_drop(Decimal(old_price), Decimal(new_price)) is expected


def test_drop_carries_the_previous_and_the_new_price():
    assert detect_between(build_observation(90), build_observation(80)) == [
        DetectedAlert(AlertKind.DROP, Decimal(90), Decimal(80), "PLN")
    ]


def test_first_observed_price_is_not_a_drop():
    assert detect_alerts(ObservedState(price=None, currency="PLN"), build_observation(80)) == []


@pytest.mark.parametrize(
    ("old_price", "new_price", "expected"),
    [(310, 283, 290), (310, 290, 290), (310, 291, None), (283, 270, None), (290, 280, None)],
)
def test_only_the_drop_that_reaches_the_target_names_it(old_price, new_price, expected):
    [alert] = detect_between(
        build_observation(old_price), build_observation(new_price), Decimal(290)
    )

    assert alert.reached_target_price == expected


def test_discount_carries_the_published_prior_price():
    assert detect_between(
        build_observation(100), build_observation(100, prior_price=Decimal(130))
    ) == [DetectedAlert(AlertKind.DISCOUNT, Decimal(130), Decimal(100), "PLN")]


@pytest.mark.parametrize("prior_price", [100, 90])
def test_prior_price_that_is_not_higher_is_no_discount(prior_price):
    assert (
        detect_between(
            build_observation(100), build_observation(100, prior_price=Decimal(prior_price))
        )
        == []
    )


@given(before=stock_states, after=stock_states)
def test_restock_is_only_false_to_true(before, after):
    alerts = detect_between(
        build_observation(100, in_stock=before), build_observation(100, in_stock=after)
    )

    expected = [AlertKind.RESTOCK] if (before, after) == (False, True) else []
    assert [alert.kind for alert in alerts] == expected


def test_page_without_a_price_raises_no_alert():
    assert (
        detect_between(build_observation(100), PriceObservation(None, None, in_stock=False)) == []
    )


@given(observation=observations)
def test_repeated_observation_raises_no_alert(observation):
    assert detect_between(observation, observation) == []


@given(observation=observations)
def test_another_currency_raises_no_alert(observation):
    assert detect_alerts(ObservedState(Decimal(400), "EUR", in_stock=False), observation) == []


@given(first=observations, second=observations, target_price=prices)
def test_target_price_neither_adds_nor_suppresses_an_alert(first, second, target_price):
    with_target = detect_between(first, second, target_price)

    assert [alert.kind for alert in with_target] == [
        alert.kind for alert in detect_between(first, second)
    ]
