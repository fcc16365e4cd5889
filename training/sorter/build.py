"""Rebuilds the weights. Each finished step is kept, so a stopped run resumes."""

import argparse
import hashlib
import logging
import pickle
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path
from typing import TypeVar

import torch

from sorter.distil import distil
from sorter.export import export
from sorter.lessons import prepare
from sorter.notes import NOTES_FOLDER
from sorter.student import Shape

SEED = 7
QUICK = Shape(word=80, memory=48, hidden=192)
CAREFUL = Shape(word=128, memory=112, hidden=256)
EPOCHS = 26
TRAINING = Path(__file__).parent.parent
BUILT_IN = TRAINING.parent / "core" / "sorting" / "built-in"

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
    quick, careful = (pickle.loads((folder / name).read_bytes()) for name in names)
    export(lessons, quick, careful, options.data, options.out)


if __name__ == "__main__":
    main()
