"""The frozen pretrained encoder under the teacher, with a cache, since it is the slow step."""

import json
import logging
from collections.abc import Sequence
from pathlib import Path

import torch
from transformers import AutoModel, AutoTokenizer

MODEL = "sentence-transformers/all-mpnet-base-v2"
REVISION = "e8c3b32edf5434bc2275fc9bab85f82640a19130"
# Middle layers keep tense and mood, which the last one gives up for topic.
ALL_LAYERS = (4, 6, 8, 12)
# Half the work, for nearly as good a teacher.
LOWER_LAYERS = ALL_LAYERS[:2]
WIDTH = 768
MAX_PIECES = 48
BATCH_PIECES = 1024
SHARD = 2000

log = logging.getLogger(__name__)


class Encoder:
    def __init__(self, cache: Path, layers: tuple[int, ...]) -> None:
        self.layers = layers
        self.folder = cache / f"encoded-to-{layers[-1]}"
        self.folder.mkdir(parents=True, exist_ok=True)
        self.tokenizer = AutoTokenizer.from_pretrained(MODEL, revision=REVISION)
        self.model = AutoModel.from_pretrained(MODEL, revision=REVISION).eval()
        self.model.encoder.layer = self.model.encoder.layer[: layers[-1]]
        self.known: dict[str, torch.Tensor] = {}
        for path in sorted(self.folder.glob("*.pt")):
            shard = torch.load(path, mmap=True)
            self.known.update(zip(json.loads(shard["texts"]), shard["features"], strict=True))

    def encode(self, texts: Sequence[str]) -> torch.Tensor:
        """One row a text: the mean state of each layer, side by side, as float16."""
        missing = sorted(set(texts) - self.known.keys(), key=lambda text: (len(text), text))
        for start in range(0, len(missing), SHARD):
            self._add_shard(missing[start : start + SHARD])
            log.info("encoded %d of %d", min(start + SHARD, len(missing)), len(missing))
        return torch.stack([self.known[text] for text in texts])

    @torch.no_grad()
    def _add_shard(self, texts: list[str]) -> None:
        pieces = self.tokenizer(texts, truncation=True, max_length=MAX_PIECES)["input_ids"]
        features = torch.empty(len(texts), len(self.layers) * WIDTH, dtype=torch.float16)
        for length in sorted(set(map(len, pieces))):
            rows = [row for row, ids in enumerate(pieces) if len(ids) == length]
            for batch in torch.tensor(rows).split(BATCH_PIECES // length):
                ids = torch.tensor([pieces[row] for row in batch])
                states = self.model(ids, output_hidden_states=True).hidden_states
                features[batch] = torch.cat([states[n].mean(1) for n in self.layers], 1).half()
        path = self.folder / f"{len(self.known):07}.pt"
        torch.save({"texts": json.dumps(texts), "features": features}, path.with_suffix(".part"))
        path.with_suffix(".part").rename(path)
        self.known.update(zip(texts, features, strict=True))
