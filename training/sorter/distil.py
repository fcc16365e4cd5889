"""Trains one student on the lessons."""

import logging
from random import Random

import torch
from torch.nn import functional

from sorter.lessons import FORM_SIZE, TOPIC_SIZE, Lessons
from sorter.lexicon import Lexicon
from sorter.lookup import build_index
from sorter.noise import misspell
from sorter.notes import LABELS
from sorter.student import Shape, Student
from sorter.words import MAX_WORD_LENGTH, split_words

BATCH = 128
RATE = 4e-3
TABLE_RATE = 1e-2
TOPIC_WEIGHT = 2.0
FORM_WEIGHT = 4.0
# The share of texts given a typo, and of words hidden, afresh in each epoch.
TYPO_RATE = 0.25
HIDDEN_RATE = 0.04

log = logging.getLogger(__name__)


def distance(guess: torch.Tensor, target: torch.Tensor) -> torch.Tensor:
    return (1 - functional.cosine_similarity(guess, target)).sum()


def with_typo(words: list[str], random: Random) -> list[str]:
    if not words or random.random() > TYPO_RATE:
        return words
    at = random.randrange(len(words))
    return [*words[:at], misspell(words[at], random)[:MAX_WORD_LENGTH], *words[at + 1 :]]


def draw_batches(
    texts: list[list[str]], shares: torch.Tensor, lexicon: Lexicon, random: Random
) -> list[tuple[torch.Tensor, ...]]:
    """One epoch of (text rows, word numbers), each text included with its share's chance."""
    chosen = (torch.rand(len(texts)) < shares).nonzero()[:, 0].tolist()
    random.shuffle(chosen)
    batches: list[tuple[torch.Tensor, ...]] = []
    for rows, words in lexicon.group((row, with_typo(texts[row], random)) for row in chosen):
        count = -(-len(rows) // BATCH)
        batches += zip(rows.chunk(count), words.chunk(count), strict=True)
    random.shuffle(batches)
    return batches


def distil(lessons: Lessons, shape: Shape, epochs: int, seed: int) -> Student:
    torch.manual_seed(seed)
    random = Random(seed)
    lexicon = Lexicon(build_index(lessons.pieces))
    texts = [split_words(text) for text in lessons.texts]
    student = Student(shape, lessons.piece_features)
    tables = [student.corrections.weight, student.spellings.weight]
    layers = [p for p in student.parameters() if not any(p is table for table in tables)]
    optimisers = {
        torch.optim.AdamW(layers, weight_decay=0.05, fused=True): RATE,
        torch.optim.SparseAdam(tables): TABLE_RATE,
    }

    def loss(vectors: torch.Tensor, rows: torch.Tensor) -> torch.Tensor:
        logits, described = student(vectors)
        topics, forms = described.split((TOPIC_SIZE, FORM_SIZE), 1)
        return (
            functional.cross_entropy(logits, lessons.scores[rows], reduction="sum")
            + TOPIC_WEIGHT * distance(topics, lessons.topics[rows])
            + FORM_WEIGHT * distance(forms, lessons.forms[rows])
        ) / BATCH

    for epoch in range(epochs):
        batches = draw_batches(texts, lessons.shares, lexicon, random)
        for step, (rows, words) in enumerate(batches):
            progress = (epoch + (step + 1) / len(batches)) / epochs
            vectors = student.word_vectors(lexicon.batch(words))
            vectors = vectors * (torch.rand(*words.shape, 1) > HIDDEN_RATE)
            student.zero_grad()
            loss(vectors, rows).backward()
            torch.nn.utils.clip_grad_norm_(layers, 1.0)
            for optimiser, rate in optimisers.items():
                optimiser.param_groups[0]["lr"] = rate * min(progress * 25, 1.01 - progress)
                optimiser.step()
        log.info("%s: epoch %d of %d", shape, epoch + 1, epochs)
    student.eval()
    return student


@torch.no_grad()
def predict(
    student: Student, texts: list[str], pieces: list[str]
) -> tuple[torch.Tensor, torch.Tensor]:
    """Logits and vectors; all zero for a text without words."""
    lexicon = Lexicon(build_index(pieces))
    logits = torch.zeros(len(texts), len(LABELS))
    vectors = torch.zeros(len(texts), TOPIC_SIZE + FORM_SIZE)
    for rows, words in lexicon.group(enumerate(map(split_words, texts))):
        logits[rows], vectors[rows] = student(student.word_vectors(lexicon.batch(words)))
    return logits, vectors
