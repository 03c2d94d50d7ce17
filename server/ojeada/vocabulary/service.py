from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.accounts.service import lock_user
from ojeada.clock import get_current_time
from ojeada.errors import NotFoundError, PremiumRequiredError
from ojeada.photos.service import get_readable_photo
from ojeada.quotas.service import FREE_SAVED_WORD_LIMIT
from ojeada.streaks.service import record_activity
from ojeada.vocabulary.models import PracticeSession, SavedWord
from ojeada.vocabulary.schemas import FinishedPractice, NewWord, ScheduleUpdate


class SavedWordLimitError(PremiumRequiredError):
    code = "saved_word_limit"
    message = f"The free plan holds {FREE_SAVED_WORD_LIMIT} words."


async def save_word(
    session: AsyncSession, user: User, word_id: UUID, new_word: NewWord
) -> SavedWord:
    """Return the stored word, unchanged if `user` already has `word_id` or the same sense."""
    await lock_user(session, user.id)
    existing_word = await session.get(SavedWord, (user.id, word_id))
    existing_word = existing_word or await find_same_word(session, user, new_word)
    if existing_word:
        return existing_word
    await check_saved_word_limit(session, user)

    photo_id = await find_readable_photo_id(session, user, new_word.photo_id)
    position = new_word.position if photo_id else None
    now = get_current_time()
    created_at = min(new_word.created_at or now, now)
    word = SavedWord(
        user_id=user.id,
        id=word_id,
        lemma=new_word.lemma,
        lemma_key=new_word.lemma.lower(),
        part_of_speech=new_word.part_of_speech,
        article=new_word.article,
        gender=new_word.gender,
        translation=new_word.translation,
        translation_language=(
            new_word.translation_language or user.effective_profile.native_language
        ),
        example=new_word.example,
        example_form=new_word.example_form,
        source_lesson_id=new_word.source_lesson_id,
        photo_id=photo_id,
        position_x=position.x if position else None,
        position_y=position.y if position else None,
        due_at=created_at,
        created_at=created_at,
    )
    session.add(word)
    return word


async def find_same_word(session: AsyncSession, user: User, new_word: NewWord) -> SavedWord | None:
    statement = select(SavedWord).where(
        SavedWord.user_id == user.id,
        SavedWord.lemma_key == new_word.lemma.lower(),
        SavedWord.part_of_speech == new_word.part_of_speech,
        SavedWord.gender == new_word.gender,
    )
    return (await session.exec(statement)).first()


async def check_saved_word_limit(session: AsyncSession, user: User) -> None:
    if user.is_premium:
        return
    statement = select(func.count()).where(SavedWord.user_id == user.id)
    if (await session.exec(statement)).one() >= FREE_SAVED_WORD_LIMIT:
        raise SavedWordLimitError


async def find_readable_photo_id(
    session: AsyncSession, user: User, photo_id: UUID | None
) -> UUID | None:
    """Return None instead of failing: a save made offline can outlive its photo."""
    if photo_id is None:
        return None
    try:
        return (await get_readable_photo(session, user, photo_id)).id
    except NotFoundError:
        return None


async def lock_word(session: AsyncSession, user: User, word_id: UUID) -> SavedWord:
    word = await session.get(SavedWord, (user.id, word_id), with_for_update=True)
    if word is None:
        raise NotFoundError("This word is no longer in your list.")
    return word


async def update_translation(
    session: AsyncSession, user: User, word_id: UUID, translation: str
) -> SavedWord:
    word = await lock_word(session, user, word_id)
    word.translation = translation
    word.translation_language = user.effective_profile.native_language
    return word


async def update_schedule(
    session: AsyncSession, user: User, word_id: UUID, schedule: ScheduleUpdate
) -> SavedWord:
    """Store `schedule` unless the word has a later one.

    `updated_at` is clamped, so that a phone with a fast clock cannot block later answers.
    """
    word = await lock_word(session, user, word_id)
    updated_at = min(schedule.updated_at, get_current_time())
    if word.schedule_updated_at is None or updated_at >= word.schedule_updated_at:
        word.box = schedule.box
        word.due_at = schedule.due_at
        word.lapse_count = schedule.lapse_count
        word.schedule_updated_at = updated_at
    return word


async def delete_word(session: AsyncSession, user: User, word_id: UUID) -> None:
    await session.exec(
        delete(SavedWord).where(col(SavedWord.user_id) == user.id, col(SavedWord.id) == word_id)
    )


async def list_due_lemmas(session: AsyncSession, user: User, limit: int) -> list[str]:
    """Return the lemmas due by the end of the learner's local day, most overdue first."""
    timezone = ZoneInfo(user.effective_profile.timezone)
    end_of_day = datetime.combine(user.local_date, time.max, timezone)
    statement = (
        select(SavedWord.lemma)
        .where(SavedWord.user_id == user.id, SavedWord.due_at <= end_of_day)
        .order_by(col(SavedWord.due_at))
        .limit(limit)
    )
    return list(await session.exec(statement))


async def record_practice_session(
    session: AsyncSession, user: User, session_id: UUID, practice: FinishedPractice
) -> None:
    """Store a finished session. A repeated `session_id` updates the score and nothing else."""
    await lock_user(session, user.id)
    stored_session = await session.get(PracticeSession, (user.id, session_id))
    if stored_session:
        stored_session.correct = practice.correct
        stored_session.total = practice.total
        return
    session.add(
        PracticeSession(
            user_id=user.id,
            id=session_id,
            mode=practice.mode,
            correct=practice.correct,
            total=practice.total,
            finished_at=min(practice.finished_at, get_current_time()),
        )
    )
    await record_activity(session, user, practice.finished_at)
