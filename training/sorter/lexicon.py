"""Numbers the distinct words of some texts and finds their table rows, once."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

import torch

from sorter.lookup import Index, piece_rows, spelling_rows
from sorter.words import MAX_WORD_LENGTH

MAX_ROWS = 2 * MAX_WORD_LENGTH


@dataclass(frozen=True)
class Batch:
    """Texts of one length. `words` indexes the rows of `pieces` and `spellings`; -1 pads those."""

    words: torch.Tensor
    pieces: torch.Tensor
    spellings: torch.Tensor


class Lexicon:
    def __init__(self, index: Index) -> None:
        self.index = index
        self.numbers: dict[str, int] = {}
        self.pieces = torch.empty(0, MAX_ROWS, dtype=torch.int32)
        self.spellings = self.pieces.clone()

    def group(self, texts: Iterable[tuple[int, list[str]]]) -> list[tuple[torch.Tensor, ...]]:
        """From (row, words) to (rows, word numbers) for each length, so that nothing is padded."""
        by_length: dict[int, list[list[int]]] = defaultdict(list)
        for row, words in texts:
            if words:
                numbers = [self.numbers.setdefault(word, len(self.numbers)) for word in words]
                by_length[len(words)].append([row, *numbers])
        added = list(self.numbers)[len(self.pieces) :]
        self.pieces = extended(self.pieces, [piece_rows(word, self.index) for word in added])
        self.spellings = extended(self.spellings, [spelling_rows(word) for word in added])
        return [(group[:, 0], group[:, 1:]) for group in map(torch.tensor, by_length.values())]

    def batch(self, words: torch.Tensor) -> Batch:
        distinct, places = words.unique(return_inverse=True)
        return Batch(places, self.pieces[distinct].long(), self.spellings[distinct].long())


def extended(table: torch.Tensor, rows: list[list[int]]) -> torch.Tensor:
    padded = [row + [-1] * (MAX_ROWS - len(row)) for row in rows]
    return torch.cat([table, torch.tensor(padded, dtype=torch.int32).reshape(-1, MAX_ROWS)])
