"""Turns the training text and the teacher's view of it into what the student learns from."""

import logging
from dataclasses import dataclass
from pathlib import Path
from random import Random

import torch
from torch.nn import functional

from sorter.corpora import CORPORA, read_training
from sorter.encoder import WIDTH, Encoder
from sorter.noise import mash
from sorter.notes import LABELS, UNCLASSIFIED, Note, is_held_out, read_evaluation
from sorter.scoring import summarise
from sorter.teacher import CHUNK, Teacher, moments
from sorter.vocabulary import as_text, choose_pieces

PIECE_FEATURES = 512
TOPIC_SIZE = 96
FORM_SIZE = 96
LABEL_SHARE = 0.5
MASHES = 800

log = logging.getLogger(__name__)


@dataclass(frozen=True)
class Lessons:
    pieces: list[str]
    piece_features: torch.Tensor
    texts: list[str]
    scores: torch.Tensor
    # The encoder's last layer, reduced: what a text is about. Zero where it was not encoded.
    topics: torch.Tensor
    # Its middle layers, reduced: how the text is put.
    forms: torch.Tensor
    # The chance that an epoch includes the text.
    shares: torch.Tensor
    held_out: list[Note]


def principal(features: torch.Tensor, size: int, whitening: float) -> torch.Tensor:
    """The main directions of variation, with the largest damped by `whitening` (0 to 1)."""
    sample = features[:: 1 + len(features) // (2 * CHUNK)].float()
    mean, spread = moments(features)
    _, strengths, directions = torch.svd_lowrank((sample - mean) / spread, size + 16)
    basis = (directions / strengths**whitening)[:, :size]
    reduced = torch.cat([(part.float() - mean) / spread @ basis for part in features.split(CHUNK)])
    return reduced / reduced.std()


def blend(taught: torch.Tensor, notes: list[Note]) -> torch.Tensor:
    labels = torch.tensor([-1 if note.label is None else note.label for note in notes])
    given = functional.one_hot(labels.clamp(min=0), len(LABELS)).float()
    return torch.where(labels[:, None] < 0, taught, taught.lerp(given, LABEL_SHARE))


def prepare(data: Path, cache: Path, seed: int) -> Lessons:
    torch.manual_seed(seed)
    random = Random(seed)
    encoder = Encoder(cache)
    everything = read_training(data)
    held_out = [note for note in everything if note.source not in CORPORA and is_held_out(note)]
    notes = [note for note in everything if note.source in CORPORA or not is_held_out(note)]
    features = encoder.encode([note.text for note in notes])

    labelled = [row for row, note in enumerate(notes) if note.label is not None]
    teacher = Teacher(features[labelled], [notes[row] for row in labelled])
    evaluation = read_evaluation(data)
    logits = teacher.logits(encoder.encode([note.text for note in evaluation]))
    log.info("teacher, %s", summarise(logits.softmax(1), evaluation))

    pieces = choose_pieces(encoder, notes, data)
    mashes = [mash(random) for _ in range(MASHES)]
    unclassified = functional.one_hot(torch.full((len(mashes),), UNCLASSIFIED), len(LABELS))
    unencoded = (0, 0, 0, len(mashes))
    return Lessons(
        pieces=pieces,
        piece_features=principal(encoder.encode(list(map(as_text, pieces))), PIECE_FEATURES, 0.5),
        texts=[note.text for note in notes] + mashes,
        scores=torch.cat([blend(teacher.logits(features).softmax(1), notes), unclassified]),
        topics=functional.pad(principal(features[:, -WIDTH:], TOPIC_SIZE, 0.3), unencoded),
        forms=functional.pad(principal(features[:, :-WIDTH], FORM_SIZE, 0.5), unencoded),
        shares=torch.tensor([0.5 if n.source in CORPORA else 1 for n in notes] + [1] * len(mashes)),
        held_out=held_out,
    )
