"""The teacher: a classifier trained on the frozen encoder's layers."""

from collections import Counter

import torch
from torch import nn
from torch.nn import functional

from sorter.corpora import CORPORA
from sorter.notes import LABELS, Note

HIDDEN = 384
EPOCHS = 6
BATCH = 256
# A public source counts as at most this many notes, so that none stands for its whole label.
SOURCE_WEIGHT = 500
CHUNK = 8192


def moments(features: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
    """Each feature's mean and spread. A few are constant, so the spread has a floor."""
    sample = features[:: 1 + len(features) // CHUNK].float()
    return sample.mean(0), sample.std(0).clamp(min=0.01)


class Teacher:
    def __init__(self, features: torch.Tensor, notes: list[Note]) -> None:
        self.mean, self.spread = moments(features)
        self.head = nn.Sequential(
            nn.Linear(features.shape[1], HIDDEN),
            nn.GELU(),
            nn.Dropout(0.4),
            nn.Linear(HIDDEN, len(LABELS)),
        )
        self._fit(features, notes)

    @torch.no_grad()
    def scores(self, features: torch.Tensor) -> torch.Tensor:
        logits = [self.head(self._standard(part)) for part in features.split(CHUNK)]
        return torch.cat(logits).softmax(1)

    def _standard(self, features: torch.Tensor) -> torch.Tensor:
        return (features.float() - self.mean) / self.spread

    def _fit(self, features: torch.Tensor, notes: list[Note]) -> None:
        labels = torch.tensor([note.label for note in notes])
        sizes = Counter(note.source for note in notes if note.source in CORPORA)
        weights = torch.tensor([min(1.0, SOURCE_WEIGHT / (sizes[n.source] or 1)) for n in notes])
        optimiser = torch.optim.AdamW(self.head.parameters(), weight_decay=0.3, fused=True)
        steps = EPOCHS * -(-len(notes) // BATCH)
        schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 5e-4, steps, pct_start=0.1)
        for _ in range(EPOCHS):
            for batch in torch.randperm(len(notes)).split(BATCH):
                inputs = functional.dropout(self._standard(features[batch]), 0.3)
                losses = functional.cross_entropy(
                    self.head(inputs), labels[batch], reduction="none", label_smoothing=0.02
                )
                optimiser.zero_grad()
                (losses * weights[batch]).mean().backward()
                optimiser.step()
                schedule.step()
        self.head.eval()
