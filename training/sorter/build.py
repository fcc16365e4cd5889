"""Rebuilds the weights. Each finished step is kept, so a stopped run resumes."""

import argparse
import hashlib
import json
import logging
import pickle
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path
from typing import TypeVar

import torch

from sorter.distil import distil, predict
from sorter.lessons import Lessons, prepare
from sorter.notes import NOTES_FOLDER, read_evaluation
from sorter.scoring import fit_sharpness, summarise
from sorter.student import Shape, Student
from sorter.weights_file import pack, round_as_shipped

SEED = 7
QUICK = Shape(word=96, memory=64, hidden=192)
CAREFUL = Shape(word=112, memory=112, hidden=256)
EPOCHS = 5
# The careful network is asked only when the quick one is less sure than this.
SURE = 0.9
TRAINING = Path(__file__).parent.parent
BUILT_IN = TRAINING.parent / "core" / "sorting" / "built-in"
ODD_TEXTS = [
    "CAFÉ at 10:30, £4.50 \u2014 don\u2019t forget!!! 🎉",
    "milk\n\n\neggs\r\n- bread...",
    "купить молоко 牛乳を買う",
    "pneumonoultramicroscopicsilicovolcanoconiosis 12345678901234567890",
    "and then it went on " * 200,
]

log = logging.getLogger("sorter")
Result = TypeVar("Result")


def kept(path: Path, make: Callable[[], Result]) -> Result:
    if not path.exists():
        path.with_suffix(".part").write_bytes(pickle.dumps(make()))
        path.with_suffix(".part").rename(path)
    result: Result = pickle.loads(path.read_bytes())
    return result


def run_folder(cache: Path) -> Path:
    """Named after the code and notes, so that a change to either starts afresh."""
    inputs = sorted([*Path(__file__).parent.glob("*.py"), *NOTES_FOLDER.glob("*.txt")])
    folder = cache / hashlib.sha256(b"".join(map(Path.read_bytes, inputs))).hexdigest()[:12]
    folder.mkdir(parents=True, exist_ok=True)
    return folder


def set_up(threads: int) -> None:
    logging.basicConfig(format="%(asctime)s %(message)s", datefmt="%X")
    log.setLevel(logging.INFO)
    torch.set_num_threads(threads)


def train(folder: Path, name: str, shape: Shape, seed: int) -> None:
    lessons = pickle.loads((folder / "lessons").read_bytes())
    kept(folder / name, partial(distil, lessons, shape, EPOCHS, seed))


def export(lessons: Lessons, students: list[Student], data: Path, out: Path) -> None:
    def logits(texts: list[str]) -> list[torch.Tensor]:
        return [predict(student, texts, lessons.pieces) for student in students]

    for student in students:
        round_as_shipped(student)
    labels = torch.tensor([note.label for note in lessons.held_out])
    quick, careful = logits([note.text for note in lessons.held_out])
    alone, together = fit_sharpness(quick, labels), fit_sharpness(quick + careful, labels)

    def scores(texts: list[str]) -> torch.Tensor:
        quick, careful = logits(texts)
        first = (quick * alone).softmax(1)
        second = ((quick + careful) * together).softmax(1)
        return torch.where(first.amax(1, keepdim=True) >= SURE, first, second)

    evaluation = read_evaluation(data)
    log.info("student, %s", summarise(scores([note.text for note in evaluation]), evaluation))
    weights = pack(lessons.pieces, students[0], students[1], [SURE, alone, together])
    (out / "weights.bin").write_bytes(weights)
    texts = ODD_TEXTS + [note.text for note in lessons.held_out[:: len(lessons.held_out) // 60]]
    rows = (
        json.dumps({"text": text, "scores": [round(score, 4) for score in row]})
        for text, row in zip(texts, scores(texts).tolist(), strict=True)
    )
    (out / "training-outputs.jsonl").write_text("\n".join(rows) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(prog="training/build.sh", description=__doc__)
    parser.add_argument("data", type=Path, help="the folder that holds corpora/ and sorting/")
    parser.add_argument("--cache", type=Path, default=TRAINING / ".cache")
    parser.add_argument("--out", type=Path, default=BUILT_IN)
    options = parser.parse_args()
    set_up(threads=2)
    folder = run_folder(options.cache)
    lessons = kept(folder / "lessons", partial(prepare, options.data, options.cache, SEED))
    names = ("quick", "careful")
    with ProcessPoolExecutor(2, get_context("spawn"), set_up, (1,)) as pool:
        list(pool.map(partial(train, folder), names, (QUICK, CAREFUL), (SEED, SEED + 1)))
    students = [pickle.loads((folder / name).read_bytes()) for name in names]
    export(lessons, students, options.data, options.out)


if __name__ == "__main__":
    main()
