"""Translating the product's English glosses into a native language, once for all learners."""

import hashlib
from collections.abc import Iterable, Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.context import AppContext
from ojeada.dictionary.models import CachedTranslation
from ojeada.dictionary.tasks import TRANSLATION_TASK, TranslationInput, TranslationSource
from ojeada.enums import NativeLanguage
from ojeada.llm.batches import generate_batches, split_batches
from ojeada.llm.claims import hold_claim
from ojeada.llm.client import get_model_client
from ojeada.quotas.budgets import spend_model_calls

BATCH_SIZE = 20


async def translate_texts(
    context: AppContext, user: User, sources: Sequence[TranslationSource], language: NativeLanguage
) -> list[str]:
    """Return one text in `language` per source, or raise a ModelError or RateLimitError.

    The cache is shared, so never pass a learner's text. Uses its own session: commit the
    caller's first, so that no connection is held during the model calls.
    """
    if language is NativeLanguage.ENGLISH:
        return [source.english for source in sources]
    hashes = {source: _hash_source(source) for source in sources}
    async with context.session_factory() as session:
        texts = await _load_cached_texts(session, hashes.values(), language)
        if len(texts) < len(hashes):
            claim_key = hashlib.sha256("".join([language, *hashes.values()]).encode()).hexdigest()
            async with hold_claim(session, claim_key, context.settings.llm_timeout_seconds):
                texts = await _load_cached_texts(session, hashes.values(), language)
                if uncached := [source for source, key in hashes.items() if key not in texts]:
                    texts |= await _translate_and_store(context, session, user, uncached, language)
    return [texts[hashes[source]] for source in sources]


async def _load_cached_texts(
    session: AsyncSession, source_hashes: Iterable[str], language: NativeLanguage
) -> dict[str, str]:
    statement = select(CachedTranslation.source_hash, CachedTranslation.text).where(
        CachedTranslation.language == language,
        col(CachedTranslation.source_hash).in_(source_hashes),
    )
    return dict((await session.exec(statement)).all())


async def _translate_and_store(
    context: AppContext,
    session: AsyncSession,
    user: User,
    sources: list[TranslationSource],
    language: NativeLanguage,
) -> dict[str, str]:
    documents = [
        TranslationInput(native_language=language, sources=batch)
        for batch in split_batches(sources, BATCH_SIZE)
    ]
    await spend_model_calls(session, user, len(documents))
    answers, error = await generate_batches(get_model_client(context), TRANSLATION_TASK, documents)
    texts_by_hash = {
        _hash_source(source): text
        for document, output in answers
        for source, text in zip(document.sources, output.translations, strict=True)
    }
    if texts_by_hash:
        # A fixed insertion order keeps concurrent requests for the same texts from deadlocking.
        rows = [
            {"language": language, "source_hash": source_hash, "text": text}
            for source_hash, text in sorted(texts_by_hash.items())
        ]
        await session.exec(insert(CachedTranslation).values(rows).on_conflict_do_nothing())
        await session.commit()
    if error:
        raise error
    return texts_by_hash


def _hash_source(source: TranslationSource) -> str:
    return hashlib.sha256(source.model_dump_json().encode()).hexdigest()
