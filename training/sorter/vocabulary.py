"""Chooses the words and word pieces that get a row in the student's table."""

import re
from collections import Counter
from pathlib import Path

from sorter.corpora import CORPORA, read_lines
from sorter.encoder import Encoder
from sorter.lookup import CONTINUES
from sorter.notes import Note
from sorter.words import FOREIGN_WORD, split_words

MIN_PUBLIC_COUNT = 3
MIN_WRITTEN_COUNT = 2
# Command lines are full of words that no one else writes.
NOT_PROSE = ("tldr-commands", "nl2bash-commands", "awesome-links")


def choose_pieces(encoder: Encoder, notes: list[Note], data: Path) -> list[str]:
    """The encoder's own pieces and the training text's other words, commonest first."""
    pieces = {
        piece.replace("##", CONTINUES)
        for piece in encoder.tokenizer.get_vocab()
        if re.fullmatch("(##)?[a-z]+", piece)
    }
    lines = (line for name in CORPORA if name not in NOT_PROSE for line in read_lines(data, name))
    public = Counter(word for line in lines for word in set(split_words(line)))
    written = Counter(
        word for note in notes if note.source not in CORPORA for word in set(split_words(note.text))
    )
    pieces.update(word for word, count in public.items() if count >= MIN_PUBLIC_COUNT)
    pieces.update(word for word, count in written.items() if count >= MIN_WRITTEN_COUNT)
    pieces.update((FOREIGN_WORD, "\n"))
    return sorted(pieces, key=lambda piece: (-written[piece] - public[piece] / 4, piece))


def as_text(piece: str) -> str:
    """What the encoder reads to give a piece its starting vector."""
    return piece.removeprefix(CONTINUES) or piece
