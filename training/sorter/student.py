"""The student: word vectors, an LSTM each way, and a small head. network.ts mirrors it."""

from dataclasses import dataclass

import torch
from torch import nn
from torch.nn import functional

from sorter.lessons import FORM_SIZE, TOPIC_SIZE
from sorter.lexicon import Batch
from sorter.lookup import SPELLING_ROWS
from sorter.notes import LABELS

DROPOUT = 0.2


@dataclass(frozen=True)
class Shape:
    word: int
    memory: int
    hidden: int


def bag(table: torch.Tensor, rows: torch.Tensor, counts: torch.Tensor) -> torch.Tensor:
    """For each word, the mean of its rows."""
    return functional.embedding_bag(rows, table, counts.cumsum(0) - counts, mode="mean")


class Student(nn.Module):
    def __init__(self, shape: Shape, piece_features: torch.Tensor) -> None:
        super().__init__()
        # A piece's row is a learned function of the encoder's view of it, plus a correction, so
        # that a word absent from the training text still lands beside its synonyms.
        self.piece_features = piece_features
        self.projection = nn.Linear(piece_features.shape[1], shape.word)
        self.corrections = nn.Embedding(len(piece_features), shape.word, sparse=True)
        self.spellings = nn.Embedding(SPELLING_ROWS, shape.word, sparse=True)
        nn.init.zeros_(self.corrections.weight)
        nn.init.zeros_(self.spellings.weight)
        self.lstm = nn.LSTM(shape.word, shape.memory, batch_first=True, bidirectional=True)
        summary = 2 * shape.memory + shape.word
        self.hidden = nn.Linear(summary, shape.hidden)
        self.verdict = nn.Linear(shape.hidden, len(LABELS))
        self.vector = nn.Linear(summary, TOPIC_SIZE + FORM_SIZE)
        self.dropout = nn.Dropout(DROPOUT)

    def piece_table(self, rows: torch.Tensor) -> torch.Tensor:
        return self.projection(self.piece_features[rows]) + self.corrections(rows)

    def word_vectors(self, batch: Batch) -> torch.Tensor:
        vectors = []
        for table, rows in ((self.piece_table, batch.pieces), (self.spellings, batch.spellings)):
            distinct, places = rows[rows >= 0].unique(return_inverse=True)
            vectors.append(bag(table(distinct), places, (rows >= 0).sum(1)))
        return functional.embedding(batch.words, self.dropout(vectors[0] + vectors[1]))

    def forward(self, words: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        """Logits, and a vector of the text's topic and form."""
        states, _ = self.lstm(words)
        summary = torch.cat([states.max(1).values, words.mean(1)], 1)
        hidden = self.hidden(self.dropout(summary)).relu()
        return self.verdict(hidden), self.vector(summary)
