"""Splitting a long list over concurrent model calls, since latency grows with output length."""

import asyncio
from collections.abc import Sequence
from typing import TypeVar

from ojeada.llm.client import ModelClient
from ojeada.llm.errors import ModelError
from ojeada.llm.task import InputT, ModelTask, OutputT

ItemT = TypeVar("ItemT")


def split_batches(items: list[ItemT], batch_size: int) -> list[list[ItemT]]:
    return [items[start : start + batch_size] for start in range(0, len(items), batch_size)]


async def generate_batches(
    model: ModelClient, task: ModelTask[InputT, OutputT], documents: Sequence[InputT]
) -> tuple[list[tuple[InputT, OutputT]], ModelError | None]:
    """Return each answered document with its answer, and one error if any call failed."""
    answers = []
    errors = []

    async def generate_batch(document: InputT) -> None:
        try:
            answers.append((document, await model.generate(task, document)))
        except ModelError as error:
            errors.append(error)

    await asyncio.gather(*map(generate_batch, documents))
    return answers, errors[0] if errors else None
