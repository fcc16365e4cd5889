"""Readies two trained students for the app: evens out, rounds, calibrates and writes them."""

import json
import logging
from pathlib import Path

import torch

from sorter.distil import predict
from sorter.lessons import FORM_SIZE, TOPIC_SIZE, Lessons
from sorter.notes import read_evaluation, read_written
from sorter.scoring import fit_sharpness, summarise
from sorter.student import Student
from sorter.weights_file import pack, round_as_shipped

# The careful network is asked only when the quick one is less sure than this.
SURE = 0.9
# Keeps whitening from blowing up directions that hold only noise.
WHITENING_FLOOR = 0.5
CHECKED_NOTES = 60
ODD_TEXTS = [
    "CAFÉ at 10:30, £4.50 \u2014 don\u2019t forget!!! 🎉",
    "milk\n\n\neggs\r\n- bread...",
    "купить молоко 牛乳を買う",
    "remmeber to cancle the subscripton",
    "pneumonoultramicroscopicsilicovolcanoconiosis 12345678901234567890",
    "and then it went on " * 200,
]

log = logging.getLogger(__name__)


def whitening(sample: torch.Tensor) -> torch.Tensor:
    variances, directions = torch.linalg.eigh(sample.T.cov())
    return (directions / (variances + WHITENING_FLOOR * variances.mean()).sqrt()).T


@torch.no_grad()
def whiten_vector(student: Student, pieces: list[str]) -> None:
    """Makes unrelated notes' vectors unrelated, so that what a few notes share stands out."""
    _, vectors = predict(student, [note.text for note in read_written()], pieces)
    matrix = torch.block_diag(*map(whitening, vectors.split((TOPIC_SIZE, FORM_SIZE), 1)))
    student.vector.bias.copy_(matrix @ (student.vector.bias - vectors.mean(0)))
    student.vector.weight.copy_(matrix @ student.vector.weight)


def export(lessons: Lessons, quick: Student, careful: Student, data: Path, out: Path) -> None:
    whiten_vector(quick, lessons.pieces)
    round_as_shipped(quick)
    round_as_shipped(careful)

    def logits(texts: list[str]) -> tuple[torch.Tensor, torch.Tensor]:
        first, _ = predict(quick, texts, lessons.pieces)
        return first, first + predict(careful, texts, lessons.pieces)[0]

    held_out = [note.text for note in lessons.held_out]
    labels = torch.tensor([note.label for note in lessons.held_out])
    alone, together = (fit_sharpness(stage, labels) for stage in logits(held_out))

    def scores(texts: list[str]) -> torch.Tensor:
        first, both = logits(texts)
        sure = (first * alone).softmax(1).amax(1, keepdim=True) >= SURE
        return torch.where(sure, first * alone, both * together).softmax(1)

    evaluation = read_evaluation(data)
    log.info("student, %s", summarise(scores([note.text for note in evaluation]), evaluation))
    (out / "weights.bin").write_bytes(pack(lessons.pieces, quick, careful, [SURE, alone, together]))
    checked = ODD_TEXTS + held_out[:: len(held_out) // CHECKED_NOTES]
    rows = (
        json.dumps({"text": text, "scores": [round(score, 4) for score in row]})
        for text, row in zip(checked, scores(checked).tolist(), strict=True)
    )
    (out / "training-outputs.jsonl").write_text("\n".join(rows) + "\n")
