"""Presents an operator's tagged objects as word senses in a learner's language."""

import asyncio
import logging

from fastapi import BackgroundTasks

from ojeada.accounts.models import User
from ojeada.context import AppContext
from ojeada.daily_photos.labels import parse_spanish_label
from ojeada.daily_photos.models import TaggedObject
from ojeada.daily_photos.schemas import DailyObject
from ojeada.dictionary.tasks import TranslationSource
from ojeada.dictionary.translation import translate_texts
from ojeada.enums import Article, NativeLanguage, PartOfSpeech
from ojeada.llm.errors import ModelError
from ojeada.photos.schemas import Position
from ojeada.rate_limits.service import RateLimitError

# Shorter than the model's deadline, because Home waits for the response.
TRANSLATION_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


def build_daily_object(tagged: TaggedObject, translation: str) -> DailyObject:
    noun = parse_spanish_label(tagged["labelEs"])
    verb = "están" if noun.article in (Article.LOS, Article.LAS) else "está"
    return DailyObject(
        lemma=noun.lemma,
        part_of_speech=PartOfSpeech.NOUN,
        article=noun.article,
        gender=noun.gender,
        translation=translation,
        example=f"Aquí {verb} {noun.label}.",
        position=Position(x=tagged["position"][0], y=tagged["position"][1]),
        polygon=[(x, y) for x, y in tagged["polygon"]],
    )


async def translate_labels(
    context: AppContext, user: User, objects: list[TaggedObject]
) -> list[str] | None:
    """Return the labels in the native language of `user`, or None if the translation fails."""
    language = user.effective_profile.native_language
    sources = [
        TranslationSource(english=tagged["labelEn"], spanish=tagged["labelEs"])
        for tagged in objects
    ]
    try:
        return await translate_texts(context, user, sources, language)
    except (ModelError, RateLimitError) as error:
        logger.warning("Translating daily labels into %s failed: %s", language, error.code)
        return None


async def translate_objects(
    context: AppContext, user: User, objects: list[TaggedObject], background_tasks: BackgroundTasks
) -> tuple[NativeLanguage, list[DailyObject]]:
    """Return the objects and their language, which is English if the translation fails.

    After a timeout the translation runs again in `background_tasks`, to fill the shared cache.
    """
    try:
        async with asyncio.timeout(TRANSLATION_TIMEOUT_SECONDS):
            labels = await translate_labels(context, user, objects)
    except TimeoutError:
        background_tasks.add_task(translate_labels, context, user, objects)
        labels = None
    language = user.effective_profile.native_language
    if labels is None:
        language, labels = NativeLanguage.ENGLISH, [tagged["labelEn"] for tagged in objects]
    return language, list(map(build_daily_object, objects, labels))
