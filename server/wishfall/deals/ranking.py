"""Chooses a user's daily picks from candidate deals."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

# One point is worth one percentage point of verified discount.
VERIFIED_DISCOUNT_POINTS = 30
SHARED_WORD_POINTS = 20
MAX_SHARED_WORD_COUNT = 3
SAME_STORE_PENALTY = 25

# Shorter words are mostly prepositions and units.
_WORD = re.compile(r"[^\W\d_]{4,}")
# Comparing prefixes lets inflected Polish and Ukrainian forms of a word match.
_STEM_LENGTH = 5


@dataclass(frozen=True)
class PickCandidate:
    deal_id: UUID
    store_id: UUID
    title: str
    discount_percent: int | None
    was_picked_recently: bool


def rank_picks(
    candidates: Sequence[PickCandidate],
    *,
    saved_titles: Iterable[str],
    picked_store_ids: Iterable[UUID],
    pick_count: int,
) -> list[PickCandidate]:
    """Return the best `pick_count` candidates, best first; ties keep the order of `candidates`.

    `picked_store_ids` has one entry for each pick that the user already has today. A recent pick
    repeats only when no other candidate is left.
    """
    saved_stems = {stem for title in saved_titles for stem in _extract_stems(title)}
    scores = {candidate: _score_candidate(candidate, saved_stems) for candidate in candidates}
    store_pick_counts = Counter(picked_store_ids)

    def get_priority(candidate: PickCandidate) -> tuple[bool, int]:
        penalty = SAME_STORE_PENALTY * store_pick_counts[candidate.store_id]
        return not candidate.was_picked_recently, scores[candidate] - penalty

    picks: list[PickCandidate] = []
    while scores and len(picks) < pick_count:
        pick = max(scores, key=get_priority)
        picks.append(pick)
        store_pick_counts[pick.store_id] += 1
        del scores[pick]
    return picks


def _score_candidate(candidate: PickCandidate, saved_stems: set[str]) -> int:
    shared_word_count = len(_extract_stems(candidate.title) & saved_stems)
    score = SHARED_WORD_POINTS * min(shared_word_count, MAX_SHARED_WORD_COUNT)
    if candidate.discount_percent is not None:
        score += VERIFIED_DISCOUNT_POINTS + candidate.discount_percent
    return score


def _extract_stems(title: str) -> set[str]:
    return {word[:_STEM_LENGTH] for word in _WORD.findall(title.casefold())}
