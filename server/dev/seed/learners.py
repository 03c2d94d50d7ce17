"""Adds photos, lessons and saved words to a seeded account, once, when it is created."""

from datetime import timedelta
from uuid import uuid5

import httpx
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.fake_model.answers.dictionary import build_sense_output
from dev.fake_model.answers.photo import build_analysis
from dev.fake_model.application import FakeModel
from dev.fake_model.photo_matching import PHOTO_DIRECTORY
from dev.fake_model.spanish.lexicon import find_senses, get_sense
from dev.fake_model.spanish.text import WORD_PATTERN
from dev.seed.past_lessons import build_past_lesson, complete_lesson
from dev.seed.sample_learners import SamplePhoto, SampleWord, load_sample_learner
from dev.settings import FAKE_MODEL_BASE_URL
from ojeada.accounts.models import User
from ojeada.clock import get_current_time
from ojeada.context import AppContext
from ojeada.llm.client import ModelClient
from ojeada.photos.analysis import build_photo_analysis
from ojeada.photos.images import normalize_image_in_thread
from ojeada.photos.models import PhotoKind
from ojeada.photos.service import store_photo
from ojeada.vocabulary.schemas import NewWord
from ojeada.vocabulary.service import save_word

WORD_WITHOUT_PHOTO_AGE = timedelta(days=7)


def _find_example_form(lemma: str, example: str) -> str:
    words: list[str] = WORD_PATTERN.findall(example)
    return next(word for word in words if lemma in [sense.lemma for sense in find_senses(word)])


async def _save_sample_word(
    session: AsyncSession, user: User, sample: SampleWord, new_word: NewWord
) -> None:
    # The id that the app derives, so that it recognizes the word as saved.
    name = f"{new_word.lemma}|{new_word.part_of_speech}|{new_word.gender or ''}"
    word = await save_word(session, user, uuid5(user.id, name), new_word)
    word.example_form = _find_example_form(word.lemma, word.example)
    word.box = sample.box
    word.lapse_count = sample.lapse_count
    word.due_at = get_current_time() + timedelta(days=sample.due_in_days)


async def _seed_photo(
    context: AppContext, session: AsyncSession, model: ModelClient, user: User, sample: SamplePhoto
) -> None:
    taken_at = get_current_time() - timedelta(days=sample.days_ago)
    language = user.effective_profile.native_language
    analysis = build_photo_analysis(build_analysis(sample.scene, language))
    image = await normalize_image_in_thread((PHOTO_DIRECTORY / f"{sample.scene}.jpg").read_bytes())
    photo = await store_photo(
        session,
        context.settings.media_directory,
        image,
        kind=PhotoKind.SNAP,
        analysis=analysis,
        owner_id=user.id,
    )
    photo.created_at = taken_at

    lesson_id = None
    if sample.attempt:
        lesson = await build_past_lesson(model, user, photo, taken_at)
        session.add(lesson)
        await complete_lesson(session, model, user, lesson, sample.attempt)
        lesson_id = lesson.id

    objects_by_lemma = {item.lemma: item for item in analysis.objects}
    for word in sample.words:
        new_word = NewWord(
            **objects_by_lemma[word.lemma].model_dump(),
            photo_id=photo.id,
            source_lesson_id=lesson_id,
            created_at=taken_at,
        )
        await _save_sample_word(session, user, word, new_word)


async def _seed_word_without_photo(session: AsyncSession, user: User, word: SampleWord) -> None:
    sense = build_sense_output(get_sense(word.lemma), user.effective_profile.native_language)
    created_at = get_current_time() - WORD_WITHOUT_PHOTO_AGE
    new_word = NewWord(**sense.model_dump(), example=word.example, created_at=created_at)
    await _save_sample_word(session, user, word, new_word)


async def _seed_learner(context: AppContext, user: User, name: str) -> None:
    sample = load_sample_learner(name)
    # A private fake model: seeding never calls a real one, and has no delay.
    settings = context.settings.model_copy(update={"llm_base_url": FAKE_MODEL_BASE_URL})
    http_client = httpx.AsyncClient(transport=httpx.ASGITransport(FakeModel().application))
    async with http_client, context.session_factory() as session:
        for photo in sample.photos:
            await _seed_photo(context, session, ModelClient(settings, http_client), user, photo)
        for word in sample.words_without_photo:
            await _seed_word_without_photo(session, user, word)
        await session.commit()


async def seed_free_learner(context: AppContext, user: User) -> None:
    await _seed_learner(context, user, "free")


async def seed_premium_learner(context: AppContext, user: User) -> None:
    await _seed_learner(context, user, "premium")
