"""Splits text into words and words into table rows. core/sorting/built-in/words.ts mirrors it."""

import re
import unicodedata

MAX_CHARACTERS = 600
MAX_WORDS = 48
MAX_WORD_LENGTH = 20
SPELLING_ROWS = 8192
FOREIGN_WORD = "\u00bf"
CONTINUES = "#"

MARKS = re.compile("[\u0300-\u036f]")
APOSTROPHES = re.compile("['\u2018\u2019]")
LOOKALIKES = str.maketrans("\u201c\u201d\u2013\u2014\u2015\u2022\u00df", '""----s')
WORD = re.compile("[a-z]+|[0-9]+|\n|[!-~\u00a3\u00b0\u20ac]|[\u0370-\u1fff\u3040-\ud7ff]{1,4}")
IGNORED_AT_END = (".", "!", "\n")


def split_words(text: str) -> list[str]:
    """Case, accents, apostrophes, emoji and closing stops are dropped: they change no answer."""
    folded = unicodedata.normalize("NFKD", text.strip()[:MAX_CHARACTERS]).lower()
    folded = APOSTROPHES.sub("", MARKS.sub("", folded)).translate(LOOKALIKES)
    words: list[str] = []
    for found in WORD.findall(folded):
        word = shape(found)
        if word != (words[-1] if words else "\n") or word.isalnum() or word == FOREIGN_WORD:
            words.append(word)
    words = words[:MAX_WORDS]
    while words and words[-1] in IGNORED_AT_END:
        words.pop()
    return words


def shape(word: str) -> str:
    """A number counts by its length alone, and all other scripts look alike."""
    if "0" <= word[0] <= "9":
        return "1" * min(len(word), 6)
    if word[0] >= "\u0370" and word != "\u20ac":
        return FOREIGN_WORD
    return word[:MAX_WORD_LENGTH]


def fingerprint(text: str) -> int:
    """32-bit FNV-1a."""
    value = 0x811C9DC5
    for character in text:
        value = ((value ^ ord(character)) * 0x01000193) & 0xFFFFFFFF
    return value


def piece_rows(word: str, rows: dict[int, int]) -> list[int]:
    """The longest known pieces, from the left."""
    found = []
    start = 0
    while start < len(word):
        prefix = CONTINUES if start else ""
        end = len(word)
        while end > start and fingerprint(prefix + word[start:end]) not in rows:
            end -= 1
        if end > start:
            found.append(rows[fingerprint(prefix + word[start:end])])
        start = max(end, start + 1)
    return found


def spelling_rows(word: str) -> list[int]:
    """Hashed runs of three characters, most of which survive a typo."""
    padded = f"<{word}>"
    return [fingerprint(padded[at : at + 3]) % SPELLING_ROWS for at in range(len(word))]
