"""Numbers the distinct words of some texts and finds their table rows, once."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

import torch

from sorter.noise import misspell
from sorter.words import MAX_WORD_LENGTH, fingerprint, piece_rows, spelling_rows, split_words

TYPOS_A_WORD = 4


@dataclass(frozen=True)
class Batch:
    """Texts of one length. `words` indexes the rows of `pieces` and `spellings`; -1 pads those."""

    words: torch.Tensor
    pieces: torch.Tensor
    spellings: torch.Tensor


def padded(rows: list[list[int]]) -> torch.Tensor:
    return torch.tensor([(row + [-1] * MAX_WORD_LENGTH)[:MAX_WORD_LENGTH] for row in rows])


class Lexicon:
    def __init__(self, texts: list[str], pieces: list[str], random: Random) -> None:
        numbers: dict[str, int] = {}

        def number(word: str) -> int:
            return numbers.setdefault(word, len(numbers))

        by_length: dict[int, dict[int, list[int]]] = defaultdict(dict)
        for row, words in enumerate(map(split_words, texts)):
            if words:
                by_length[len(words)][row] = list(map(number, words))
        self.groups = [
            (torch.tensor(list(group)), torch.tensor(list(group.values())))
            for group in by_length.values()
        ]
        self.typos = torch.tensor(
            [[number(misspell(word, random)) for _ in range(TYPOS_A_WORD)] for word in [*numbers]]
        )
        rows = {fingerprint(piece): row for row, piece in enumerate(pieces)}
        self.pieces = padded([piece_rows(word, rows) for word in numbers])
        self.spellings = padded([spelling_rows(word) for word in numbers])

    def batch(self, words: torch.Tensor) -> Batch:
        distinct, places = words.unique(return_inverse=True)
        return Batch(places, self.pieces[distinct], self.spellings[distinct])

    def with_typos(self, words: torch.Tensor, rate: float) -> torch.Tensor:
        typos = self.typos[words, torch.randint(TYPOS_A_WORD, words.shape)]
        return torch.where(torch.rand(words.shape) < rate, typos, words)

    def shuffled(self, shares: torch.Tensor, size: int) -> Iterator[tuple[torch.Tensor, ...]]:
        """One epoch of (text rows, their words), each text included with its share's chance."""
        batches = []
        for rows, words in self.groups:
            chosen = (torch.rand(len(rows)) < shares[rows]).nonzero()[:, 0]
            if len(chosen):
                parts = chosen[torch.randperm(len(chosen))].chunk(-(-len(chosen) // size))
                batches += [(rows[part], words[part]) for part in parts]
        return (batches[index] for index in torch.randperm(len(batches)))
