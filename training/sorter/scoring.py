"""Scores probabilities the way the app uses them, and calibrates them."""

import json
from pathlib import Path

import torch
from torch.nn import functional

from sorter.notes import THRESHOLD, UNCLASSIFIED, EvaluationNote

# Evaluation sources that also feed a training corpus, which flatters their score.
SEEN_SOURCES = json.loads((Path(__file__).parent.parent / "seen-sources.json").read_text())


def summarise(scores: torch.Tensor, notes: list[EvaluationNote]) -> str:
    confidence, guesses = scores.max(1)
    filed = guesses.masked_fill(confidence < THRESHOLD, UNCLASSIFIED).tolist()

    def line(rows: list[int]) -> str:
        right = sum(filed[row] in notes[row].accepted for row in rows)
        wrong = sum(filed[row] not in notes[row].accepted | {UNCLASSIFIED} for row in rows)
        forced = sum(int(guesses[row]) in notes[row].accepted for row in rows)
        shares = (count / len(rows) for count in (right, wrong, forced))
        return "{:.1%} right, {:.1%} wrong, {:.1%} forced".format(*shares)

    unseen = [row for row, note in enumerate(notes) if note.source not in SEEN_SOURCES]
    return f"all: {line(list(range(len(notes))))}; unseen sources: {line(unseen)}"


def fit_sharpness(logits: torch.Tensor, labels: torch.Tensor) -> float:
    """The factor on the logits that makes the labels likeliest."""
    factors = (step / 50 for step in range(10, 150))
    return min(factors, key=lambda factor: float(functional.cross_entropy(logits * factor, labels)))
