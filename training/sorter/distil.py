"""Trains one student on the lessons."""

import logging
from random import Random

import torch
from torch.nn import functional

from sorter.lessons import Lessons
from sorter.lexicon import Lexicon
from sorter.notes import LABELS
from sorter.student import Shape, Student

BATCH = 128
RATE = 4e-3
TABLE_RATE = 4e-3
TYPO_RATE = 0.04
TOPIC_WEIGHT = 1.0
FORM_WEIGHT = 2.0

log = logging.getLogger(__name__)


def distance(guess: torch.Tensor, target: torch.Tensor) -> torch.Tensor:
    return (1 - functional.cosine_similarity(guess, target)).sum()


def distil(lessons: Lessons, shape: Shape, epochs: int, seed: int) -> Student:
    torch.manual_seed(seed)
    lexicon = Lexicon(lessons.texts, lessons.pieces, Random(seed))
    student = Student(shape, lessons.piece_features)
    tables = [student.corrections.weight, student.spellings.weight]
    layers = [p for p in student.parameters() if not any(p is table for table in tables)]
    optimisers = {
        torch.optim.AdamW(layers, weight_decay=0.05, fused=True): RATE,
        torch.optim.SparseAdam(tables): TABLE_RATE,
    }
    for epoch in range(epochs):
        batches = list(lexicon.shuffled(lessons.shares, BATCH))
        for step, (rows, words) in enumerate(batches):
            progress = (epoch + (step + 1) / len(batches)) / epochs
            logits, topics, forms = student(lexicon.batch(lexicon.with_typos(words, TYPO_RATE)))
            loss = (
                functional.cross_entropy(logits, lessons.scores[rows], reduction="sum")
                + TOPIC_WEIGHT * distance(topics, lessons.topics[rows])
                + FORM_WEIGHT * distance(forms, lessons.forms[rows])
            )
            student.zero_grad()
            (loss / BATCH).backward()
            torch.nn.utils.clip_grad_norm_(layers, 1.0)
            for optimiser, rate in optimisers.items():
                optimiser.param_groups[0]["lr"] = rate * min(progress * 25, 1.01 - progress)
                optimiser.step()
        log.info("%s: epoch %d of %d", shape, epoch + 1, epochs)
    student.eval()
    return student


@torch.no_grad()
def predict(student: Student, texts: list[str], pieces: list[str]) -> torch.Tensor:
    """Logits; all zero for a text without words."""
    lexicon = Lexicon(texts, pieces, Random(0))
    logits = torch.zeros(len(texts), len(LABELS))
    for rows, words in lexicon.groups:
        logits[rows] = student(lexicon.batch(words))[0]
    return logits
