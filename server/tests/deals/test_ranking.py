from uuid import uuid4

from wishfall.deals.ranking import PickCandidate, rank_picks

FIRST_STORE_ID = uuid4()
SECOND_STORE_ID = uuid4()


def build_candidate(title, *, store_id=FIRST_STORE_ID, percent=None, was_picked_recently=False):
    return PickCandidate(uuid4(), store_id, title, percent, was_picked_recently)


def rank_titles(*candidates, saved_titles=(), picked_store_ids=(), pick_count=10):
    picks = rank_picks(
        candidates,
        saved_titles=saved_titles,
        picked_store_ids=picked_store_ids,
        pick_count=pick_count,
    )
    return [pick.title for pick in picks]


def test_verified_discounts_come_first_and_larger_ones_lead():
    titles = rank_titles(
        build_candidate("Offer"),
        build_candidate("Small", percent=5),
        build_candidate("Large", percent=40),
    )

    assert titles == ["Large", "Small", "Offer"]


def test_deal_similar_to_a_saved_item_comes_first():
    titles = rank_titles(
        build_candidate("Kubek"), build_candidate("Namioty górskie"), saved_titles=["NAMIOT Bór"]
    )

    assert titles == ["Namioty górskie", "Kubek"]


def test_stores_alternate_between_equal_deals():
    titles = rank_titles(
        build_candidate("A1"),
        build_candidate("A2"),
        build_candidate("B1", store_id=SECOND_STORE_ID),
    )

    assert titles == ["A1", "B1", "A2"]


def test_existing_picks_count_toward_variety():
    titles = rank_titles(
        build_candidate("A1"),
        build_candidate("B1", store_id=SECOND_STORE_ID),
        picked_store_ids=[FIRST_STORE_ID],
    )

    assert titles == ["B1", "A1"]


def test_recent_pick_ranks_below_every_other_candidate():
    titles = rank_titles(
        build_candidate("Repeat", percent=70, was_picked_recently=True), build_candidate("New")
    )

    assert titles == ["New", "Repeat"]


def test_result_is_cut_at_pick_count():
    assert rank_titles(build_candidate("A"), build_candidate("B"), pick_count=1) == ["A"]
