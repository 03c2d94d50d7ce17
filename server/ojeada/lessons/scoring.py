"""Scores from 0 to 100. Halves round up, unlike with round(), which rounds them to even."""

from collections.abc import Sequence


def _divide_rounding_half_up(numerator: int, denominator: int) -> int:
    return (2 * numerator + denominator) // (2 * denominator)


def compute_percentage(correct_count: int, total: int) -> int:
    return _divide_rounding_half_up(100 * correct_count, total)


def compute_mean_score(scores: Sequence[int]) -> int:
    return _divide_rounding_half_up(sum(scores), len(scores))
